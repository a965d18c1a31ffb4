import type {ApiError} from '@farestub/core/api/endpoint';

interface Extras {
  fields?: ApiError['error']['fields'];
  retryAfterS?: number;
}

/** An answer other than 2xx. A `Refusal` from core is answered as a 422. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly extras: Extras;

  constructor(
    status: number,
    code: string,
    message: string,
    extras: Extras = {},
  ) {
    super(message);
    this.name = 'HttpError';
    this.status = status;
    this.code = code;
    this.extras = extras;
  }
}

/** A 409 that a form can show beside the field at `path`. */
export const taken = (code: string, path: string, message: string): HttpError =>
  new HttpError(409, code, message, {fields: [{path, message}]});

/** A 503 for a request that a full queue cannot take. */
export const createBusyError = (): HttpError =>
  new HttpError(503, 'unavailable', 'The server is busy. Try again shortly', {
    retryAfterS: 5,
  });

/** The first row, or a 404 that names `what` was looked for. */
export const found = <Row>([row]: Row[], what: string): Row => {
  if (row === undefined) {
    throw new HttpError(404, 'notFound', `No such ${what}`);
  }
  return row;
};
