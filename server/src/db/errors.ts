import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';

export const unwrap = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export const isUniqueViolation = (error: unknown): boolean => {
  const cause = unwrap(error);
  return cause instanceof DatabaseError && cause.code === '23505';
};

// SQLSTATE classes: connection, rollback, resources, operator intervention.
const PASSING_STATES = /^(08|40|53|57)/;
const NETWORK_CODES = /^E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)/;
// pg gives its own connection errors no code.
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection error)/;

/** The database is down, restarting or overloaded, so a retry may succeed. */
export const isPassingFailure = (error: unknown): boolean => {
  const cause = unwrap(error);
  const {code = '', message = ''} = Object(cause) as NodeJS.ErrnoException;
  return cause instanceof DatabaseError
    ? PASSING_STATES.test(code)
    : NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(message);
};
