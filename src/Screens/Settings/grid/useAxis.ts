import {useEffect, useRef, useState} from 'react';
import type {RefObject} from 'react';
import type {ScrollView} from 'react-native';

export interface Axis {
  scroller: RefObject<ScrollView | null>;
  /** The stages in view, and a few on each side. */
  orders: number[];
  scrolled(offset: number): void;
}

interface Options {
  along: 'x' | 'y';
  count: number;
  cellSize: number;
  viewSize: number;
  /** Kept in view. A new object brings it back after a scroll. */
  target: {order: number};
}

const SPARE = 3;

/** One direction of the grid: which of its stages to draw, and scrolling to one. */
export const useAxis = ({
  along,
  count,
  cellSize,
  viewSize,
  target,
}: Options): Axis => {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [passed, setPassed] = useState(0);

  useEffect(() => {
    const start = (target.order - 1) * cellSize;
    const next = Math.min(
      start,
      Math.max(offset.current, start + cellSize - viewSize),
    );
    if (viewSize > 0 && next !== offset.current) {
      offset.current = next;
      setPassed(Math.floor(next / cellSize));
      scroller.current?.scrollTo({[along]: next, animated: false});
    }
  }, [along, cellSize, target, viewSize]);

  const first = Math.max(1, passed + 1 - SPARE);
  const last = Math.min(count, passed + Math.ceil(viewSize / cellSize) + SPARE);
  return {
    scroller,
    orders: Array.from({length: last - first + 1}, (_, index) => first + index),
    scrolled(to) {
      offset.current = to;
      setPassed(Math.floor(to / cellSize));
    },
  };
};
