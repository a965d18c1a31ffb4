import {Refusal} from '@farestub/core/refusal';
import {sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';

// Excludes abbreviations: `Intl` reads IST as India, and PostgreSQL as Israel.
const UNAMBIGUOUS_NAME = /\/|^UTC$/i;

/** `null` for an abbreviation, or a name that `Intl` does not know. */
const getCanonicalName = (timeZone: string): string | null => {
  if (!UNAMBIGUOUS_NAME.test(timeZone)) {
    return null;
  }
  try {
    return Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    return null;
  }
};

const createUnknownZoneError = (timeZone: string): Refusal =>
  new Refusal(
    'timeZoneUnknown',
    `${timeZone} is not a time zone name. Use one such as Asia/Manila`,
  );

/**
 * Returns a name for `timeZone` that both `Intl` and PostgreSQL accept. Browsers
 * list legacy aliases, such as Asia/Calcutta, that some tzdata packages omit.
 */
export const resolveTimeZone = async (
  db: Queryable,
  timeZone: string,
): Promise<string> => {
  const canonicalName = getCanonicalName(timeZone);
  if (canonicalName === null) {
    throw createUnknownZoneError(timeZone);
  }
  const {rows} = await db.execute<{name: string}>(
    sql`select name from pg_timezone_names order by name`,
  );
  const match =
    rows.find(({name}) => name.toLowerCase() === timeZone.toLowerCase()) ??
    rows.find(({name}) => getCanonicalName(name) === canonicalName);
  if (!match) {
    throw createUnknownZoneError(timeZone);
  }
  return match.name;
};
