import type {Currency, Ticket} from '@farestub/core/model';
import {and, eq, inArray, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {devices} from '../people/schema';
import {trips} from '../reports/schema';
import {tickets} from '../sync/schema';
import {ticketReferences} from './schema';

// A batch can name a thousand references, and PostgreSQL's lock table is small.
const LOCKS_PER_OPERATOR = 32;

/**
 * Whatever concerns one wallet reference or booking code takes turns, so the
 * last to commit has seen all the others. To avoid deadlocks, a transaction
 * calls it at most once per operator, in ascending order of `operatorId`.
 */
export const lockReferences = async (
  tx: Queryable,
  operatorId: string,
  refs: readonly string[],
): Promise<void> => {
  await tx.execute(sql`
    select pg_advisory_xact_lock(hashtext(${operatorId}), slot)
    from (
      select distinct hashtext(ref) & ${LOCKS_PER_OPERATOR - 1} as slot
      from unnest(${sql.param(refs)}::text[]) as ref
      order by slot
    ) as slots`);
};

export const groupByRef = <Row extends {ref: string}>(
  rows: readonly Row[],
): ((ref: string) => Row[]) => {
  const groups = new Map<string, Row[]>(rows.map(row => [row.ref, []]));
  rows.forEach(row => groups.get(row.ref)?.push(row));
  return ref => groups.get(ref) ?? [];
};

export interface ReferringTicket extends Pick<
  Ticket,
  'serial' | 'tripId' | 'amount' | 'voided'
> {
  ref: string;
  deviceKey: number;
  deviceId: string;
  /** `null` until its trip has synced. */
  currency: Currency | null;
}

/** Each reference's tickets, oldest first, voided ones included. */
export const ticketsReferringTo = async (
  tx: Queryable,
  operatorId: string,
  payment: 'ewallet' | 'prebooked',
  refs: string[],
): Promise<(ref: string) => ReferringTicket[]> =>
  groupByRef(
    await tx
      .select({
        ref: ticketReferences.ref,
        deviceKey: tickets.deviceKey,
        deviceId: devices.id,
        serial: tickets.serial,
        tripId: tickets.tripId,
        amount: tickets.amount,
        voided: tickets.voided,
        currency: trips.currency,
      })
      .from(ticketReferences)
      .innerJoin(
        tickets,
        and(
          eq(tickets.deviceKey, ticketReferences.deviceKey),
          eq(tickets.serial, ticketReferences.serial),
        ),
      )
      .innerJoin(devices, eq(devices.key, tickets.deviceKey))
      .leftJoin(
        trips,
        and(
          eq(trips.id, tickets.tripId),
          eq(trips.deviceKey, tickets.deviceKey),
        ),
      )
      .where(
        and(
          eq(ticketReferences.operatorId, operatorId),
          inArray(ticketReferences.ref, refs),
          eq(tickets.payment, payment),
        ),
      )
      .orderBy(tickets.issuedAt, tickets.deviceKey, tickets.serial),
  );
