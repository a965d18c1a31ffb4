// The document picker and the file system, with Android's faults and iOS's.
import {fileURLToPath} from 'node:url';
import {freshState, installNativeModule, nativeError} from './system';

export const files = freshState(() => ({
  cache: new Map(),
  /** What the user picks: `{name, size, bytes}`. */
  chosen: null,
  cancels: false,
  /** The provider's failure. It comes in a resolved result. */
  providerError: null,
  saving: null,
  saved: null,
}));

const pathOf = path => (path.includes('://') ? fileURLToPath(path) : path);

const bytesAt = path => {
  if (!files.cache.has(pathOf(path))) {
    throw nativeError('ENOENT', `'${path}' does not exist.`);
  }
  return files.cache.get(pathOf(path));
};

const showPicker = () => {
  if (files.cancels) {
    throw nativeError('OPERATION_CANCELED');
  }
};

installNativeModule('RNDocumentPicker', {
  async pick() {
    showPicker();
    const {name, size} = files.chosen;
    return [{uri: 'content://drive/1', type: 'text/plain', name, size}];
  },
  async keepLocalCopy({files: [{fileName}]}) {
    const {bytes} = files.chosen;
    const copyError =
      bytes.length === 0
        ? 'No data was copied to the destination file'
        : files.providerError;
    if (copyError) {
      return [{status: 'error', copyError}];
    }
    files.cache.set(`/cache/7f3a/${fileName}`, bytes);
    return [{status: 'success', localUri: `file:///cache/7f3a/${fileName}`}];
  },
  async saveDocument(options) {
    showPicker();
    files.saving = options;
    return {uri: 'content://drive/2'};
  },
  async writeDocuments({uri}) {
    const {fileName: name, mimeType, sourceUris} = files.saving;
    files.saved = files.providerError
      ? null
      : {name, mimeType, bytes: [...bytesAt(sourceUris[0])]};
    return [{uri, name, error: files.providerError}];
  },
});

installNativeModule('FileAccess', {
  getConstants: () => ({CacheDir: '/cache'}),
  stat: async path => ({size: bytesAt(path).length}),
  writeFile: async (path, data, encoding) =>
    void files.cache.set(pathOf(path), Buffer.from(data, encoding)),
  appendFile: async (path, data, encoding) =>
    void files.cache.set(
      pathOf(path),
      Buffer.concat([bytesAt(path), Buffer.from(data, encoding)]),
    ),
  async readFileChunk(path, offset, length, encoding) {
    const padded = Buffer.alloc(length);
    bytesAt(path).copy(padded, 0, offset);
    return padded.toString(encoding);
  },
  async unlink(path) {
    const inside = [...files.cache.keys()].filter(key =>
      `${key}/`.startsWith(`${pathOf(path)}/`),
    );
    if (inside.length === 0) {
      throw nativeError('ERR', `Failed to unlink '${path}'.`);
    }
    inside.forEach(key => files.cache.delete(key));
  },
});
