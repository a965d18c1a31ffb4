import type {KeyboardEvent, ReactNode} from 'react';
import {useLayoutEffect, useState} from 'react';
import {failureOf} from '../../../api';
import classes from './FareGrid.module.css';
import {cellAfterKey} from './cursor';
import type {Cursor} from './useCursor';

export interface GridEdits {
  /** Throws a refusal when the cells can't be taken. */
  paste: (text: string) => void;
  undo: (() => void) | undefined;
}

interface Props {
  cursor: Cursor;
  stageCount: number;
  label: string;
  /** The cell's fare, as text. */
  shown: string;
  edits: GridEdits | undefined;
}

const CARET_KEYS = ['ArrowLeft', 'ArrowRight', 'Home', 'End'];

/** Typing replaces the fare. F2 or a second click puts a caret in it. */
export const CellField = ({
  cursor,
  stageCount,
  label,
  shown,
  edits,
}: Props): ReactNode => {
  const {cell, field, typed, problem, type, settle, moveTo} = cursor;
  const [hasCaret, setCaret] = useState(false);
  const isEditable = edits !== undefined && cell.fromOrder !== cell.toOrder;

  useLayoutEffect(() => {
    if (typed === null && document.activeElement === field.current) {
      field.current?.select();
    }
  }, [field, shown, typed]);

  const onKeyDown = (event: KeyboardEvent<HTMLInputElement>): void => {
    const {key, ctrlKey, metaKey, currentTarget, nativeEvent} = event;
    if (nativeEvent.isComposing || (hasCaret && CARET_KEYS.includes(key))) {
      return;
    }
    const next = cellAfterKey(cell, event, stageCount);
    if (next) {
      moveTo(next);
    } else if (key === 'F2') {
      setCaret(isEditable);
      currentTarget.selectionStart = currentTarget.value.length;
    } else if (key === 'Escape') {
      setCaret(false);
      type(null);
    } else if (key === 'z' && (ctrlKey || metaKey) && typed === null) {
      edits?.undo?.();
    } else {
      return;
    }
    event.preventDefault();
  };

  return (
    <input
      ref={field}
      className={classes.field}
      aria-label={label}
      aria-invalid={typed !== null && problem !== undefined}
      inputMode="decimal"
      autoComplete="off"
      readOnly={!edits}
      value={typed ?? shown}
      onChange={event => isEditable && type(event.currentTarget.value)}
      onKeyDown={onKeyDown}
      onFocus={event => event.currentTarget.select()}
      onBlur={settle}
      onMouseDown={event => {
        if (document.activeElement === event.currentTarget) {
          setCaret(isEditable);
          event.stopPropagation();
        }
      }}
      onPaste={event => {
        event.preventDefault();
        try {
          edits?.paste(event.clipboardData.getData('text'));
          type(null);
        } catch (thrown) {
          cursor.setProblem(`Nothing was pasted. ${failureOf(thrown).message}`);
        }
      }}
    />
  );
};
