import {dayField} from '@farestub/core/model';
import {shiftDay} from '@farestub/core/time';
import type {Period} from '@farestub/core/time';
import {useFormat} from './useFormat';
import {useUrlParams} from './useUrlParams';

export const lastDays = (count: number, today: string): Period => ({
  from: shiftDay(today, 1 - count),
  to: today,
});

/** The period in the address, or else the last 30 days. */
export const usePeriod = (): Period => {
  const [params] = useUrlParams();
  const {today} = useFormat();
  const from = dayField.safeParse(params.from).data;
  const to = dayField.safeParse(params.to).data;
  return from && to && from <= to ? {from, to} : lastDays(30, today());
};
