import type {Currency} from '../model';
import {listDays} from '../time';
import type {Period, PeriodKind} from '../time';
import {salesReport, salesReports} from './period';
import type {SalesReport, TripSummary} from './period';
import {salesSections, ticketCount, tripSection} from './salesSections';
import {fixedRows, sectionOf} from './sheet';
import type {ReportSheet, Wording} from './sheet';
import {sumTotals} from './totals';
import type {Totals} from './totals';

export interface ReportPeriod extends Period {
  kind: PeriodKind;
}

/** A day's, a week's or a month's sales in one currency. */
export interface PeriodReport extends SalesReport {
  period: ReportPeriod;
  /** Every day of the period, those with no trip included. */
  byDay: {day: string; totals: Totals}[];
  sheet: ReportSheet;
}

const periodSheet = (
  report: Omit<PeriodReport, 'sheet'>,
  wording: Wording,
): ReportSheet => {
  const {period, trips, byDay, currency} = report;
  const {t, day, number, amount} = wording;
  const row = fixedRows(wording);
  const isOneDay = period.kind === 'day';
  const facts = sectionOf('facts', null, [
    row(isOneDay ? 'date' : 'firstDay', day(period.from)),
    !isOneDay && row('lastDay', day(period.to)),
    row('trips', number(trips.length)),
  ]);
  const parts = isOneDay
    ? tripSection(t('sheet.byTrip'), trips, ({sales}) => sales.amount, wording)
    : sectionOf(
        'days',
        t('sheet.byDay'),
        byDay
          .filter(({totals}) => totals.sales.tickets > 0)
          .map(({day: id, totals: {sales}}) => ({
            id,
            label: day(id),
            value: amount(sales.amount, currency),
            note: ticketCount(sales.tickets, wording),
          })),
      );
  return {
    title: t(`sheet.titles.${period.kind}`),
    sections: [...facts, ...salesSections(report, wording), ...parts],
  };
};

/** One report for each currency. With no trips, an empty one in `homeCurrency`. */
export const periodReports = (
  period: ReportPeriod,
  trips: TripSummary[],
  homeCurrency: Currency,
  wording: Wording,
): PeriodReport[] => {
  const reports =
    trips.length > 0 ? salesReports(trips) : [salesReport(homeCurrency, [])];
  return reports.map(sales => {
    const byDay = listDays(period).map(day => ({
      day,
      totals: sumTotals(
        sales.trips
          .filter(({trip}) => trip.day === day)
          .map(({totals}) => totals),
      ),
    }));
    const report = {...sales, period, byDay};
    return {...report, sheet: periodSheet(report, wording)};
  });
};
