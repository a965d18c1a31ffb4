import {PAYMENTS, TICKET_TYPES} from '../model';
import type {SalesReport, TripSummary} from './period';
import {fixedRows, routeLabel, sectionOf, serialSpan} from './sheet';
import type {SheetSection, Wording} from './sheet';
import {netOf} from './totals';
import type {Totals} from './totals';

type Sums = Pick<SalesReport, 'currency' | 'totals'>;

export const ticketCount = (count: number, {t, number}: Wording): string =>
  t('sheet.ticketCount', {count, shown: number(count)});

export const expenseSection = (
  {currency, totals}: Sums,
  {t, amount}: Wording,
): SheetSection[] =>
  sectionOf(
    'expenses',
    t('sheet.expenses'),
    totals.byExpenseType.map(expense => ({
      id: expense.name,
      label: expense.name,
      value: amount(expense.amount, currency),
    })),
  );

export const voidSection = (
  {currency, totals}: Sums,
  {t, amount}: Wording,
): SheetSection[] =>
  sectionOf(
    'voids',
    t('sheet.voidedTickets'),
    totals.voids.map((voided, index) => ({
      id: String(index),
      label: `#${voided.serial}`,
      value: amount(voided.amount, currency),
      note: voided.reason,
    })),
  );

/** What an owner asks about when the cash is wrong. */
export const exceptionSection = (
  {totals}: Sums,
  wording: Wording,
): SheetSection[] => {
  const {t, number} = wording;
  const row = fixedRows(wording);
  return sectionOf('exceptions', t('sheet.exceptions'), [
    row('voids', number(totals.voids.length)),
    row('mistakes', number(totals.mistakes)),
    row('duplicates', number(totals.duplicates)),
    row('unprinted', number(totals.unprinted)),
  ]);
};

export const tripSection = (
  title: string,
  trips: TripSummary[],
  amountOf: (totals: Totals) => number,
  {amount, time}: Wording,
): SheetSection[] =>
  sectionOf(
    'trips',
    title,
    trips.map(({trip, totals, serials}) => ({
      id: trip.id,
      label: `${time(trip.startedAt)} ${routeLabel(trip)}`,
      value: amount(amountOf(totals), trip.currency),
      note: serials ? serialSpan(serials.first, serials.last) : undefined,
    })),
  );

/** The body of a trip's, a day's, a week's and a month's report. */
export const salesSections = (
  report: SalesReport,
  wording: Wording,
): SheetSection[] => {
  const {totals, byStage} = report;
  const {t, number} = wording;
  const row = fixedRows(wording);
  const money = (amount: number): string =>
    wording.amount(amount, report.currency);
  return [
    sectionOf('summary', t('sheet.summary'), [
      row('tickets', number(totals.sales.tickets)),
      row('passengers', number(totals.passengers)),
      row('sales', money(totals.sales.amount)),
      row('expenses', money(totals.expenses)),
      row('net', money(netOf(totals)), {strong: true}),
    ]),
    sectionOf(
      'payments',
      t('sheet.byPayment'),
      PAYMENTS.filter(id => totals.byPayment[id].tickets > 0).map(id => ({
        id,
        label: t(`paymentMethods.${id}`),
        value: money(totals.byPayment[id].amount),
        note: ticketCount(totals.byPayment[id].tickets, wording),
      })),
    ),
    sectionOf(
      'types',
      t('sheet.byType'),
      TICKET_TYPES.filter(id => totals.byType[id].tickets > 0).map(id => ({
        id,
        label: t(`ticketTypes.${id}`),
        value: money(totals.byType[id].amount),
        note: t(id === 'luggage' ? 'sheet.itemCount' : 'sheet.riderCount', {
          count: totals.byType[id].qty,
          shown: number(totals.byType[id].qty),
        }),
      })),
    ),
    sectionOf(
      'stages',
      t('sheet.byStage'),
      byStage.map((stage, index) => ({
        id: String(index),
        label: stage.name,
        // Getters, because a month can have thousands of these rows and a screen shows few.
        get value() {
          return money(stage.amount);
        },
        get note() {
          return t('sheet.onAndOff', {
            on: number(stage.boarded),
            off: number(stage.alighted),
          });
        },
      })),
    ),
    expenseSection(report, wording),
    exceptionSection(report, wording),
    voidSection(report, wording),
  ].flat();
};
