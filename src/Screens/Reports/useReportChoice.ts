import {useState} from 'react';
import {PERIOD_KINDS} from '@farestub/core/time';
import type {PeriodKind} from '@farestub/core/time';
import {useAppSelector, useBackButton, useInView, useLatest} from '../../hooks';
import {useLocalTime} from '../Home/useLocalTime';

export const VIEWS = ['trip', ...PERIOD_KINDS] as const;
type View = 'trip' | PeriodKind;

interface Chosen {
  view?: View;
  day?: string | null;
  /** The week or month from which a day was opened. */
  from?: View;
}

export interface ReportChoice {
  view: View;
  day: string;
  today: string;
  setView(view: View): void;
  setDay(day: string | null): void;
  /** Android's Back then returns to the week or month. */
  openDay(day: string): void;
}

/** Which report shows. Until one is chosen, it is the open trip's, or else today's. */
export const useReportChoice = (): ReportChoice => {
  const {today} = useLocalTime();
  const inView = useInView();
  const onTrip = useAppSelector(state => state.ledger.open !== null);
  const [chosen, choose] = useState<Chosen>({});
  const {view = onTrip ? 'trip' : 'day', day, from} = chosen;
  useBackButton(() => choose({view: from, day}), inView && from !== undefined);
  return {
    view,
    day: day ?? today,
    today,
    setView: next => choose({view: next, day}),
    setDay: next => choose({view, from, day: next}),
    openDay: useLatest((next: string) =>
      choose({view: 'day', day: next, from: view}),
    ),
  };
};
