import {z} from 'zod';
import {isPassingFailure, unwrap} from './db/errors';

/** Why a command failed, in a line or two and without a stack. */
export const reasonOf = (error: unknown): string => {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(({path, message}) => `${path.join('.')}: ${message}`)
      .join('\n');
  }
  const {message, code} = unwrap(error) as NodeJS.ErrnoException;
  // `readEnvironment` validates the other URLs. Only pg can parse this one.
  if (code === 'ERR_INVALID_URL') {
    return 'DATABASE_URL: Not a valid URL. Percent-encode any #, / or ? in the password';
  }
  return isPassingFailure(error)
    ? `PostgreSQL cannot be reached (${message || code}). Check DATABASE_URL`
    : message;
};

export const runCommand = (command: () => Promise<void>): void => {
  command().catch(error => {
    console.error(reasonOf(error));
    process.exit(1);
  });
};
