import {Refusal, isRefusal} from '@farestub/core/refusal';
import type {FilesPort} from '../ports';

const throwReadError = (cause: unknown): never => {
  throw new Refusal('fileUnreadable', 'File read failed', {}, {cause});
};

const throwWriteError = (cause: unknown): never => {
  // A refusal comes from the caller's `produce` callback, not from the file system.
  throw isRefusal(cause)
    ? cause
    : new Refusal('fileNotSaved', 'File write failed', {}, {cause});
};

/** Wraps `files` so that native I/O errors become refusals with a translated message. */
export const wrapFileErrors = (files: FilesPort): FilesPort => ({
  async pick() {
    const file = await files.pick().catch(throwReadError);
    if (!file) {
      return null;
    }
    return {
      ...file,
      read: (offset, length) => file.read(offset, length).catch(throwReadError),
      // The temporary copy is in the cache directory, which the OS clears.
      close: () => file.close().catch(() => undefined),
    };
  },
  save: (file, produce) => files.save(file, produce).catch(throwWriteError),
});
