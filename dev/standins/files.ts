import type {FilesPort, PickedFile} from '../../src/service/ports';

const DOWNLOAD_LIFETIME_MS = 60_000;

const picked = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  read: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  close: async () => undefined,
});

/** The browser's file chooser and downloads. */
export const createFilesStandIn = (): FilesPort => ({
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? picked(file) : null);
      };
      document.body.appendChild(input).click();
    }),
  async save({name, mimeType}, produce) {
    const parts: BlobPart[] = [];
    await produce(async bytes => void parts.push(bytes.slice()));
    const href = URL.createObjectURL(new Blob(parts, {type: mimeType}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
    return true;
  },
});
