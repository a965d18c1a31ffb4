import type {FilesPort} from '../../src/service/ports';
import {readyPhone} from './phone';
import type {SetUp} from './phone';

/** An in-memory file picker and save dialog. */
export const createMemoryFiles = () => {
  const port: FilesPort = {
    async pick() {
      if (!files.nextPickedFile) {
        return null;
      }
      const {name, bytes} = files.nextPickedFile;
      files.openFileCount++;
      return {
        name,
        sizeBytes: bytes.length,
        async read(offset, length) {
          const chunk = new Uint8Array(bytes.subarray(offset, offset + length));
          files.bytesRead += chunk.length;
          return chunk;
        },
        async close() {
          files.openFileCount--;
        },
      };
    },
    async save({name}, produce) {
      const chunks: Uint8Array[] = [];
      await produce(async chunk => {
        files.maxWriteBytes = Math.max(files.maxWriteBytes, chunk.length);
        chunks.push(chunk);
      });
      files.savedFile = {name, bytes: Buffer.concat(chunks)};
      return true;
    },
  };
  const files = {
    port,
    /** `null` simulates cancelling the picker. */
    nextPickedFile: null as {name: string; bytes: Uint8Array} | null,
    savedFile: null as {name: string; bytes: Buffer} | null,
    bytesRead: 0,
    maxWriteBytes: 0,
    openFileCount: 0,
  };
  return files;
};

/** Creates a device with a route, an open trip, in-memory files and no printer. */
export const createDevice = async (options: SetUp = {}) => {
  const files = createMemoryFiles();
  const ports = {...options.ports, files: files.port};
  return {files, ...(await readyPhone({printer: null, ...options, ports}))};
};

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

/** Creates a device that has completed first run and has no route, rule or trip. */
export const createEmptyDevice = (options: SetUp = {}) =>
  createDevice({
    routes: [],
    trip: null,
    settings: {rules: [], expenseTypes: []},
    ...options,
  });

export const saveBackup = async ({app, files}: TestDevice) => {
  await app.transfer.saveBackup();
  return files.savedFile!.bytes;
};

export const pickBackup = async (
  {app, files}: TestDevice,
  bytes: Uint8Array,
) => {
  files.nextPickedFile = {name: 'source.backup', bytes};
  return (await app.transfer.pickBackup())!;
};

export const restoreBackup = async (device: TestDevice, bytes: Uint8Array) => {
  const backup = await pickBackup(device, bytes);
  return backup.restore();
};
