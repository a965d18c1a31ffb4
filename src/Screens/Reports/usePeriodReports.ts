import type {PeriodReport} from '@farestub/core/reports';
import {periodOf} from '@farestub/core/time';
import type {PeriodKind} from '@farestub/core/time';
import {useServices} from '../../hooks';
import type {Loader} from '../../hooks';
import {useReport} from './parts/useReport';

type PeriodLoader = Loader<PeriodReport[]>;

const usePeriodLoader = (kind: PeriodKind, day: string): PeriodLoader => {
  const {reports} = useServices();
  const {from} = periodOf(kind, day);
  return useReport(() => reports.period(kind, from), [from]);
};

/** Loads the day, week and month that contain `day`, so that a tab change does not wait for storage. */
export const usePeriodReports = (
  day: string,
): Record<PeriodKind, PeriodLoader> => ({
  day: usePeriodLoader('day', day),
  week: usePeriodLoader('week', day),
  month: usePeriodLoader('month', day),
});
