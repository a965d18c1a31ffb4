import type {Ticket, Trip} from '../model';
import {plainAmount} from '../money';
import {stageName} from '../stages';
import type {CsvValue} from './write';

export type SalesTrip = Pick<
  Trip,
  | 'id'
  | 'day'
  | 'routeCode'
  | 'routeName'
  | 'direction'
  | 'vehicleNo'
  | 'staffName'
  | 'currency'
>;

export type SalesTicket = Omit<
  Ticket,
  'rev' | 'tripId' | 'needsReconciliation'
>;

interface Sale {
  trip: SalesTrip;
  stages: readonly {name: string}[];
  ticket: SalesTicket;
}

const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');

const COLUMNS: Record<string, (sale: Sale) => CsvValue> = {
  Day: ({trip}) => trip.day,
  'Issued at (UTC)': ({ticket}) =>
    ticket.issuedAt.slice(0, 19).replace('T', ' '),
  Serial: ({ticket}) => ticket.serial,
  Sale: ({ticket}) => ticket.saleId,
  'Route code': ({trip}) => trip.routeCode,
  Route: ({trip}) => trip.routeName,
  Direction: ({trip}) => trip.direction,
  Vehicle: ({trip}) => trip.vehicleNo,
  Staff: ({trip}) => trip.staffName,
  From: ({stages, ticket}) => stageName(stages, ticket.fromOrder),
  To: ({stages, ticket}) => stageName(stages, ticket.toOrder),
  Type: ({ticket}) => ticket.type,
  Quantity: ({ticket}) => ticket.qty,
  // A void's money has its own column, so that Amount sums to the reports' total.
  Amount: ({trip, ticket}) =>
    plainAmount(ticket.voided ? 0 : ticket.amount, trip.currency),
  Currency: ({trip}) => trip.currency.code,
  Payment: ({ticket}) => ticket.payment,
  Reference: ({ticket}) => ticket.paymentRef,
  Voided: ({ticket}) => yesOrNo(ticket.voided),
  'Voided amount': ({trip, ticket}) =>
    ticket.voided ? plainAmount(ticket.amount, trip.currency) : null,
  'Void reason': ({ticket}) => ticket.voidReason,
  Mistake: ({ticket}) => ticket.mistake,
  Printed: ({ticket}) => yesOrNo(ticket.printed),
  Duplicates: ({ticket}) => ticket.duplicates,
  Latitude: ({ticket}) => ticket.lat,
  Longitude: ({ticket}) => ticket.lng,
  'Ticket id': ({ticket}) => ticket.id,
  'Trip id': ({trip}) => trip.id,
};

const CELLS = Object.values(COLUMNS);

/** The header of the sales export, which has a row for each ticket. */
export const SALES_COLUMNS = Object.keys(COLUMNS);

/** `stages` are the trip's own, in the route's order. */
export const salesRow = (
  trip: SalesTrip,
  stages: readonly {name: string}[],
  ticket: SalesTicket,
): CsvValue[] => {
  const sale = {trip, stages, ticket};
  return CELLS.map(cell => cell(sale));
};
