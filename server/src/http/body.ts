import {raw} from 'express';
import type {Request, Response} from 'express';
import {HttpError} from './errors';

export const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const MAX_CONTAINERS = 1_000_000;

type BodyReader = (request: Request, response: Response) => Promise<Buffer>;

/** The limit holds for a compressed body as it unpacks, too. */
export const createBodyReader = (
  limit = DEFAULT_MAX_BODY_BYTES,
): BodyReader => {
  const read = raw({limit, type: () => true});
  const tooLarge = (): HttpError =>
    new HttpError(413, 'tooLarge', `The body is over ${limit / 1024} KiB`);
  return (request, response) =>
    new Promise((resolve, reject) => {
      // Express would take in the whole upload before it refused.
      if (Number(request.headers['content-length']) > limit) {
        throw tooLarge();
      }
      read(request, response, (error?: Error & {status: number}) => {
        if (!error) {
          resolve(request.body ?? Buffer.alloc(0));
          // The request outlives parsing, and must not retain the bytes.
          request.body = undefined;
        } else if (error.status === 413) {
          reject(tooLarge());
        } else {
          const message = `The body cannot be read: ${error.message}`;
          reject(new HttpError(400, 'malformed', message));
        }
      });
    });
};

/** Two bytes of `{}` take thirty times that in memory once parsed. */
const assertFewContainers = (bytes: Buffer): void => {
  let count = 0;
  for (const opener of Buffer.from('{[')) {
    for (let at = -1; (at = bytes.indexOf(opener, at + 1)) >= 0;) {
      if (++count > MAX_CONTAINERS) {
        const message = `The body has over ${MAX_CONTAINERS} objects and lists`;
        throw new HttpError(413, 'tooLarge', message);
      }
    }
  }
};

// Unlike `Buffer.toString`, it strips the byte order mark that Windows tools write.
const utf8Decoder = new TextDecoder();

export const parseJson = (bytes: Buffer): unknown => {
  if (bytes.length > MAX_CONTAINERS) {
    assertFewContainers(bytes);
  }
  try {
    return JSON.parse(utf8Decoder.decode(bytes));
  } catch {
    throw new HttpError(400, 'malformed', 'The body is not valid JSON');
  }
};
