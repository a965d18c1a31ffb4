import type {Currency} from '../model';
import {listDays} from '../time';
import type {Period, PeriodKind} from '../time';
import {groupByCurrency, sumSales} from './period';
import type {DaySales, SalesReport, TripSummary} from './period';
import {salesSections, ticketCount, tripSection} from './salesSections';
import {fixedRows, sectionOf} from './sheet';
import type {ReportSheet, Wording} from './sheet';
import {NO_TALLY, addTally} from './totals';
import type {Tally} from './totals';

export interface ReportPeriod extends Period {
  kind: PeriodKind;
}

/** A day's, a week's or a month's sales in one currency. */
export interface PeriodReport extends SalesReport {
  period: ReportPeriod;
  /** The trips that a day's report lists. Empty for a week or a month, which list days. */
  trips: TripSummary[];
  /** Every day of the period, those with no trip included. */
  byDay: {day: string; sales: Tally}[];
  sheet: ReportSheet;
}

const periodSheet = (
  report: Omit<PeriodReport, 'sheet'>,
  wording: Wording,
): ReportSheet => {
  const {period, trips, tripIds, byDay, currency} = report;
  const {t, day, number, amount} = wording;
  const row = fixedRows(wording);
  const isOneDay = period.kind === 'day';
  const facts = sectionOf('facts', null, [
    row(isOneDay ? 'date' : 'firstDay', day(period.from)),
    !isOneDay && row('lastDay', day(period.to)),
    row('trips', number(tripIds.length)),
  ]);
  const parts = isOneDay
    ? tripSection(t('sheet.byTrip'), trips, ({sales}) => sales.amount, wording)
    : sectionOf(
        'days',
        t('sheet.byDay'),
        byDay
          .filter(({sales}) => sales.tickets > 0)
          .map(({day: id, sales}) => ({
            id,
            // Getters, because formatting is slow and a screen shows few of these rows.
            get label() {
              return day(id);
            },
            get value() {
              return amount(sales.amount, currency);
            },
            get note() {
              return ticketCount(sales.tickets, wording);
            },
          })),
      );
  return {
    title: t(`sheet.titles.${period.kind}`),
    sections: [...facts, ...salesSections(report, wording), ...parts],
  };
};

export interface PeriodSales extends Pick<PeriodReport, 'period' | 'trips'> {
  /** A day may have several addends. */
  sales: DaySales[];
}

/** One report for each currency. With no sales, an empty one in `homeCurrency`. */
export const createPeriodReports = (
  {period, trips, sales}: PeriodSales,
  homeCurrency: Currency,
  wording: Wording,
): PeriodReport[] => {
  const groups =
    sales.length > 0
      ? groupByCurrency(sales)
      : [{currency: homeCurrency, addends: []}];
  return groups.map(({currency, addends}) => {
    const byDay = listDays(period).map(day => ({
      day,
      sales: addends
        .filter(addend => addend.day === day)
        .reduce((sum, {totals}) => addTally(sum, totals.sales), NO_TALLY),
    }));
    const report = {
      ...sumSales(currency, addends),
      period,
      trips: trips.filter(({trip}) => trip.currency.code === currency.code),
      byDay,
    };
    return {...report, sheet: periodSheet(report, wording)};
  });
};
