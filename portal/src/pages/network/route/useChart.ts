import {FareMatrix} from '@farestub/core/model';
import type {UseFormReturnType} from '@mantine/form';
import isEqual from 'fast-deep-equal';
import {useMemo, useState} from 'react';
import type {Chart} from './chart';
import type {RouteValues} from './routeValues';

const UNDO_STEPS = 50;

export interface ChartEditor {
  chart: Chart;
  change: (chart: Chart) => void;
  /** Absent when there is nothing to undo. */
  undo: (() => void) | undefined;
}

/** The form holds the fares packed, because it copies and compares its values at every keystroke. */
export const useChart = (form: UseFormReturnType<RouteValues>): ChartEditor => {
  const packed = form.values.chart;
  const {stages} = packed;
  const fares = useMemo(
    () =>
      FareMatrix.unpack(stages.length, packed.fares) ??
      new FareMatrix(stages.length),
    [stages.length, packed.fares],
  );
  const [edits, setEdits] = useState([packed]);
  // A chart that came from elsewhere, such as Discard or another person's save, has no past.
  const history = isEqual(edits.at(-1), packed) ? edits : [packed];

  const goTo = (next: typeof edits): void => {
    setEdits(next);
    form.setFieldValue('chart', next.at(-1) ?? packed);
    form.clearFieldError('stages');
  };

  return {
    chart: {stages, fares},
    change: next =>
      goTo([
        ...history.slice(-UNDO_STEPS),
        {stages: next.stages, fares: next.fares.pack()},
      ]),
    undo: history.length > 1 ? () => goTo(history.slice(0, -1)) : undefined,
  };
};
