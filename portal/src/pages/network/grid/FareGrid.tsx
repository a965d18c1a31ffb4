import type {FareMatrix, Stop} from '@farestub/core/model';
import {plainAmount} from '@farestub/core/money';
import {stageName} from '@farestub/core/stages';
import {defaultRangeExtractor, useVirtualizer} from '@tanstack/react-virtual';
import type {VirtualItem} from '@tanstack/react-virtual';
import {useCallback, useState} from 'react';
import type {CSSProperties, ReactNode} from 'react';
import {useFormat} from '../../../hooks';
import {CellField} from './CellField';
import type {GridEdits} from './CellField';
import classes from './FareGrid.module.css';
import {kindOf} from './cellKind';
import type {Cursor} from './useCursor';

/** In pixels. */
const SIZES = {row: 36, column: 92, top: 60, side: 200};

const SIZE_VARIABLES: CSSProperties = Object.fromEntries(
  Object.entries(SIZES).map(([name, size]) => [`--${name}`, `${size}px`]),
);

/** The rows or columns in view, and the cursor's, so that scrolling never takes the focus away. */
const useAxis = (
  scroller: HTMLElement | null,
  horizontal: boolean,
  count: number,
  cursorOrder: number,
): VirtualItem[] =>
  useVirtualizer({
    horizontal,
    count,
    getScrollElement: () => scroller,
    estimateSize: () => (horizontal ? SIZES.column : SIZES.row),
    paddingStart: horizontal ? SIZES.side : SIZES.top,
    overscan: 3,
    rangeExtractor: useCallback<typeof defaultRangeExtractor>(
      range =>
        [...new Set([...defaultRangeExtractor(range), cursorOrder - 1])].sort(
          (a, b) => a - b,
        ),
      [cursorOrder],
    ),
  }).getVirtualItems();

interface Props {
  stages: readonly Stop[];
  fares: FareMatrix;
  cursor: Cursor;
  /** Without them the grid is only read. */
  edits?: GridEdits;
}

/** A ride starts at the row's stage and ends at the column's. */
export const FareGrid = ({stages, fares, cursor, edits}: Props): ReactNode => {
  const {currency, marks} = useFormat();
  const [scroller, setScroller] = useState<HTMLElement | null>(null);
  const count = stages.length;
  const at = cursor.cell;
  const rows = useAxis(scroller, false, count, at.fromOrder);
  const columns = useAxis(scroller, true, count, at.toOrder);

  const heading = (index: number): ReactNode => (
    <>
      <span className={classes.order}>{index + 1}</span>{' '}
      <span className={classes.name} title={stages[index]?.name}>
        {stages[index]?.name}
      </span>
    </>
  );

  const cellOf = (row: VirtualItem, column: VirtualItem): ReactNode => {
    const [fromOrder, toOrder] = [row.index + 1, column.index + 1];
    const kind = kindOf(fares, {fromOrder, toOrder});
    const fare = kind === 'diagonal' ? null : fares.fare(fromOrder, toOrder);
    const shown =
      fare === null ? '' : plainAmount(fare, currency, marks.decimal);
    return (
      <div
        key={toOrder}
        role="gridcell"
        aria-colindex={toOrder + 1}
        className={classes.cell}
        data-kind={kind}
        style={{left: column.start}}
        onMouseDown={event => {
          event.preventDefault();
          cursor.moveTo({fromOrder, toOrder});
        }}>
        {fromOrder === at.fromOrder && toOrder === at.toOrder ? (
          <CellField
            cursor={cursor}
            stageCount={count}
            label={`Fare from ${stageName(stages, fromOrder)} to ${stageName(stages, toOrder)}`}
            shown={shown}
            edits={edits}
          />
        ) : (
          shown || (kind === 'missing' && '–')
        )}
      </div>
    );
  };

  return (
    <div ref={setScroller} className={classes.scroller} style={SIZE_VARIABLES}>
      <div
        role="grid"
        aria-label="Fares"
        aria-readonly={!edits}
        aria-rowcount={count + 1}
        aria-colcount={count + 1}
        className={classes.grid}
        style={{
          width: SIZES.side + count * SIZES.column,
          height: SIZES.top + count * SIZES.row,
        }}>
        <div role="row" aria-rowindex={1} className={classes.head}>
          <div role="columnheader" aria-colindex={1} className={classes.corner}>
            <span>From ↓</span> <span>To →</span>
          </div>
          {columns.map(({index, start}) => (
            <div
              key={index}
              role="columnheader"
              aria-colindex={index + 2}
              className={classes.to}
              data-current={index + 1 === at.toOrder || undefined}
              style={{left: start}}>
              {heading(index)}
            </div>
          ))}
        </div>
        {rows.map(row => (
          <div
            key={row.index}
            role="row"
            aria-rowindex={row.index + 2}
            className={classes.row}
            style={{top: row.start}}>
            <div
              role="rowheader"
              aria-colindex={1}
              className={classes.from}
              data-current={row.index + 1 === at.fromOrder || undefined}>
              {heading(row.index)}
            </div>
            {columns.map(column => cellOf(row, column))}
          </div>
        ))}
      </div>
    </div>
  );
};
