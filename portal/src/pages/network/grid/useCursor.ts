import {copyFares} from '@farestub/core/fareGrid';
import {LIMITS} from '@farestub/core/model';
import type {FareMatrix} from '@farestub/core/model';
import {parseAmount} from '@farestub/core/money';
import type {Ride} from '@farestub/core/stages';
import {useRef, useState} from 'react';
import type {RefObject} from 'react';
import {flushSync} from 'react-dom';
import {failureOf} from '../../../api';
import {useFormat} from '../../../hooks';

export interface Cursor {
  cell: Ride;
  /** The one field of the grid, which stands in `cell`. */
  field: RefObject<HTMLInputElement | null>;
  /** What is in the field and not yet in the fares. */
  typed: string | null;
  type: (text: string | null) => void;
  problem: string | undefined;
  setProblem: (problem: string) => void;
  /** Writes what was typed into the cell. False when it can't be read. */
  settle: () => boolean;
  /** Settles, and goes there unless that fails. */
  moveTo: (cell: Ride) => void;
}

export const useCursor = (
  fares: FareMatrix,
  onChange?: (fares: FareMatrix) => void,
): Cursor => {
  const {currency, marks, money} = useFormat();
  const field = useRef<HTMLInputElement>(null);
  const [wanted, setWanted] = useState<Ride>({fromOrder: 1, toOrder: 2});
  const [typed, setTyped] = useState<string | null>(null);
  const [problem, setProblem] = useState<string>();
  const cell = {
    fromOrder: Math.min(wanted.fromOrder, fares.stageCount),
    toOrder: Math.min(wanted.toOrder, fares.stageCount),
  };

  const type = (text: string | null): void => {
    setTyped(text);
    setProblem(undefined);
    field.current?.setCustomValidity('');
  };

  const refuse = (reason: string): false => {
    setProblem(reason);
    // The browser then holds the form back, so that no save skips this cell.
    field.current?.setCustomValidity(reason);
    return false;
  };

  const settle = (): boolean => {
    if (typed !== null) {
      let amount: number | null;
      try {
        amount = /^[\s-]*$/.test(typed)
          ? null
          : parseAmount(typed, currency, marks);
      } catch (thrown) {
        return refuse(failureOf(thrown).message);
      }
      if (Number(amount) > LIMITS.fare) {
        return refuse(`A fare is at most ${money(LIMITS.fare)}`);
      }
      const next = copyFares(fares);
      next.set(cell.fromOrder, cell.toOrder, amount);
      onChange?.(next);
    }
    type(null);
    return true;
  };

  const moveTo = (next: Ride): void => {
    flushSync(() => settle() && setWanted(next));
    field.current?.focus({preventScroll: true});
    field.current?.select();
    field.current?.scrollIntoView({block: 'nearest', inline: 'nearest'});
  };

  return {cell, field, typed, type, problem, setProblem, settle, moveTo};
};
