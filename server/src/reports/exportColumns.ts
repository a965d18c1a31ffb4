import type {
  AuditRow,
  CashUpRow,
  InspectionRow,
  SalesGroup,
  SalesRow,
  TripRow,
} from '@farestub/core/api/reports';
import type {CsvValue} from '@farestub/core/csv';
import type {Currency, Expense} from '@farestub/core/model';
import {plainAmount} from '@farestub/core/money';
import {cashDifference, cashToHandIn, netOf} from '@farestub/core/reports';
import type {ExportTrip} from './trips';

/** Each column's heading, and how it reads a row. */
export type Columns<Row> = Record<string, (row: Row) => CsvValue>;

const utc = (instant: string | null): string | undefined =>
  instant?.slice(0, 19).replace('T', ' ');

const money =
  <Row extends {currency: Currency}>(amountOf: (row: Row) => number) =>
  (row: Row): string =>
    plainAmount(amountOf(row), row.currency);

const CREW: Columns<
  Pick<TripRow, 'routeCode' | 'routeName' | 'vehicleNo' | 'staffName'>
> = {
  'Route code': row => row.routeCode,
  Route: row => row.routeName,
  Vehicle: row => row.vehicleNo,
  Staff: row => row.staffName,
};

export const TRIP_COLUMNS: Columns<ExportTrip> = {
  Day: trip => trip.day,
  'Started at (UTC)': trip => utc(trip.startedAt),
  'Ended at (UTC)': trip => utc(trip.endedAt),
  ...CREW,
  Direction: trip => trip.direction,
  'First serial': trip => trip.firstSerial,
  'Last serial': trip => trip.lastSerial,
  Tickets: trip => trip.sales.tickets,
  Passengers: trip => trip.passengers,
  Cash: money(trip => trip.cashPaidAmount),
  'E-wallet': money(trip => trip.ewalletPaidAmount),
  Sales: money(trip => trip.sales.amount),
  Expenses: money(trip => trip.expenses),
  Net: money<ExportTrip>(netOf),
  Currency: trip => trip.currency.code,
  Voids: trip => trip.voidTickets,
  'Voided amount': money(trip => trip.voidAmount),
  Duplicates: trip => trip.duplicates,
  Notes: trip => trip.notes,
  'Device id': trip => trip.deviceId,
  'Trip id': trip => trip.id,
};

const GROUP_HEADINGS: Record<SalesGroup, string> = {
  day: 'Day',
  week: 'Week from',
  month: 'Month from',
  route: 'Route',
  vehicle: 'Vehicle',
  conductor: 'Staff',
};

export const salesColumns = (
  groupBy: SalesGroup,
): Columns<SalesRow & {currency: Currency}> => ({
  [GROUP_HEADINGS[groupBy]]: row => row.label,
  Trips: row => row.trips,
  Tickets: row => row.tickets,
  Passengers: row => row.passengers,
  Cash: money(row => row.cash),
  'E-wallet': money(row => row.ewallet),
  Sales: money(row => row.amount),
  Expenses: money(row => row.expenses),
  Net: money(row => row.net),
  Currency: row => row.currency.code,
});

export const EXPENSE_COLUMNS: Columns<ExportTrip & {expense: Expense}> = {
  Day: trip => trip.day,
  'Entered at (UTC)': ({expense}) => utc(expense.createdAt),
  ...CREW,
  Type: ({expense}) => expense.typeName,
  Amount: money(({expense}) => expense.amount),
  Currency: trip => trip.currency.code,
  Note: ({expense}) => expense.note,
  'Trip id': trip => trip.id,
};

export const CASH_UP_COLUMNS: Columns<CashUpRow> = {
  Day: row => row.day,
  'Counted at (UTC)': row => utc(row.at),
  Staff: row => row.staffName,
  'Cash sales': money(row => row.cashSales),
  Expenses: money(row => row.expenses),
  'To hand in': money<CashUpRow>(cashToHandIn),
  Counted: money(row => row.counted),
  Difference: money<CashUpRow>(cashDifference),
  Currency: row => row.currency.code,
  'First serial': row => row.firstSerial,
  'Last serial': row => row.lastSerial,
  Voids: row => row.voids,
  Duplicates: row => row.duplicates,
  Unprinted: row => row.unprinted,
  'Device id': row => row.deviceId,
};

export const INSPECTION_COLUMNS: Columns<InspectionRow> = {
  'Inspected at (UTC)': row => utc(row.at),
  Inspector: row => row.inspector,
  ...CREW,
  Stage: row => row.stageName,
  'On board by tickets': row => row.onBoard,
  'Head count': row => row.headCount,
  Difference: row => row.headCount - row.onBoard,
  'Trip id': row => row.tripId,
};

export const AUDIT_COLUMNS: Columns<AuditRow> = {
  'Time (UTC)': row => utc(row.at),
  Event: row => row.kind,
  Staff: row => row.staffName,
  Details: row =>
    Object.entries(row.details)
      .map(([name, value]) => `${name}: ${value}`)
      .join('; '),
  'Device id': row => row.deviceId,
  'Trip id': row => row.tripId,
};
