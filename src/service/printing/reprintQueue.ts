import {sumAmounts} from '@farestub/core/fares';
import {ticketId} from '@farestub/core/model';
import type {Currency, Ticket} from '@farestub/core/model';
import {stageName} from '@farestub/core/stages';
import {keys} from '../ledger/layout';
import type {Head} from '../ledger/layout';
import type {Ledger} from '../ledger/ledger';
import type {TripDetail} from '../ledger/reader';
import {numbersIn, removeRange} from '../ledger/serialRanges';
import type {SerialRange} from '../ledger/serialRanges';

/** A sale whose slip has not come out whole. */
export interface QueuedSlip {
  ticketId: string;
  serials: SerialRange;
  from: string;
  to: string;
  total: number;
  currency: Currency;
  issuedAt: string;
  /** Some of it may be on paper already, so it prints as DUPLICATE. */
  duplicate: boolean;
}

export interface QueuePage {
  /** Newest first. */
  slips: QueuedSlip[];
  /** Older slips wait too. */
  more: boolean;
}

export const isQueued = (head: Head, [from, to]: SerialRange): boolean =>
  head.reprintQueue.some(([first, last]) => first <= to && last >= from);

/** `Infinity` when no later serial waits. */
export const nextQueued = (head: Head, after: number): number =>
  removeRange(head.reprintQueue, [0, after])[0]?.[0] ?? Infinity;

const newestSerials = (head: Head, limit: number): number[] =>
  head.reprintQueue
    .slice(-limit)
    .flatMap(([first, last]) =>
      numbersIn([Math.max(first, last - limit + 1), last]),
    )
    .slice(-limit);

/** The sales of the newest `limit` tickets, each whole. Older ones are not read. */
export const readQueuePage = async (
  ledger: Ledger,
  limit: number,
): Promise<QueuePage> => {
  const head = ledger.head();
  const idOf = (serial: number): string => ticketId(head.device.id, serial);
  const read = (serials: number[]): Promise<Ticket[]> =>
    ledger.records('tickets', serials.map(idOf));

  const tickets = await read(newestSerials(head, limit));
  const [oldest] = tickets;
  if (!oldest) {
    return {slips: [], more: false};
  }
  const restOfSale = numbersIn([oldest.saleId, oldest.serial - 1]).filter(
    serial => isQueued(head, [serial, serial]),
  );
  tickets.unshift(...(await read(restOfSale)));

  const trips = new Map<string, Promise<TripDetail>>();
  const slipOf = async (first: Ticket): Promise<QueuedSlip> => {
    const detail = trips.get(first.tripId) ?? ledger.trip(first.tripId);
    trips.set(first.tripId, detail);
    const [{trip, stages}, sent] = await Promise.all([
      detail,
      ledger.read(keys.slipSent(idOf(first.saleId))),
    ]);
    const lines = tickets.filter(({saleId}) => saleId === first.saleId);
    return {
      ticketId: first.id,
      serials: [first.serial, Math.max(...lines.map(({serial}) => serial))],
      from: stageName(stages, first.fromOrder),
      to: stageName(stages, first.toOrder),
      total: sumAmounts(lines),
      currency: trip.currency,
      issuedAt: first.issuedAt,
      duplicate: sent === true,
    };
  };

  const firstLines = tickets.filter(
    ({saleId}, index) => saleId !== tickets[index - 1]?.saleId,
  );
  return {
    slips: await Promise.all(firstLines.reverse().map(slipOf)),
    more: isQueued(head, [1, oldest.saleId - 1]),
  };
};
