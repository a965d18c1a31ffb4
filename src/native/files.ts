import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type {DocumentPickerResponse} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import type {FilesPort, PickedFile} from '../service/ports';

interface LocalCopy {
  uri: string;
  size: number;
}

const nullIfCancelled = (error: unknown): null => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};

/** A cloud drive's file can't be read from an offset. A copy can. */
const copyToCache = async (uri: string): Promise<LocalCopy> => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return {
    uri: copy.localUri,
    size: (await FileSystem.stat(copy.localUri)).size,
  };
};

const open = async ({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedFile> => {
  // Copied at the first read, so that a file that is too large is refused at once.
  let copying: Promise<LocalCopy> | undefined;
  const localCopy = (): Promise<LocalCopy> => (copying ??= copyToCache(uri));
  return {
    name: name ?? '',
    sizeBytes: size ?? (await localCopy()).size,
    async read(offset, length) {
      // Android fails to copy an empty file, and pads a read past the end with zeros.
      const copy = size === 0 ? {uri, size} : await localCopy();
      const count = Math.min(length, copy.size - offset);
      return count > 0
        ? toByteArray(
            await FileSystem.readFileChunk(copy.uri, offset, count, 'base64'),
          )
        : new Uint8Array();
    },
    async close() {
      const copy = await copying?.catch(() => undefined);
      copying = undefined;
      // Each copy has a folder of its own.
      if (copy) {
        await FileSystem.unlink(copy.uri.slice(0, copy.uri.lastIndexOf('/')));
      }
    },
  };
};

export const createFiles = (): FilesPort => ({
  async pick() {
    // Any type: providers disagree on what a CSV is.
    const picked = await pick().catch(nullIfCancelled);
    return picked && open(picked[0]);
  },
  async save({name, mimeType}, produce) {
    const fileName = name.replaceAll('/', '-');
    const path = `${Dirs.CacheDir}/${fileName}`;
    await FileSystem.writeFile(path, '');
    try {
      await produce(bytes =>
        FileSystem.appendFile(path, fromByteArray(bytes), 'base64'),
      );
      const uri = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
      const saved = await saveDocuments({
        sourceUris: [uri],
        fileName,
        mimeType,
        copy: true,
      }).catch(nullIfCancelled);
      if (saved?.[0].error) {
        throw new Error(saved[0].error);
      }
      return saved !== null;
    } finally {
      await FileSystem.unlink(path);
    }
  },
});
