import {rideFare} from '@farestub/core/fares';
import type {Tariff} from '@farestub/core/fares';
import type {Ticket, Trip} from '@farestub/core/model';
import {plainAmount} from '@farestub/core/money';
import type {Queryable} from '../db/connect';
import type {Mispricing} from '../sync/book';
import type {ChangedBook, Merged} from '../sync/merge';
import {together} from '../db/pipeline';
import type {Statements} from '../sync/statements';
import type {NewFlag} from './store';
import type {FindTariffs} from './tariffs';

type Sold = Omit<Ticket, 'id'>;

const expectedAmount = (tariff: Tariff | null, ticket: Sold): number | null => {
  const {type, payment, qty} = ticket;
  if (payment === 'pass' || payment === 'prebooked') {
    return 0;
  }
  const fare =
    tariff && type !== 'prebooked' ? rideFare(tariff, type, ticket) : null;
  return fare === null ? null : fare * qty;
};

const withSold = (
  before: Mispricing | null,
  tariff: Tariff | null,
  ticket: Sold,
): Mispricing | null => {
  const {serial, amount: charged} = ticket;
  const expected = expectedAmount(tariff, ticket);
  return expected === charged
    ? before
    : {
        tickets: (before?.tickets ?? 0) + 1,
        difference: (before?.difference ?? 0) + charged - (expected ?? charged),
        first:
          before && before.first.serial < serial
            ? before.first
            : {serial, charged, expected},
      };
};

const flagOf = (
  {sender}: ChangedBook,
  trip: Trip,
  {tickets, difference, first}: Mispricing,
): NewFlag => {
  const {currency, configVersion, routeCode, staffName, day} = trip;
  const {serial, charged, expected} = first;
  const money = (amount: number): string =>
    `${currency.code} ${plainAmount(amount, currency)}`;
  const sold = tickets === 1 ? 'a ticket' : `${tickets} tickets`;
  const fare =
    expected === null ? 'no fare is set' : `the fare is ${money(expected)}`;
  return {
    operatorId: sender.operatorId,
    kind: 'fareMismatch',
    cause: trip.id,
    message:
      `${staffName} sold ${sold} on route ${routeCode} on ${day} at a fare that is not in configuration ${configVersion}. ` +
      `Serial ${serial} cost ${money(charged)}, where ${fare}.`,
    details: {
      tickets,
      configVersion,
      serial,
      charged,
      ...(expected !== null && {expected}),
    },
    money: difference === 0 ? null : {amount: Math.abs(difference), currency},
    deviceId: sender.deviceId,
    tripId: trip.id,
  };
};

/**
 * Prices a batch's new tickets again, with any that came ahead of their trip.
 * It notes what differs in each trip's book, and gives one flag a trip.
 */
export const checkFares = async (
  tx: Queryable,
  statements: Statements,
  findTariffs: FindTariffs,
  {batch: {sender}, books}: Merged,
): Promise<NewFlag[]> => {
  const due = [...books.values()].flatMap(changed => {
    const {before, book, addedTickets} = changed;
    const waiting = before?.trip ? null : before?.figures.serials;
    return book.trip && (waiting || addedTickets.length > 0)
      ? [{changed, trip: book.trip, waiting}]
      : [];
  });
  const [tariffs, waited] = await together([
    findTariffs(
      tx,
      sender.operatorId,
      due.map(({trip}) => trip),
    ),
    statements.tickets.read(
      due.flatMap(({waiting}) =>
        waiting ? [{deviceKey: sender.deviceKey, ...waiting}] : [],
      ),
    ),
  ]);
  return due.flatMap(({changed, trip}, index) => {
    const {book, addedTickets} = changed;
    const found = tariffs[index];
    const tariff =
      found?.currency.code === trip.currency.code &&
      found.currency.decimals === trip.currency.decimals
        ? found
        : null;
    const mispriced = [
      ...waited.filter(({tripId}) => tripId === trip.id),
      ...addedTickets,
    ].reduce((sum, ticket) => withSold(sum, tariff, ticket), book.mispriced);
    if (mispriced === null || mispriced === book.mispriced) {
      return [];
    }
    book.mispriced = mispriced;
    return [flagOf(changed, trip, mispriced)];
  });
};
