import {getTripSales} from './period';
import type {TripSummary} from './period';
import {salesSections} from './salesSections';
import {fixedRows, sectionOf, serialSpan, tripFacts} from './sheet';
import type {ReportSheet, Wording} from './sheet';

export interface TripReport extends TripSummary {
  sheet: ReportSheet;
}

export const tripReport = (
  summary: TripSummary,
  wording: Wording,
): TripReport => {
  const {trip, serials} = summary;
  const {t, dateTime} = wording;
  const row = fixedRows(wording);
  const facts = sectionOf('facts', null, [
    ...tripFacts(trip, wording),
    row('started', dateTime(trip.startedAt)),
    row('ended', trip.endedAt ? dateTime(trip.endedAt) : t('sheet.stillOpen')),
    serials && row('serials', serialSpan(serials.first, serials.last)),
  ]);
  const sales = salesSections(getTripSales(summary), wording);
  return {
    ...summary,
    sheet: {title: t('sheet.titles.trip'), sections: [...facts, ...sales]},
  };
};
