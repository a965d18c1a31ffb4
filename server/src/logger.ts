import {DrizzleQueryError} from 'drizzle-orm';
import {pino} from 'pino';
import type {DestinationStream, Logger} from 'pino';

/**
 * A failed query's message lists its parameters, and other errors carry rows or
 * whole connections, so only named fields reach the log.
 */
const describeError = (error: NodeJS.ErrnoException): object =>
  error instanceof DrizzleQueryError
    ? {...(error.cause && describeError(error.cause)), query: error.query}
    : {message: error.message, code: error.code, stack: error.stack};

export const createLogger = (
  level: string,
  destination?: DestinationStream,
): Logger => pino({level, serializers: {err: describeError}}, destination);
