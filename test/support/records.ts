import {randomUUID} from 'node:crypto';
import {SYNC_FORMAT} from '@farestub/core/api/sync';
import type {SyncRequest} from '@farestub/core/api/sync';
import {ticketId} from '@farestub/core/model';
import type {
  AuditEntry,
  CashUp,
  Expense,
  Inspection,
  Itinerary,
  LocationPing,
  RecordKind,
  Ticket,
  Trip,
  WalletAttempt,
} from '@farestub/core/model';
import {PESO, testRoute} from './routes';

const ROUTE = testRoute();

const fresh = () => ({id: randomUUID(), rev: 1});

/** An open trip on `testRoute()`, started at 06:00 on 8 January in UTC+8. */
export const aTrip = (changes: Partial<Trip> = {}): Trip => ({
  ...fresh(),
  routeId: ROUTE.id,
  routeCode: ROUTE.code,
  routeName: ROUTE.name,
  direction: 'forward',
  vehicleNo: 'BUS 101',
  staffId: 'staff-1',
  staffName: 'Ana Reyes',
  notes: '',
  currency: PESO,
  configVersion: 1,
  day: '2027-01-08',
  startedAt: '2027-01-07T22:00:00.000Z',
  endedAt: null,
  currentStageOrder: 1,
  lockedBelowOrder: 1,
  status: 'open',
  ...changes,
});

export const anItinerary = (trip: Trip, stages = ROUTE.stages): Itinerary => ({
  id: trip.id,
  rev: 1,
  stages,
});

/** One adult from end to end of `testRoute()`, for 17 pesos in cash. */
export const aTicket = (
  deviceId: string,
  trip: Trip,
  serial: number,
  changes: Partial<Ticket> = {},
): Ticket => ({
  id: ticketId(deviceId, serial),
  rev: 1,
  tripId: trip.id,
  serial,
  saleId: serial,
  fromOrder: 1,
  toOrder: 4,
  type: 'adult',
  qty: 1,
  amount: 1700,
  payment: 'cash',
  paymentRef: null,
  needsReconciliation: false,
  issuedAt: trip.startedAt,
  lat: 14.5,
  lng: 121,
  printed: true,
  duplicates: 0,
  mistake: null,
  voided: false,
  voidReason: null,
  ...changes,
});

export const anExpense = (
  trip: Trip,
  changes: Partial<Expense> = {},
): Expense => ({
  ...fresh(),
  tripId: trip.id,
  typeId: 'toll',
  typeName: 'Toll',
  amount: 500,
  note: '',
  createdAt: trip.startedAt,
  deleted: false,
  ...changes,
});

export const aPing = (
  trip: Trip,
  changes: Partial<LocationPing> = {},
): LocationPing => ({
  ...fresh(),
  tripId: trip.id,
  lat: 14.5,
  lng: 121,
  at: trip.startedAt,
  ...changes,
});

export const anInspection = (
  trip: Trip,
  changes: Partial<Inspection> = {},
): Inspection => ({
  ...fresh(),
  tripId: trip.id,
  inspector: 'Ben Cruz',
  stageOrder: 2,
  onBoard: 3,
  headCount: 4,
  at: trip.startedAt,
  ...changes,
});

export const aCashUp = (trip: Trip, changes: Partial<CashUp> = {}): CashUp => ({
  ...fresh(),
  day: trip.day,
  staffId: trip.staffId,
  staffName: trip.staffName,
  currency: trip.currency,
  cashSales: 1700,
  expenses: 500,
  counted: 1200,
  firstSerial: 1,
  lastSerial: 1,
  voids: 0,
  duplicates: 0,
  unprinted: 0,
  at: trip.startedAt,
  ...changes,
});

export const anAudit = (changes: Partial<AuditEntry> = {}): AuditEntry => ({
  ...fresh(),
  kind: 'lockReset',
  tripId: null,
  staffName: 'Ana Reyes',
  details: {stage: 'Market'},
  at: '2027-01-07T22:00:00.000Z',
  ...changes,
});

export const aWalletAttempt = (
  trip: Trip,
  changes: Partial<WalletAttempt> = {},
): WalletAttempt => ({
  id: randomUUID().replace(/-/g, '').slice(0, 20).toUpperCase(),
  rev: 1,
  tripId: trip.id,
  amount: 1700,
  status: 'waiting',
  createdAt: trip.startedAt,
  ...changes,
});

/** A body for `POST /sync`. */
export const aBatch = (
  records: Partial<Record<RecordKind, unknown[]>>,
  changes: Partial<SyncRequest> = {},
): SyncRequest => ({
  format: SYNC_FORMAT,
  sentAt: new Date().toISOString(),
  configVersion: 1,
  backlog: 0,
  ...records,
  ...changes,
});
