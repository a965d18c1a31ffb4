import type {Page, PageQuery} from '@farestub/core/api/paging';
import {asc, desc, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import {offsetOf} from '../db/paging';

const CHUNK_ROWS = 500;

export interface Slice {
  after?: SQL;
  orderBy: SQL[];
  limit: number;
  offset: number;
}

/** Rows in order of time, which the portal reads by the page and an export reads whole. */
export interface Listing<Row extends {id: string}> {
  table: PgTable & {id: PgColumn};
  /**
   * Columns of `table`; the id breaks ties. Without an index that ends in these
   * columns and the id, each chunk of an export may sort all remaining rows.
   */
  order: PgColumn[];
  read(slice: Slice): PromiseLike<Row[]>;
  count(): PromiseLike<number>;
}

/** Newest first. */
export const readPage = async <Row extends {id: string}>(
  {table, order, read, count}: Listing<Row>,
  query: PageQuery,
): Promise<Page<Row>> => {
  const [items, total] = await Promise.all([
    read({
      orderBy: [...order, table.id].map(desc),
      limit: query.pageSize,
      offset: offsetOf(query),
    }),
    count(),
  ]);
  return {items, total};
};

/** Oldest first. Each chunk is a query of its own, so a slow download holds no connection. */
export async function* readChunks<Row extends {id: string}>({
  table,
  order,
  read,
}: Omit<Listing<Row>, 'count'>): AsyncGenerator<Row[]> {
  const columns = [...order, table.id];
  const key = sql.join(columns, sql`, `);
  let last: Row | undefined;
  do {
    const rows = await read({
      after:
        last &&
        sql`(${key}) > (select ${key} from ${table} where ${table.id} = ${last.id})`,
      orderBy: columns.map(asc),
      limit: CHUNK_ROWS,
      offset: 0,
    });
    yield rows;
    last = rows[CHUNK_ROWS - 1];
  } while (last);
}
