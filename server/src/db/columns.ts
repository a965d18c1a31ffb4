import {customType} from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as the API's ISO string. */
export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});
