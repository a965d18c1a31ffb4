import type {CashUp} from '../model';
import {cashDifference, cashToHandIn} from './cash';
import {getTripSales, sumSales} from './period';
import type {SalesReport, TripSummary} from './period';
import {
  exceptionSection,
  expenseSection,
  tripSection,
  voidSection,
} from './salesSections';
import {fixedRows, sectionOf, serialSpan} from './sheet';
import type {ReportSheet, SheetSection, Wording} from './sheet';

/** One conductor's trips on one day, in one currency. */
export type Shift = [TripSummary, ...TripSummary[]];

/** What the records say that a conductor answers for. */
export type CashFigures = Omit<CashUp, 'id' | 'rev' | 'counted' | 'at'>;

export interface CashUpReport extends SalesReport {
  /** The id that the count has, or will have. */
  id: string;
  trips: Shift;
  figures: CashFigures;
  toHandIn: number;
  /** The latest count, with the figures as they stood then. */
  count: CashUp | null;
  /** Cash sales or expenses have changed since the count. */
  outdated: boolean;
  tripOpen: boolean;
  sheet: ReportSheet;
}

const cashFigures = (shift: Shift, {totals}: SalesReport): CashFigures => {
  const {day, staffId, staffName, currency} = shift[0].trip;
  const serials = shift.flatMap(summary => summary.serials ?? []);
  return {
    day,
    staffId,
    staffName,
    currency,
    cashSales: totals.byPayment.cash.amount,
    expenses: totals.expenses,
    firstSerial: serials[0]?.first ?? null,
    lastSerial: serials[serials.length - 1]?.last ?? null,
    voids: totals.voids.length,
    duplicates: totals.duplicates,
    unprinted: totals.unprinted,
  };
};

/** Merges consecutive serial ranges. Another conductor's trip leaves a gap: "#1-10, #21-30". */
const formatSerialRanges = (shift: Shift): string => {
  const ranges: {first: number; last: number}[] = [];
  for (const {first, last} of shift.flatMap(({serials}) => serials ?? [])) {
    const previous = ranges[ranges.length - 1];
    if (previous?.last === first - 1) {
      previous.last = last;
    } else {
      ranges.push({first, last});
    }
  }
  return ranges.map(({first, last}) => serialSpan(first, last)).join(', ');
};

const countSection = (
  {count, outdated}: Pick<CashUpReport, 'count' | 'outdated'>,
  wording: Wording,
): SheetSection[] => {
  const {t, amount, dateTime, number} = wording;
  const row = fixedRows(wording);
  if (!count) {
    return sectionOf('count', t('sheet.count'), [
      row('counted', t('sheet.notCounted')),
    ]);
  }
  const difference = cashDifference(count);
  const verdict = ['short', 'balanced', 'over'][Math.sign(difference) + 1];
  return sectionOf('count', t('sheet.count'), [
    row('time', dateTime(count.at)),
    count.rev > 1 && row('timesCounted', number(count.rev)),
    outdated &&
      row('dueThen', amount(cashToHandIn(count), count.currency), {
        note: t('sheet.countAgain'),
      }),
    row('counted', amount(count.counted, count.currency)),
    {
      id: 'difference',
      label: t(`sheet.verdicts.${verdict}`),
      value: amount(Math.abs(difference), count.currency),
      strong: true,
    },
  ]);
};

const waybill = (
  report: Omit<CashUpReport, 'sheet'>,
  wording: Wording,
): ReportSheet => {
  const {figures, totals, trips, currency} = report;
  const serialRanges = formatSerialRanges(trips);
  const {t, number, day} = wording;
  const row = fixedRows(wording);
  const money = (amount: number): string => wording.amount(amount, currency);
  const vehicles = [...new Set(trips.map(({trip}) => trip.vehicleNo))]
    .filter(Boolean)
    .join(', ');
  const {ewallet} = totals.byPayment;
  const sections = [
    sectionOf('facts', null, [
      row('staff', figures.staffName),
      row('date', day(figures.day)),
      vehicles !== '' && row('vehicle', vehicles),
      row('trips', number(trips.length), {
        note: report.tripOpen ? t('sheet.oneStillOpen') : undefined,
      }),
      row('tickets', number(totals.sales.tickets)),
      serialRanges !== '' && row('serials', serialRanges),
      ewallet.tickets > 0 && row('walletSales', money(ewallet.amount)),
    ]),
    sectionOf('summary', t('paymentMethods.cash'), [
      row('cashSales', money(figures.cashSales)),
      row('expenses', money(figures.expenses)),
      row('toHandIn', money(report.toHandIn), {strong: true}),
    ]),
    countSection(report, wording),
    tripSection(
      t('sheet.cashByTrip'),
      trips,
      ({byPayment}) => byPayment.cash.amount,
      wording,
    ),
    expenseSection(report, wording),
    exceptionSection(report, wording),
    voidSection(report, wording),
  ];
  return {
    title: t('sheet.titles.cashUp'),
    sections: sections.flat(),
    signatures: [t('sheet.handedInBy'), t('sheet.receivedBy')],
  };
};

/** A count takes the id of one of the trips that it covers, which is how it is found again. */
export const cashUpReport = (
  shift: Shift,
  countsOfDay: CashUp[],
  wording: Wording,
): CashUpReport => {
  const sales = sumSales(shift[0].trip.currency, shift.map(getTripSales));
  const figures = cashFigures(shift, sales);
  const count =
    countsOfDay.find(({id}) => shift.some(({trip}) => trip.id === id)) ?? null;
  const report = {
    ...sales,
    id: count?.id ?? shift[0].trip.id,
    trips: shift,
    figures,
    toHandIn: cashToHandIn(figures),
    count,
    outdated:
      count !== null &&
      (count.cashSales !== figures.cashSales ||
        count.expenses !== figures.expenses),
    tripOpen: shift.some(({trip}) => trip.status === 'open'),
  };
  return {...report, sheet: waybill(report, wording)};
};
