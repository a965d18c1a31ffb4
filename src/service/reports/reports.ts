import type {Page} from '@farestub/core/api/paging';
import type {AuditEntry, Inspection, Trip} from '@farestub/core/model';
import {
  checkReport,
  createPeriodReports,
  summarizeTrip,
  tripReport,
} from '@farestub/core/reports';
import type {
  CashUpReport,
  CheckReport,
  InspectionEntry,
  PeriodReport,
  ReportSheet,
  Totals,
  TripReport,
} from '@farestub/core/reports';
import {periodOf, toInstant} from '@farestub/core/time';
import type {PeriodKind} from '@farestub/core/time';
import type {ServiceBase} from '../base';
import {keys} from '../ledger/layout';
import type {Printing} from '../printing/printing';
import {wordingOf} from '../printing/wording';
import {countCash, readCashUps} from './cashUps';
import {readPeriodSales, summarizeOpenTrip} from './days';
import {recordInspection} from './inspections';

export interface RecentTrip {
  trip: Trip;
  totals: Totals;
}

/** Only `check` reads tickets. Every other report comes from stored totals. */
export interface Reports {
  /** `null` when no trip is open. */
  liveTrip(): TripReport | null;
  trip(tripId: string): Promise<TripReport>;
  /** The day, week or month that holds `day`: a report for each currency, and never none. */
  period(kind: PeriodKind, day: string): Promise<PeriodReport[]>;
  /** Newest first, the open trip included. */
  recentTrips(limit: number, skip?: number): Promise<Page<RecentTrip>>;
  /** `null` when no trip is open. */
  check(): Promise<CheckReport | null>;
  recordInspection(entry: InspectionEntry): Promise<Inspection>;
  /** One for each conductor who ran a trip that day. */
  cashUps(day: string): Promise<CashUpReport[]>;
  /** Saves the cash counted, in minor units. Counting again is a new revision. */
  countCash(cashUpId: string, counted: number): Promise<CashUpReport>;
  /** Newest first. */
  auditTrail(limit: number, skip?: number): Promise<Page<AuditEntry>>;
  /** Prints any of these reports as it was shown. Resolves at its last byte. */
  print(report: {sheet: ReportSheet}): Promise<void>;
}

export const createReports = (
  {ledger, catalog, localization, ports}: ServiceBase,
  printing: Pick<Printing, 'printReport'>,
): Reports => {
  const wording = wordingOf(localization);
  return {
    liveTrip() {
      const summary = summarizeOpenTrip(ledger);
      return summary && tripReport(summary, wording);
    },
    async trip(tripId) {
      const {trip, stages, book} = await ledger.trip(tripId);
      return tripReport(summarizeTrip(trip, stages, book.figures), wording);
    },
    async period(kind, day) {
      const period = {kind, ...periodOf(kind, day)};
      const sales = await readPeriodSales(ledger, period);
      const {currency} = catalog.edition().settings;
      return createPeriodReports(sales, currency, wording);
    },
    async recentTrips(limit, skip) {
      const trips = await ledger.newest('trips', limit, skip);
      const items = await Promise.all(
        trips.map(async trip => {
          const book = await ledger.read(keys.book(trip.id));
          return book ? [{trip, totals: book.figures.totals}] : [];
        }),
      );
      return {items: items.flat(), total: ledger.head().registered.trips ?? 0};
    },
    async check() {
      const {open} = ledger.view();
      if (!open) {
        return null;
      }
      const {trip, book, tariff} = open;
      const [tickets, inspections] = await Promise.all([
        ledger.ticketsOf(book),
        ledger.records('inspections', book.inspectionIds),
      ]);
      const {stages} = tariff.route;
      const at = toInstant(ports.clock.nowMs());
      return checkReport(
        {trip, stages, figures: book.figures, tickets, inspections, at},
        wording,
      );
    },
    recordInspection: entry =>
      ledger.transact(tx => recordInspection(tx, entry)),
    cashUps: day => readCashUps(ledger, day, wording),
    countCash: (id, counted) => countCash(ledger, id, counted, wording),
    auditTrail: async (limit, skip) => ({
      items: await ledger.newest('audits', limit, skip),
      total: ledger.head().registered.audits ?? 0,
    }),
    print: ({sheet}) => printing.printReport(sheet),
  };
};
