import {getTableColumns, getTableName, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Queryable} from '../db/connect';

// Rows travel as one array a column, so a statement's text is the same for any
// number of rows and is prepared once.

type Columns = Record<string, PgColumn>;

export type BulkWrite<Row> = (rows: readonly Row[]) => Promise<unknown>;

const mapColumns = <Value>(
  columns: Columns,
  valueOf: (name: string, column: PgColumn) => Value,
): Record<string, Value> =>
  Object.fromEntries(
    Object.entries(columns).map(([name, column]) => [
      name,
      valueOf(name, column),
    ]),
  );

const unnest = (columns: Columns): SQL => {
  const arrays = Object.entries(columns).map(
    ([name, column]) =>
      sql`${sql.placeholder(name)}::${sql.raw(column.getSQLType())}[]`,
  );
  const names = Object.keys(columns).map(name =>
    sql.identifier(toSnakeCase(name)),
  );
  return sql`unnest(${sql.join(arrays, sql`, `)}) as sent(${sql.join(names, sql`, `)})`;
};

const takenFrom = (
  source: 'sent' | 'excluded',
  columns: Columns,
): Record<string, SQL> =>
  mapColumns(
    columns,
    name => sql`${sql.raw(source)}.${sql.identifier(toSnakeCase(name))}`,
  );

/** JSON with no escape in it is an array literal but for its brackets, and far quicker to write. */
const asArray = (values: unknown[], column: PgColumn): unknown => {
  if (column.dataType === 'json') {
    return values;
  }
  const json = JSON.stringify(values);
  return json.includes('\\') ? values : `{${json.slice(1, -1)}}`;
};

const bulkWrite =
  <Row>(
    columns: Columns,
    statement: {execute(values: Record<string, unknown>): Promise<unknown>},
  ): BulkWrite<Row> =>
  async rows =>
    rows.length > 0 &&
    statement.execute(
      mapColumns(columns, (name, column) =>
        asArray(
          rows.map(row => column.mapToDriverValue(row[name as keyof Row])),
          column,
        ),
      ),
    );

export const bulkInsert = <Table extends PgTable>(
  db: Queryable,
  table: Table,
): BulkWrite<Table['$inferSelect']> => {
  const columns = getTableColumns(table);
  return bulkWrite(
    columns,
    db
      .insert(table)
      .select(sql`select * from ${unnest(columns)}`)
      .prepare(`insert_${getTableName(table)}`),
  );
};

export const bulkUpsert = <Table extends PgTable>(
  db: Queryable,
  table: Table,
  target: PgColumn[],
  setWhere?: SQL,
): BulkWrite<Table['$inferSelect']> => {
  const columns = getTableColumns(table);
  return bulkWrite(
    columns,
    db
      .insert<PgTable>(table)
      .select(sql`select * from ${unnest(columns)}`)
      .onConflictDoUpdate({
        target,
        set: takenFrom('excluded', columns),
        setWhere,
      })
      .prepare(`upsert_${getTableName(table)}`),
  );
};

/** Sets `columns` in the rows that `key` finds. */
export const bulkUpdate = <Row>(
  db: Queryable,
  table: PgTable,
  {key, ...columns}: Columns & {key: PgColumn},
): BulkWrite<Row> =>
  bulkWrite(
    {key, ...columns},
    db
      .update(table)
      .set(takenFrom('sent', columns))
      .from(unnest({key, ...columns}))
      .where(sql`${key} = sent.key`)
      .prepare(`update_${getTableName(table)}`),
  );
