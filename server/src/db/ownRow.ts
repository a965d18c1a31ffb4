import {and, eq} from 'drizzle-orm';
import type {Column, SQL} from 'drizzle-orm';

/** Matches the row with this id, provided that it is this operator's. */
export const ownRow = (
  table: {operatorId: Column; id: Column},
  operatorId: string,
  id: string,
): SQL | undefined => and(eq(table.operatorId, operatorId), eq(table.id, id));
