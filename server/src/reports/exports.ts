import type {RequestOf} from '@farestub/core/api/endpoint';
import type {ExportName, exportCsv} from '@farestub/core/api/reports';
import {SALES_COLUMNS, csvHeader, csvRows, salesRow} from '@farestub/core/csv';
import {listDays} from '@farestub/core/time';
import {inArray} from 'drizzle-orm';
import type {Database} from '../db/connect';
import {
  AUDIT_COLUMNS,
  CASH_UP_COLUMNS,
  EXPENSE_COLUMNS,
  INSPECTION_COLUMNS,
  TRIP_COLUMNS,
  salesColumns,
} from './exportColumns';
import type {Columns} from './exportColumns';
import {
  auditListing,
  cashUpListing,
  expensesOf,
  inspectionListing,
} from './records';
import {readSales} from './sales';
import {trips as tripsTable} from './schema';
import {readChunks} from './slices';
import {findTicketRuns, readTicketChunks} from './tickets';
import {readTripChunks} from './trips';

type Scope = [
  db: Database,
  operatorId: string,
  filter: RequestOf<typeof exportCsv>['query'],
];
type Export = (...scope: Scope) => AsyncGenerator<string>;

const linesOf = <Row>(columns: Columns<Row>, rows: Row[]): string => {
  const cells = Object.values(columns);
  return csvRows(rows.map(row => cells.map(cell => cell(row))));
};

const createExport = <Row>(
  readRows: (...scope: Scope) => AsyncGenerator<Row[]>,
  columns: Columns<Row>,
): Export =>
  async function* (...scope) {
    yield csvHeader(Object.keys(columns));
    for await (const rows of readRows(...scope)) {
      yield linesOf(columns, rows);
    }
  };

/** Each file's text, chunk by chunk. */
export const CSV_EXPORTS: Record<ExportName, Export> = {
  trips: createExport(readTripChunks, TRIP_COLUMNS),
  'cash-ups': createExport(
    (...scope) => readChunks(cashUpListing(...scope)),
    CASH_UP_COLUMNS,
  ),
  audits: createExport(
    (...scope) => readChunks(auditListing(...scope)),
    AUDIT_COLUMNS,
  ),

  // No index orders inspections, so each chunk scans every trip of its period.
  async *inspections(db, operatorId, filter) {
    yield csvHeader(Object.keys(INSPECTION_COLUMNS));
    for (const day of listDays(filter)) {
      const dayFilter = {...filter, from: day, to: day};
      const listing = inspectionListing(db, operatorId, dayFilter);
      for await (const rows of readChunks(listing)) {
        yield linesOf(INSPECTION_COLUMNS, rows);
      }
    }
  },

  async *tickets(db, operatorId, filter) {
    yield csvHeader(SALES_COLUMNS);
    for await (const trips of readTripChunks(db, operatorId, filter)) {
      const runs = await findTicketRuns(
        db,
        inArray(
          tripsTable.id,
          trips.map(({id}) => id),
        ),
      );
      const runsByTripId = new Map(runs.map(run => [run.tripId, run]));
      const orderedRuns = trips.flatMap(trip => {
        const run = runsByTripId.get(trip.id);
        return run ? [{...run, trip}] : [];
      });
      for await (const chunk of readTicketChunks(db, orderedRuns)) {
        yield csvRows(
          chunk.flatMap(({run, tickets}) =>
            tickets.map(ticket => salesRow(run.trip, run.stages ?? [], ticket)),
          ),
        );
      }
    }
  },

  async *expenses(db, operatorId, filter) {
    yield csvHeader(Object.keys(EXPENSE_COLUMNS));
    for await (const trips of readTripChunks(db, operatorId, filter)) {
      const expenses = await expensesOf(
        db,
        trips.map(({id}) => id),
      );
      yield linesOf(
        EXPENSE_COLUMNS,
        trips.flatMap(trip =>
          expenses
            .filter(({tripId}) => tripId === trip.id)
            .map(expense => ({...trip, expense})),
        ),
      );
    }
  },

  async *sales(db, operatorId, filter) {
    const columns = salesColumns(filter.groupBy);
    const reports = await readSales(db, operatorId, filter);
    yield csvHeader(Object.keys(columns));
    for (const {currency, rows} of reports) {
      yield linesOf(
        columns,
        rows.map(row => ({...row, currency})),
      );
    }
  },
};
