import {loadOf} from '@farestub/core/reports';
import {localDay} from '@farestub/core/time';
import {searchTextOf} from '../db/paging';
import type {trips} from '../reports/schema';
import {bySum, sumOf} from '../reports/sums';
import {packBook} from './book';
import type {ChangedBook, Merged} from './merge';
import type {pings, tripBooks} from './schema';
import {together} from '../db/pipeline';
import {KINDS_BY_ID} from './statements';
import type {KindById, Owned, Statements} from './statements';

const bookRow = ({
  id,
  sender,
  book,
}: ChangedBook): typeof tripBooks.$inferSelect => ({
  id,
  deviceKey: sender.deviceKey,
  book: packBook(book),
});

/** None before the trip's own record has come, or when only its position moved. */
const tripRows = ({
  sender,
  before,
  book: {trip, figures},
}: ChangedBook): (typeof trips.$inferSelect)[] =>
  trip === null || (trip === before?.trip && figures === before.figures)
    ? []
    : [
        Object.assign(
          bySum(name => sumOf(figures.totals, name)),
          trip,
          {
            operatorId: sender.operatorId,
            deviceKey: sender.deviceKey,
            // `synced` is the phone's own note that it has nothing more to send.
            status: trip.status === 'open' ? 'open' : 'closed',
            onBoard: loadOf(trip, figures).onBoard,
            firstSerial: figures.serials?.first ?? null,
            lastSerial: figures.serials?.last ?? null,
            searchText: searchTextOf(
              trip.vehicleNo,
              `${trip.routeCode} ${trip.routeName} ${trip.staffName}`,
            ),
          } as const,
        ),
      ];

const toPingRows = ({added, batch}: Merged): (typeof pings.$inferSelect)[] =>
  (added.pings ?? []).map(ping => ({
    receivedOn: localDay(batch.receivedAtMs, 0),
    ...ping,
  }));

/** At most two statements a table, in one round trip. */
export const writeMerged = (
  statements: Statements,
  all: Merged[],
): Promise<unknown> => {
  const books = all.flatMap(merged => [...merged.books.values()]);
  const rowsOf = <Kind extends keyof Merged['added']>(
    state: 'added' | 'revised',
    kind: Kind,
  ): Owned<Kind>[] =>
    ([] as Owned<Kind>[]).concat(
      ...all.map(merged => merged[state][kind] ?? []),
    );
  return together([
    statements.tickets.insert(rowsOf('added', 'tickets')),
    statements.tickets.replace(rowsOf('revised', 'tickets')),
    statements.books.insert(books.filter(({before}) => !before).map(bookRow)),
    statements.books.replace(books.filter(({before}) => before).map(bookRow)),
    statements.saveTrips(books.flatMap(tripRows)),
    statements.savePings(all.flatMap(toPingRows)),
    ...KINDS_BY_ID.flatMap(kind => [
      statements.records[kind].insert(rowsOf<KindById>('added', kind)),
      statements.records[kind].replace(rowsOf<KindById>('revised', kind)),
    ]),
  ]);
};
