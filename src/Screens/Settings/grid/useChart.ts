import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {copyFares, countMissing, nextMissing} from '@farestub/core/fareGrid';
import {fareField} from '@farestub/core/model';
import type {Currency, FareMatrix} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import type {Ride} from '@farestub/core/stages';
import {useFormat, useHaptics} from '../../../hooks';
import {describeError} from '../../../i18n/messages';
import {isMissing} from './cursor';

/** A cell is changed in place, since copying 90,000 takes too long; the chart around it is new. */
export interface Chart {
  fares: FareMatrix;
  missing: number;
  edited: boolean;
}

export interface ChartEditor {
  chart: Chart;
  cell: Ride;
  typed: string;
  error: string | undefined;
  type(text: string): void;
  /** Writes what was typed into the cell. `null` when it can't be read. */
  settle(): Chart | null;
  /** Settles, and then goes where `next` says. */
  moveTo(next: () => Ride | null): void;
  clear(): void;
  replace(fares: FareMatrix): void;
}

const FIRST_CELL: Ride = {fromOrder: 1, toOrder: 2};

export const useChart = (
  initial: FareMatrix,
  currency: Currency,
  onEdit: () => void,
): ChartEditor => {
  const {t} = useTranslation();
  const {parseMoney} = useFormat();
  const haptics = useHaptics();
  const [chart, setChart] = useState<Chart>(() => ({
    fares: copyFares(initial),
    missing: countMissing(initial),
    edited: false,
  }));
  const [cell, setCell] = useState(() => nextMissing(initial) ?? FIRST_CELL);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const type = (text: string): void => {
    setTyped(text);
    setError(undefined);
  };

  const hold = (fares: FareMatrix, missing: number): Chart => {
    const next = {fares, missing, edited: true};
    setChart(next);
    type('');
    onEdit();
    return next;
  };

  const write = (amount: number | null): Chart => {
    const {fares, missing} = chart;
    const elsewhere = missing - Number(isMissing(fares, cell));
    fares.set(cell.fromOrder, cell.toOrder, amount);
    return hold(fares, elsewhere + Number(isMissing(fares, cell)));
  };

  const settle = (): Chart | null => {
    if (typed.trim() === '') {
      return chart;
    }
    try {
      const amount = parseMoney(typed, currency);
      if (!fareField.safeParse(amount).success) {
        throw new Refusal('amountTooLarge', `"${typed}" is too large`, {typed});
      }
      return write(amount);
    } catch (problem) {
      haptics.play('warning');
      setError(describeError(t, problem));
      return null;
    }
  };

  return {
    chart,
    cell,
    typed,
    error,
    type,
    settle,
    moveTo: next => settle() && setCell(next() ?? cell),
    clear: () => write(null),
    replace: fares => hold(fares, countMissing(fares)),
  };
};
