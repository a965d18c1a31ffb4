import type {RequestOf, ResponseOf} from '@farestub/core/api/endpoint';
import {GONE_AFTER_S, SILENT_AFTER_S} from '@farestub/core/api/reports';
import type {getFleet} from '@farestub/core/api/reports';
import {toInstant} from '@farestub/core/time';
import {
  and,
  count,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  not,
  sql,
  sum,
} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {holdsEveryWord, offsetOf} from '../db/paging';
import {devices} from '../people/schema';
import {itineraries, tripBooks} from '../sync/schema';
import {eqIfGiven} from './filters';
import {AGGREGATE_PLANNER_SETTINGS} from './planner';
import {trips} from './schema';
import {onItsDevice, tripRowFields, tripRowOf} from './trips';

const ORDER = [trips.routeCode, trips.vehicleNo, trips.id];

export const readFleet = async (
  db: Queryable,
  operatorId: string,
  query: RequestOf<typeof getFleet>['query'],
  nowMs: number,
): Promise<ResponseOf<typeof getFleet>> => {
  const ago = (seconds: number): string => toInstant(nowMs - seconds * 1000);
  const isSilent = lt(devices.lastHeardAt, ago(SILENT_AFTER_S));
  const matches = and(
    eq(trips.operatorId, operatorId),
    eq(trips.status, 'open'),
    isNull(devices.revokedAt),
    gte(devices.lastHeardAt, ago(GONE_AFTER_S)),
    eqIfGiven(trips.routeId, query.routeId),
    holdsEveryWord(trips.searchText, query.search),
    query.only && (query.only === 'silent' ? isSilent : not(isSilent)),
  );
  const onPage = db
    .select({id: trips.id})
    .from(trips)
    .innerJoin(devices, onItsDevice)
    .where(matches)
    .orderBy(...ORDER)
    .limit(query.pageSize)
    .offset(offsetOf(query));
  const [rows, byCurrency] = await Promise.all([
    db
      .select({
        ...tripRowFields,
        book: tripBooks.book,
        stops: itineraries.stages,
        lastHeardAt: sql`${devices.lastHeardAt}`.mapWith(devices.lastHeardAt),
        silent: sql<boolean>`${isSilent}`,
        backlog: devices.backlog,
      })
      .from(trips)
      .innerJoin(devices, onItsDevice)
      .innerJoin(tripBooks, eq(tripBooks.id, trips.id))
      .leftJoin(itineraries, eq(itineraries.id, trips.id))
      .where(inArray(trips.id, onPage))
      .orderBy(...ORDER),
    db.transaction(async tx => {
      await tx.execute(AGGREGATE_PLANNER_SETTINGS);
      // Keeps other operators' devices out of the hash join.
      const isOwnDevice = eq(devices.operatorId, operatorId);
      return tx
        .select({
          currency: trips.currency,
          amount: sum(trips.salesAmount).mapWith(Number),
          buses: count(),
          onBoard: sum(trips.onBoard).mapWith(Number),
          silent: sql`count(*) filter (where ${isSilent})`.mapWith(Number),
        })
        .from(trips)
        .innerJoin(devices, onItsDevice)
        .where(and(matches, isOwnDevice))
        .groupBy(trips.currency);
    }),
  ]);
  const overAll = (name: 'buses' | 'onBoard' | 'silent'): number =>
    byCurrency.reduce((total, row) => total + row[name], 0);
  return {
    items: rows.map(row => {
      const {lastHeardAt, silent, backlog} = row;
      const ping = row.book.lastPing;
      return {
        ...tripRowOf(row),
        stageNames: row.stops?.map(({name}) => name) ?? [],
        position: ping && {lat: ping.lat, lng: ping.lng, at: ping.at},
        lastHeardAt,
        silent,
        backlog,
      };
    }),
    total: overAll('buses'),
    onBoard: overAll('onBoard'),
    silent: overAll('silent'),
    takings: byCurrency.map(({currency, amount}) => ({currency, amount})),
  };
};
