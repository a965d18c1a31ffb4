import {RECORD_KINDS, ticketId} from '@farestub/core/model';
import type {RecordKind, RecordOf} from '@farestub/core/model';
import {unpackBook} from './book';
import type {TripBook} from './book';
import type {DeviceState} from './device';
import {together} from '../db/pipeline';
import {KINDS_BY_ID} from './statements';
import type {KindById, Owned, SerialRun, Statements} from './statements';
import type {Batch} from './types';

export type RowKind = KindById | 'tickets';

/** What the database holds of everything that some batches name. */
export interface Held {
  devices: Map<number, DeviceState>;
  books: Map<string, {deviceKey: number; book: TripBook}>;
  rows: {[Kind in RowKind]: Map<string, Owned<Kind>>};
}

export const tripIdOf = (
  kind: RecordKind,
  record: RecordOf[RecordKind],
): string | null => {
  if (kind === 'trips' || kind === 'itineraries') {
    return record.id;
  }
  return 'tripId' in record ? record.tripId : null;
};

const tripIdsIn = (batches: Batch[]): string[] => {
  const ids = new Set<string | null>();
  for (const {records} of batches) {
    for (const kind of RECORD_KINDS) {
      records[kind]?.forEach(record => ids.add(tripIdOf(kind, record)));
    }
  }
  return [...ids].filter(id => id !== null);
};

const serialRuns = ({sender: {deviceKey}, records}: Batch): SerialRun[] => {
  const runs: SerialRun[] = [];
  for (const {serial} of records.tickets ?? []) {
    const run = runs.at(-1);
    if (run?.last === serial - 1) {
      run.last = serial;
    } else {
      runs.push({deviceKey, first: serial, last: serial});
    }
  }
  return runs;
};

const byId = <Row extends {id: string}>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map(row => [row.id, row]));

/**
 * Locks the batches' devices, then reads. The statements share one round trip
 * but run in order, so each read sees all that the last holder of a lock wrote.
 */
export const lockAndRead = async (
  statements: Statements,
  batches: Batch[],
): Promise<Held> => {
  const deviceIds = new Map(
    batches.map(({sender}) => [sender.deviceKey, sender.deviceId]),
  );
  const [devices, books, tickets, ...others] = await together([
    statements.lockDevices([...deviceIds.keys()]),
    statements.books.read(tripIdsIn(batches)),
    statements.tickets.read(batches.flatMap(serialRuns)),
    ...KINDS_BY_ID.map(async kind => {
      const ids = batches.flatMap(
        ({records}) => records[kind]?.map(({id}) => id) ?? [],
      );
      return [kind, byId(await statements.records[kind].read(ids))] as const;
    }),
  ]);
  return {
    devices: new Map(devices.map(device => [device.key, device])),
    books: byId(books.map(row => ({...row, book: unpackBook(row.book)}))),
    rows: {
      ...Object.fromEntries(others),
      tickets: byId(
        tickets.map(row => ({
          ...row,
          id: ticketId(deviceIds.get(row.deviceKey) ?? '', row.serial),
        })),
      ),
    } as Held['rows'],
  };
};
