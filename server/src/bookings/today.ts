import {toInstant} from '@farestub/core/time';
import {eq, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {found} from '../http/errors';
import {operators} from '../operators/schema';

/** The calendar day in the operator's time zone. */
export const operatorToday = async (
  db: Queryable,
  operatorId: string,
  nowMs: number,
): Promise<string> =>
  found(
    await db
      .select({
        day: sql<string>`(${toInstant(nowMs)}::timestamptz at time zone ${operators.timeZone})::date::text`,
      })
      .from(operators)
      .where(eq(operators.id, operatorId)),
    'operator',
  ).day;
