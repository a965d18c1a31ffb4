import {Refusal} from '@farestub/core/refusal';
import {isDeepStrictEqual} from 'node:util';
import {HttpError} from '../http/errors';

export const staleVersion = (deed: string): HttpError =>
  new HttpError(
    409,
    'staleVersion',
    `Someone else has ${deed}. Reload, then make your change again`,
  );

/** Refuses a save that would overwrite a change its author has not seen. */
export const assertVersion = (
  what: string,
  read: number | null,
  stored: number | null = null,
): void => {
  if (read !== stored) {
    throw staleVersion(`${stored === null ? 'deleted' : 'changed'} ${what}`);
  }
};

export const assertAtMost = (
  limit: number,
  count: number,
  what: string,
): void => {
  if (count > limit) {
    throw new Refusal(
      'tooMany',
      `An operator can have at most ${limit} ${what}, and this would make ${count}`,
    );
  }
};

const asStored = (value: unknown): unknown => JSON.parse(JSON.stringify(value));

/** Whether two values would be stored alike, whatever the order of their keys. */
export const isSame = (one: unknown, other: unknown): boolean =>
  isDeepStrictEqual(asStored(one), asStored(other));
