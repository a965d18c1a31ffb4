import {ticketId} from '@farestub/core/model';
import type {Ticket} from '@farestub/core/model';
import type {Totals} from '@farestub/core/reports';
import {toAsciiDigits} from '@farestub/core/text';
import type {TripBook} from '../../service/ledger/layout';
import type {LedgerReader} from '../../service/ledger/reader';

export const MARKS = ['mistake', 'voided', 'unprinted'] as const;
export type Mark = (typeof MARKS)[number];
export type Filter = Mark | 'all';

interface Rule {
  keeps(ticket: Ticket): boolean;
  count(totals: Totals): number;
}

/** As in the totals, a void ticket counts as nothing else. */
export const FILTERS: Record<Filter, Rule> = {
  all: {
    keeps: () => true,
    count: ({sales, voids}) => sales.tickets + voids.length,
  },
  mistake: {
    keeps: ({voided, mistake}) => !voided && mistake !== null,
    count: totals => totals.mistakes,
  },
  voided: {
    keeps: ticket => ticket.voided,
    count: totals => totals.voids.length,
  },
  unprinted: {
    keeps: ({voided, printed}) => !voided && !printed,
    count: totals => totals.unprinted,
  },
};

const READ_AT_ONCE = 250;

export interface TicketQuery {
  /** Digits of a serial, however they were copied from the slip: #0012. */
  typed: string;
  filter: Filter;
  limit: number;
}

/** Newest first, after the very serial that was typed. */
const serialsLike = ({figures}: TripBook, typed: string): number[] => {
  const text = toAsciiDigits(typed);
  const digits =
    /[1-9]\d*/.exec(text.replace(/[\s.,]/g, ''))?.[0] ??
    text.replace(/[\s#0]/g, '');
  const {first, last} = figures.serials ?? {first: 1, last: 0};
  const serials: number[] = [];
  for (let serial = last; serial >= first; serial--) {
    if (String(serial) === digits) {
      serials.unshift(serial);
    } else if (String(serial).includes(digits)) {
      serials.push(serial);
    }
  }
  return serials;
};

/** Reads no further back than it must. */
export const findTickets = async (
  ledger: Pick<LedgerReader, 'records'>,
  book: TripBook,
  {typed, filter, limit}: TicketQuery,
): Promise<Ticket[]> => {
  const {keeps, count} = FILTERS[filter];
  const wanted = Math.min(limit, count(book.figures.totals));
  const unread = serialsLike(book, typed);
  const found: Ticket[] = [];
  while (found.length < wanted && unread.length > 0) {
    const serials = unread.splice(0, filter === 'all' ? wanted : READ_AT_ONCE);
    const ids = serials.map(serial => ticketId(book.deviceId, serial));
    found.push(...(await ledger.records('tickets', ids)).filter(keeps));
  }
  return found.slice(0, limit);
};
