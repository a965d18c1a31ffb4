import type {Ride} from '@farestub/core/stages';

interface Keystroke {
  key: string;
  shiftKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
}

const PAGE_ROWS = 10;

/** Where a key takes the cursor, as in a spreadsheet. `null` when the key does not move it. */
export const cellAfterKey = (
  {fromOrder, toOrder}: Ride,
  {key, shiftKey, ctrlKey, metaKey}: Keystroke,
  stageCount: number,
): Ride | null => {
  const toEdge = ctrlKey || metaKey ? stageCount : 0;
  const step = toEdge || 1;
  const moves: Record<string, [rows: number, columns: number]> = {
    ArrowUp: [-step, 0],
    ArrowDown: [step, 0],
    ArrowLeft: [0, -step],
    ArrowRight: [0, step],
    Enter: [shiftKey ? -1 : 1, 0],
    PageUp: [-PAGE_ROWS, 0],
    PageDown: [PAGE_ROWS, 0],
    Home: [-toEdge, -stageCount],
    End: [toEdge, stageCount],
  };
  const move = moves[key];
  const within = (order: number): number =>
    Math.min(stageCount, Math.max(1, order));
  return move
    ? {
        fromOrder: within(fromOrder + move[0]),
        toOrder: within(toOrder + move[1]),
      }
    : null;
};
