import type {PageQuery} from '@farestub/core/api/paging';
import type {
  CurrencySales,
  SalesFilter,
  SalesGroup,
  SalesRow,
} from '@farestub/core/api/reports';
import {count, desc, sql, sum} from 'drizzle-orm';
import type {Column, SQL} from 'drizzle-orm';
import {isDeepStrictEqual} from 'node:util';
import type {Database, Queryable} from '../db/connect';
import {offsetOf} from '../db/paging';
import {readConcurrently} from '../db/snapshot';
import {tripsIn} from './filters';
import {AGGREGATE_PLANNER_SETTINGS} from './planner';
import {trips} from './schema';
import {bySum, totalsOf} from './sums';

const startOf = (unit: 'week' | 'month'): SQL =>
  sql`date_trunc('${sql.raw(unit)}', ${trips.day}::timestamp)::date`;

interface Grouping {
  key: SQL;
  /** A row's label is the `name` on its last day in the period, or else its `key`. */
  name?: SQL;
  /** Ranked rows are ordered by sales and paged. Others come whole, ordered by `key`. */
  isRanked: boolean;
}

const GROUPINGS: Record<SalesGroup, Grouping> = {
  day: {key: sql`${trips.day}`, isRanked: false},
  week: {key: startOf('week'), isRanked: false},
  month: {key: startOf('month'), isRanked: false},
  route: {
    key: sql`${trips.routeId}`,
    name: sql`${trips.routeCode} || ' ' || ${trips.routeName}`,
    isRanked: true,
  },
  vehicle: {key: sql`${trips.vehicleNo}`, isRanked: true},
  conductor: {
    key: sql`${trips.staffId}`,
    name: sql`${trips.staffName}`,
    isRanked: true,
  },
};

/**
 * `sum(bigint)` allocates a 128-bit accumulator for each group; a double needs
 * none. No column is negative, so the result is exact up to
 * `Number.MAX_SAFE_INTEGER`, which is also the limit of the API's integers.
 */
const sumAsDouble = (column: Column): SQL =>
  sql`sum(${column}::float8)::bigint`;

const readTotals = async (
  tx: Queryable,
  matches: SQL | undefined,
): Promise<Pick<CurrencySales, 'currency' | 'trips' | 'totals'>[]> => {
  await tx.execute(AGGREGATE_PLANNER_SETTINGS);
  const rows = await tx
    .select({
      currency: trips.currency,
      trips: count(),
      sums: bySum(name => sum(trips[name]).mapWith(Number)),
    })
    .from(trips)
    .where(matches)
    .groupBy(trips.currency)
    .orderBy(desc(count()), trips.currency);
  return rows.map(({sums, ...row}) => ({...row, totals: totalsOf(sums)}));
};

const readRows = async (
  tx: Queryable,
  matches: SQL | undefined,
  groupBy: SalesGroup,
  page?: PageQuery,
): Promise<Pick<CurrencySales, 'currency' | 'rows' | 'rowCount'>[]> => {
  const {key, name, isRanked} = GROUPINGS[groupBy];
  // With its ten-character day as a prefix, the latest name is found without a sort.
  const datedName = name
    ? sql`max((${trips.day}::text || ${name}) collate "C")`
    : sql`null`;
  const groups = tx.$with('groups').as(
    tx
      .select({
        currency: trips.currency,
        key: key.as('key'),
        datedName: datedName.as('dated_name'),
        trips: count().as('trips'),
        tickets: sumAsDouble(trips.salesTickets).as('tickets'),
        passengers: sumAsDouble(trips.passengers).as('passengers'),
        cash: sumAsDouble(trips.cashPaidAmount).as('cash'),
        ewallet: sumAsDouble(trips.ewalletPaidAmount).as('ewallet'),
        amount: sumAsDouble(trips.salesAmount).as('amount'),
        expenses: sumAsDouble(trips.expenses).as('expenses'),
      })
      .from(trips)
      .where(matches)
      .groupBy(trips.currency, key),
  );
  const order = isRanked ? sql`amount desc, key` : sql`key`;
  const limit =
    isRanked && page
      ? sql`limit ${page.pageSize} offset ${offsetOf(page)}`
      : sql.empty();
  const rowsInCurrency = sql`
    select key, coalesce(substr(dated_name, 11), key::text) as label,
      trips, tickets, passengers, cash, ewallet, amount, expenses,
      amount - expenses as net
    from ${groups} as candidates
    where candidates.currency = ${groups}.currency
    order by ${order} ${limit}`;
  await tx.execute(AGGREGATE_PLANNER_SETTINGS);
  return tx
    .with(groups)
    .select({
      currency: groups.currency,
      rows: sql<SalesRow[]>`(
        select coalesce(json_agg(page order by ${order}), '[]')
        from (${rowsInCurrency}) as page)`,
      rowCount: count(),
    })
    .from(groups)
    .groupBy(groups.currency);
};

/** Totals and rows come from one snapshot, so they agree while buses go on selling. */
export const readSales = async (
  db: Database,
  operatorId: string,
  filter: SalesFilter,
  page?: PageQuery,
): Promise<CurrencySales[]> => {
  const matches = tripsIn(operatorId, filter);
  const [rowsByCurrency, totalsByCurrency] = await readConcurrently(
    db,
    tx => readRows(tx, matches, filter.groupBy, page),
    tx => readTotals(tx, matches),
  );
  return totalsByCurrency.flatMap(totals =>
    rowsByCurrency
      .filter(({currency}) => isDeepStrictEqual(currency, totals.currency))
      .map(rows => ({...totals, ...rows})),
  );
};
