import type {Page, PageQuery} from '@farestub/core/api/paging';
import {ticketId, ticketSchema} from '@farestub/core/model';
import type {Stop, Ticket} from '@farestub/core/model';
import {and, between, eq} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {offsetOf} from '../db/paging';
import {found} from '../http/errors';
import {devices} from '../people/schema';
import {itineraries, tickets} from '../sync/schema';
import {fieldsOf} from './filters';
import {trips} from './schema';
import {onItsDevice} from './trips';

const CHUNK_TICKETS = 2_000;

const ticketFields = fieldsOf(tickets, ticketSchema.omit({id: true}));

/** Where a trip's tickets are, and what their stages are called. */
export interface TicketRun {
  tripId: string;
  deviceKey: number;
  deviceId: string;
  first: number | null;
  last: number | null;
  stages: Stop[] | null;
}

/** `tripCondition` must select only trips of the caller's operator. */
export const findTicketRuns = (
  db: Queryable,
  tripCondition: SQL | undefined,
): Promise<TicketRun[]> =>
  db
    .select({
      tripId: trips.id,
      deviceKey: trips.deviceKey,
      deviceId: devices.id,
      first: trips.firstSerial,
      last: trips.lastSerial,
      stages: itineraries.stages,
    })
    .from(trips)
    .innerJoin(devices, onItsDevice)
    .leftJoin(itineraries, eq(itineraries.id, trips.id))
    .where(tripCondition);

const isIn = ({tripId, deviceKey, first, last}: TicketRun): SQL | undefined =>
  and(
    eq(tickets.deviceKey, deviceKey),
    between(tickets.serial, first ?? 1, last ?? 0),
    eq(tickets.tripId, tripId),
  );

const readTickets = async (
  db: Queryable,
  ticketRun: TicketRun,
  {limit, offset}: {limit: number; offset: number},
): Promise<Ticket[]> => {
  const rows = await db
    .select(ticketFields)
    .from(tickets)
    .where(isIn(ticketRun))
    .orderBy(tickets.serial)
    .limit(limit)
    .offset(offset);
  return rows.map(row => ({
    id: ticketId(ticketRun.deviceId, row.serial),
    ...row,
  }));
};

export const ticketPage = async (
  db: Queryable,
  operatorId: string,
  tripId: string,
  query: PageQuery,
): Promise<Page<Ticket>> => {
  const isOwnTrip = and(eq(trips.operatorId, operatorId), eq(trips.id, tripId));
  const ticketRun = found(await findTicketRuns(db, isOwnTrip), 'trip');
  const [items, total] = await Promise.all([
    readTickets(db, ticketRun, {
      limit: query.pageSize,
      offset: offsetOf(query),
    }),
    db.$count(tickets, isIn(ticketRun)),
  ]);
  return {items, total};
};

export async function* ticketChunks(
  db: Queryable,
  ticketRun: TicketRun,
): AsyncGenerator<Ticket[]> {
  let {first} = ticketRun;
  while (first !== null) {
    const chunk = await readTickets(
      db,
      {...ticketRun, first},
      {limit: CHUNK_TICKETS, offset: 0},
    );
    yield chunk;
    const reached = chunk[CHUNK_TICKETS - 1]?.serial ?? ticketRun.last;
    first = reached === null || reached === ticketRun.last ? null : reached + 1;
  }
}
