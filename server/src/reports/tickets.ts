import type {Page, PageQuery} from '@farestub/core/api/paging';
import {ticketId, ticketSchema} from '@farestub/core/model';
import type {Stop, Ticket} from '@farestub/core/model';
import {and, between, eq, gt, or} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {offsetOf} from '../db/paging';
import {found} from '../http/errors';
import {devices} from '../people/schema';
import {itineraries, tickets} from '../sync/schema';
import {fieldsOf} from './filters';
import {trips} from './schema';
import {onItsDevice} from './trips';

const CHUNK_TICKETS = 1_000;
const MAX_RUNS_PER_QUERY = 25;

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

type TicketRow = Omit<Ticket, 'id'>;

const readTicketRows = (
  db: Queryable,
  matches: SQL | undefined,
  limit: number,
  offset = 0,
): Promise<TicketRow[]> =>
  db
    .select(ticketFields)
    .from(tickets)
    .where(matches)
    .orderBy(tickets.serial)
    .limit(limit)
    .offset(offset);

const pickTickets = (rows: TicketRow[], run: TicketRun): Ticket[] =>
  rows
    .filter(row => row.tripId === run.tripId)
    .map(row => Object.assign(row, {id: ticketId(run.deviceId, row.serial)}));

export const ticketPage = async (
  db: Queryable,
  operatorId: string,
  tripId: string,
  query: PageQuery,
): Promise<Page<Ticket>> => {
  const isOwnTrip = and(eq(trips.operatorId, operatorId), eq(trips.id, tripId));
  const ticketRun = found(await findTicketRuns(db, isOwnTrip), 'trip');
  const [rows, total] = await Promise.all([
    readTicketRows(db, isIn(ticketRun), query.pageSize, offsetOf(query)),
    db.$count(tickets, isIn(ticketRun)),
  ]);
  return {items: pickTickets(rows, ticketRun), total};
};

/** A batch is either one run, or several that span fewer than `CHUNK_TICKETS` serials. */
const batchRuns = <Run extends TicketRun>(runs: Run[]): Run[][] => {
  const batches: Run[][] = [];
  let batchSpan = 0;
  for (const run of runs) {
    if (run.first === null || run.last === null) {
      continue;
    }
    const runSpan = run.last - run.first + 1;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_RUNS_PER_QUERY &&
      batchSpan + runSpan < CHUNK_TICKETS
    ) {
      batch.push(run);
      batchSpan += runSpan;
    } else {
      batches.push([run]);
      batchSpan = runSpan;
    }
  }
  return batches;
};

/** In the order of `runs`, then by serial. Each chunk is one query. */
export async function* readTicketChunks<Run extends TicketRun>(
  db: Queryable,
  runs: Run[],
): AsyncGenerator<{run: Run; tickets: Ticket[]}[]> {
  for (const batch of batchRuns(runs)) {
    const isInBatch = or(...batch.map(isIn));
    let lastRow: TicketRow | undefined;
    do {
      const rows = await readTicketRows(
        db,
        and(isInBatch, lastRow && gt(tickets.serial, lastRow.serial)),
        CHUNK_TICKETS,
      );
      yield batch.map(run => ({run, tickets: pickTickets(rows, run)}));
      lastRow = rows[CHUNK_TICKETS - 1];
    } while (lastRow);
  }
}
