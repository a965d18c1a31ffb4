import {customType} from 'drizzle-orm/pg-core';

const UTC_TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?\+00$/;

/** Sessions run in UTC, where rewriting the text is several times faster than `Date`. */
export const toIsoInstant = (timestamp: string): string => {
  const match = UTC_TIMESTAMP_PATTERN.exec(timestamp);
  if (!match) {
    return new Date(timestamp).toISOString();
  }
  const [, day, time, milliseconds = ''] = match;
  return `${day}T${time}.${milliseconds.padEnd(3, '0')}Z`;
};

/** A `timestamptz` that is read and written as the API's ISO string. */
export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: toIsoInstant,
});
