import type {ApiError} from '@farestub/core/api/endpoint';
import {isRefusal} from '@farestub/core/refusal';
import type {ErrorRequestHandler} from 'express';
import {STATUS_CODES} from 'node:http';
import type {Logger} from 'pino';
import {isPassingFailure} from '../db/errors';
import {HttpError} from './errors';
import {getLoggedPath} from './requestLog';

const asHttpError = (error: unknown): HttpError => {
  if (error instanceof HttpError) {
    return error;
  }
  if (isRefusal(error)) {
    return new HttpError(422, error.code, error.message);
  }
  if (isPassingFailure(error)) {
    const message = 'The database is not answering. Try again shortly';
    return new HttpError(503, 'unavailable', message, {retryAfterS: 5});
  }
  // Express gives a status to its own refusals, such as a path it can't decode.
  const {status = 500} = Object(error) as {status?: number};
  return status >= 400 && status < 500
    ? new HttpError(
        status,
        status === 404 ? 'notFound' : 'malformed',
        STATUS_CODES[status] ?? 'Refused',
      )
    : new HttpError(500, 'internal', 'Something went wrong on the server');
};

export const answerError =
  (logger: Logger): ErrorRequestHandler =>
  (err, request, response, _next) => {
    const {status, code, message, extras} = asHttpError(err);
    const path = getLoggedPath(request);
    if (response.headersSent || response.destroyed) {
      logger.warn({err, path}, 'The response was aborted before completion');
      response.destroy();
      return;
    }
    if (status >= 500) {
      logger.error({err, path}, 'A request failed');
    }
    if (extras.retryAfterS) {
      response.setHeader('Retry-After', extras.retryAfterS);
    }
    const body: ApiError = {error: {code, message, fields: extras.fields}};
    response.status(status).json(body);
  };
