import type {TripDetail, TripFilter, TripRow} from '@farestub/core/api/reports';
import type {SalesTrip} from '@farestub/core/csv';
import {inspectionSchema, tripSchema} from '@farestub/core/model';
import {stageRows} from '@farestub/core/reports';
import type {Totals} from '@farestub/core/reports';
import {and, desc, eq} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {found} from '../http/errors';
import {devices} from '../people/schema';
import {unpackBook} from '../sync/book';
import {inspections, itineraries, pings, tripBooks} from '../sync/schema';
import {eqIfGiven, fieldsOf, tripsIn} from './filters';
import {expensesOf} from './records';
import {trips} from './schema';
import {readChunks} from './slices';
import type {Listing} from './slices';
import {bySum, totalsOf} from './sums';
import type {Sums} from './sums';

/** A day of them. A trip left open for longer shows its latest. */
const MAX_PINGS = 3_000;

const TRIP_ORDER = [trips.day, trips.startedAt];

/** Select these from `trips` joined to `devices`, and pass each row to `tripRowOf`. */
export const tripRowFields = {
  trip: fieldsOf(trips, tripSchema),
  sums: bySum(name => trips[name]),
  deviceId: devices.id,
  onBoard: trips.onBoard,
  first: trips.firstSerial,
  last: trips.lastSerial,
};

interface Selected extends Pick<TripRow, 'deviceId' | 'onBoard'> {
  trip: Pick<TripRow, keyof typeof tripSchema.shape>;
  sums: Sums;
  first: number | null;
  last: number | null;
}

export const tripRowOf = ({
  trip,
  sums,
  deviceId,
  onBoard,
  first,
  last,
}: Selected): TripRow => ({
  ...trip,
  deviceId,
  onBoard,
  serials: first === null || last === null ? null : {first, last},
  totals: totalsOf(sums),
});

export const onItsDevice = eq(devices.key, trips.deviceKey);

export const tripListing = (
  db: Queryable,
  operatorId: string,
  filter: TripFilter & {status?: TripRow['status']},
): Listing<TripRow> => {
  const matches = and(
    tripsIn(operatorId, filter),
    eqIfGiven(trips.status, filter.status),
  );
  return {
    table: trips,
    order: TRIP_ORDER,
    count: () => db.$count(trips, matches),
    read: ({after, orderBy, limit, offset}) =>
      db
        .select(tripRowFields)
        .from(trips)
        .innerJoin(devices, onItsDevice)
        .where(and(matches, after))
        .orderBy(...orderBy)
        .limit(limit)
        .offset(offset)
        .then(rows => rows.map(tripRowOf)),
  };
};

export interface ExportTrip
  extends
    SalesTrip,
    Pick<TripRow, 'startedAt' | 'endedAt' | 'notes' | 'deviceId'>,
    Pick<Totals, 'sales' | 'passengers' | 'expenses' | 'duplicates'>,
    Pick<
      Sums,
      'cashPaidAmount' | 'ewalletPaidAmount' | 'voidTickets' | 'voidAmount'
    > {
  firstSerial: number | null;
  lastSerial: number | null;
}

// Half the columns of `tripRowFields`: an export spends its time decoding values.
const exportTripFields = {
  id: trips.id,
  day: trips.day,
  startedAt: trips.startedAt,
  endedAt: trips.endedAt,
  routeCode: trips.routeCode,
  routeName: trips.routeName,
  direction: trips.direction,
  vehicleNo: trips.vehicleNo,
  staffName: trips.staffName,
  notes: trips.notes,
  currency: trips.currency,
  firstSerial: trips.firstSerial,
  lastSerial: trips.lastSerial,
  deviceId: devices.id,
  sales: {
    tickets: trips.salesTickets,
    qty: trips.salesQty,
    amount: trips.salesAmount,
  },
  passengers: trips.passengers,
  cashPaidAmount: trips.cashPaidAmount,
  ewalletPaidAmount: trips.ewalletPaidAmount,
  expenses: trips.expenses,
  voidTickets: trips.voidTickets,
  voidAmount: trips.voidAmount,
  duplicates: trips.duplicates,
};

export const readTripChunks = (
  db: Queryable,
  operatorId: string,
  filter: TripFilter,
): AsyncGenerator<ExportTrip[]> =>
  readChunks({
    table: trips,
    order: TRIP_ORDER,
    read: ({after, orderBy, limit}) =>
      db
        .select(exportTripFields)
        .from(trips)
        .innerJoin(devices, onItsDevice)
        .where(and(tripsIn(operatorId, filter), after))
        .orderBy(...orderBy)
        .limit(limit),
  });

export const readTrip = async (
  db: Queryable,
  operatorId: string,
  id: string,
): Promise<TripDetail> => {
  const row = found(
    await db
      .select({
        ...tripRowFields,
        book: tripBooks.book,
        stops: itineraries.stages,
      })
      .from(trips)
      .innerJoin(devices, onItsDevice)
      .innerJoin(tripBooks, eq(tripBooks.id, trips.id))
      .leftJoin(itineraries, eq(itineraries.id, trips.id))
      .where(and(eq(trips.operatorId, operatorId), eq(trips.id, id))),
    'trip',
  );
  const [latestPings, spent, inspected] = await Promise.all([
    db
      .select({lat: pings.lat, lng: pings.lng, at: pings.at})
      .from(pings)
      .where(eq(pings.tripId, id))
      .orderBy(desc(pings.at), desc(pings.id))
      .limit(MAX_PINGS),
    expensesOf(db, [id]),
    db
      .select(fieldsOf(inspections, inspectionSchema))
      .from(inspections)
      .where(eq(inspections.tripId, id))
      .orderBy(inspections.at, inspections.id),
  ]);
  const {figures} = unpackBook(row.book);
  const stops = row.stops ?? [];
  return {
    ...tripRowOf(row),
    stages: stageRows(row.trip, stops, figures).map(stage => {
      const {lat = null, lng = null} = stops[stage.order - 1] ?? {};
      return {...stage, lat, lng};
    }),
    voidedTickets: figures.totals.voids,
    pings: latestPings.reverse(),
    expenses: spent,
    inspections: inspected,
  };
};
