import type {ReactNode} from 'react';
import {routeLabel} from '@farestub/core/reports';
import type {ReportSheet, TripSummary} from '@farestub/core/reports';
import {useAppNavigation, useFormat} from '../../../hooks';
import {Figures, findSection} from './Figures';

interface Props {
  report: {trips: TripSummary[]; sheet: ReportSheet};
}

/** Lists `report.trips`. Each row navigates to that trip's report. */
export const TripRows = ({report: {trips, sheet}}: Props): ReactNode => {
  const {navigate} = useAppNavigation();
  const format = useFormat();
  const section = findSection(sheet, 'trips');
  const rows = trips.flatMap(({trip}, index) => {
    const row = section?.rows[index];
    const note = [format.time(trip.startedAt), row?.note]
      .filter(Boolean)
      .join(' · ');
    return row ? {...row, label: routeLabel(trip), note} : [];
  });
  return (
    <Figures
      section={section && {...section, rows}}
      onOpen={tripId => navigate('TripReport', {tripId})}
    />
  );
};
