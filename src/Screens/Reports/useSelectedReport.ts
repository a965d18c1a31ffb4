import type {PeriodReport, TripReport} from '@farestub/core/reports';
import {PERIOD_KINDS} from '@farestub/core/time';
import type {PeriodKind} from '@farestub/core/time';
import {useServices} from '../../hooks';
import type {Loader} from '../../hooks';
import {useReport} from './parts/useReport';
import type {ReportChoice} from './useReportChoice';

interface SelectedReport {
  /** On the trip tab. `null` when no trip is open. */
  live?: TripReport | null;
  /** On the other tabs, one for each currency. */
  periods?: PeriodReport[];
}

/** The periods that contain `today` are preloaded, so that selecting their tabs does not wait for storage. */
export const useSelectedReport = ({
  view,
  day,
  today,
}: Pick<ReportChoice, 'view' | 'day' | 'today'>): Loader<SelectedReport> => {
  const {reports} = useServices();
  const loadPeriod = async (
    kind: PeriodKind,
    dayInPeriod: string,
  ): Promise<SelectedReport> => ({
    periods: await reports.period(kind, dayInPeriod),
  });
  const {data: currentPeriods} = useReport(
    () => Promise.all(PERIOD_KINDS.map(kind => loadPeriod(kind, today))),
    [today],
  );
  const isSelected = ({period}: PeriodReport): boolean =>
    period.kind === view && period.from <= day && day <= period.to;
  return useReport(
    async () =>
      view === 'trip' ? {live: reports.liveTrip()} : loadPeriod(view, day),
    [view, day],
    currentPeriods?.find(({periods}) => periods?.some(isSelected)),
  );
};
