import {apiErrorSchema} from '@farestub/core/api/endpoint';
import type {ApiError} from '@farestub/core/api/endpoint';

/** Why a call failed, in words for the user. Branch on `code`. */
export type Failure = ApiError['error'];

export const UNREACHABLE: Failure = {
  code: 'unreachable',
  message: 'The server cannot be reached. Check the connection and try again.',
};

/** Reads whatever a call or a rule threw. A `Refusal` has the same shape. */
export const failureOf = (thrown: unknown): Failure => {
  const known = apiErrorSchema.shape.error.safeParse(thrown);
  if (known.success) {
    return known.data;
  }
  console.error(thrown);
  return {code: 'unexpected', message: 'Something went wrong. Try again.'};
};
