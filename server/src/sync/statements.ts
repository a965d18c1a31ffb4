import type {RecordKind, RecordOf, Ticket} from '@farestub/core/model';
import {and, sql} from 'drizzle-orm';
import type {Column, SQL} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Queryable} from '../db/connect';
import {devices} from '../people/schema';
import {trips} from '../reports/schema';
import {bulkInsert, bulkUpdate, bulkUpsert} from './bulk';
import type {BulkWrite} from './bulk';
import {deviceStateColumns} from './device';
import type {DeviceState} from './device';
import {
  audits,
  cashUps,
  expenses,
  inspections,
  itineraries,
  pings,
  tickets,
  tripBooks,
  walletAttempts,
} from './schema';

const TABLES_BY_ID = {
  itineraries,
  expenses,
  inspections,
  cashUps,
  audits,
  walletAttempts,
};

/** The kinds of record that have a table keyed by their id. */
export type KindById = keyof typeof TABLES_BY_ID;
export const KINDS_BY_ID = Object.keys(TABLES_BY_ID) as KindById[];

export type Owned<Kind extends RecordKind> = RecordOf[Kind] & {
  deviceKey: number;
};

export interface SerialRun {
  deviceKey: number;
  first: number;
  last: number;
}

interface Writes<Row> {
  /** Fails on a key that is taken, as when two devices claim an id at once. */
  insert: BulkWrite<Row>;
  replace: BulkWrite<Row>;
}

interface ById<Row> extends Writes<Row> {
  read(ids: string[]): Promise<Row[]>;
}

export interface Statements {
  /** Waits for any other batch of these devices, in any process. */
  lockDevices(keys: number[]): Promise<DeviceState[]>;
  saveDevices: BulkWrite<DeviceState>;
  books: ById<typeof tripBooks.$inferSelect>;
  records: Record<KindById, ById<Owned<KindById>>>;
  tickets: Writes<Owned<'tickets'>> & {
    read(
      runs: SerialRun[],
    ): Promise<(Omit<Ticket, 'id'> & {deviceKey: number})[]>;
  };
  savePings: BulkWrite<typeof pings.$inferSelect>;
  saveTrips: BulkWrite<typeof trips.$inferSelect>;
}

const isAmongKeys = (column: Column): SQL =>
  sql`${column} = any(${sql.placeholder('keys')})`;

const byId = <Row>(
  db: Queryable,
  name: string,
  table: PgTable & {id: PgColumn},
): ById<Row> => {
  const read = db
    .select()
    .from(table)
    .where(isAmongKeys(table.id))
    .prepare(`read_${name}`);
  return {
    read: async keys => (keys.length > 0 ? read.execute({keys}) : []),
    insert: bulkInsert(db, table),
    replace: bulkUpsert(db, table, [table.id]),
  } as ById<Row>;
};

const ticketReader = (db: Queryable): Statements['tickets']['read'] => {
  const {placeholder} = sql;
  const read = db
    .select({tickets})
    .from(tickets)
    .innerJoin(
      sql`unnest(${placeholder('keys')}::int[], ${placeholder('firsts')}::int[], ${placeholder('lasts')}::int[]) as run(key, first, last)`,
      and(
        sql`${tickets.deviceKey} = run.key`,
        sql`${tickets.serial} between run.first and run.last`,
      ),
    )
    .prepare('read_tickets');
  return async runs =>
    runs.length === 0
      ? []
      : (
          await read.execute({
            keys: runs.map(run => run.deviceKey),
            firsts: runs.map(run => run.first),
            lasts: runs.map(run => run.last),
          })
        ).map(row => row.tickets);
};

/** Each sends its statement as it is called, and none when it is given no rows. */
export const prepareStatements = (db: Queryable): Statements => {
  const lockDevices = db
    .select(deviceStateColumns)
    .from(devices)
    .where(isAmongKeys(devices.key))
    .orderBy(devices.key)
    .for('no key update')
    .prepare('lock_devices');
  return {
    lockDevices: keys => lockDevices.execute({keys}),
    saveDevices: bulkUpdate(db, devices, deviceStateColumns),
    books: byId(db, 'books', tripBooks),
    records: Object.fromEntries(
      KINDS_BY_ID.map(kind => [kind, byId(db, kind, TABLES_BY_ID[kind])]),
    ) as Statements['records'],
    tickets: {
      read: ticketReader(db),
      insert: bulkInsert(db, tickets),
      replace: bulkUpsert(db, tickets, [tickets.deviceKey, tickets.serial]),
    },
    savePings: bulkUpsert(
      db,
      pings,
      [pings.tripId, pings.id],
      sql`excluded.rev > ${pings.rev}`,
    ),
    saveTrips: bulkUpsert(db, trips, [trips.id]),
  };
};
