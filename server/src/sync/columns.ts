import type {Currency} from '@farestub/core/model';
import {customType} from 'drizzle-orm/pg-core';

/** A currency with its decimals, `PHP.2`, in one column that sums can group by. */
export const currency = customType<{data: Currency; driverData: string}>({
  dataType: () => 'text',
  toDriver: ({code, decimals}) => `${code}.${decimals}`,
  fromDriver: value => ({
    code: value.slice(0, 3),
    decimals: Number(value[4]) as Currency['decimals'],
  }),
});
