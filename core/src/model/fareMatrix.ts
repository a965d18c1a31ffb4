import {LIMITS} from './limits';

export interface FareCell {
  fromOrder: number;
  toOrder: number;
  amount: number;
}

const UNSET = -1;
const RUN = /^(\d{1,10})?(?:\*(\d{1,6}))?$/;

interface Run {
  amount: number;
  cellCount: number;
}

const parseRun = (text: string): Run | null => {
  const match = RUN.exec(text);
  if (!match) {
    return null;
  }
  const amount = Number(match[1] ?? UNSET);
  const cellCount = Number(match[2] ?? 1);
  return amount <= LIMITS.fare && cellCount > 0 ? {amount, cellCount} : null;
};

/**
 * The fare cells of one route, by stage order from 1.
 *
 * Packed, the square is read row by row as runs, joined by commas: `1300` is
 * one cell, `1300*3` is three, and `*4` is four that are not set. Unset cells at
 * the end are left off, so a route without fares packs to the empty string.
 */
export class FareMatrix {
  readonly stageCount: number;
  private readonly amounts: Int32Array;

  constructor(stageCount: number, cells: Iterable<FareCell> = []) {
    this.stageCount = stageCount;
    this.amounts = new Int32Array(stageCount * stageCount).fill(UNSET);
    for (const cell of cells) {
      this.set(cell.fromOrder, cell.toOrder, cell.amount);
    }
  }

  /** `null` when the text is malformed or does not fit `stageCount`. */
  static unpack(stageCount: number, packed: string): FareMatrix | null {
    const matrix = new FareMatrix(stageCount);
    // A matrix has thousands of runs but few distinct ones, so each is parsed once.
    const runsByText = new Map<string, Run | null>();
    const {amounts} = matrix;
    let index = 0;
    for (const text of packed === '' ? [] : packed.split(',')) {
      let run = runsByText.get(text);
      if (run === undefined) {
        run = parseRun(text);
        runsByText.set(text, run);
      }
      if (run === null || index + run.cellCount > amounts.length) {
        return null;
      }
      for (const end = index + run.cellCount; index < end; index++) {
        amounts[index] = run.amount;
      }
    }
    return matrix;
  }

  pack(): string {
    const {amounts} = this;
    const runs: string[] = [];
    for (let start = 0, end = 1; start < amounts.length; end++) {
      const amount = amounts[start];
      if (amounts[end] === amount) {
        continue;
      }
      const count = end - start;
      if (amount !== UNSET) {
        runs.push(count === 1 ? `${amount}` : `${amount}*${count}`);
      } else if (end < amounts.length) {
        runs.push(`*${count}`);
      }
      start = end;
    }
    return runs.join(',');
  }

  /** The cell as it was set, without its mirror. */
  get(fromOrder: number, toOrder: number): number | null {
    const amount = this.amounts[this.indexOf(fromOrder, toOrder)] ?? UNSET;
    return amount === UNSET ? null : amount;
  }

  /** The cell, or else its mirror. */
  fare(fromOrder: number, toOrder: number): number | null {
    return this.get(fromOrder, toOrder) ?? this.get(toOrder, fromOrder);
  }

  set(fromOrder: number, toOrder: number, amount: number | null): void {
    this.amounts[this.indexOf(fromOrder, toOrder)] = amount ?? UNSET;
  }

  /** Every cell that is set, row by row. */
  cells(): FareCell[] {
    const cells: FareCell[] = [];
    this.amounts.forEach((amount, index) => {
      if (amount !== UNSET) {
        cells.push({
          fromOrder: Math.floor(index / this.stageCount) + 1,
          toOrder: (index % this.stageCount) + 1,
          amount,
        });
      }
    });
    return cells;
  }

  private indexOf(fromOrder: number, toOrder: number): number {
    if (
      Math.min(fromOrder, toOrder) < 1 ||
      Math.max(fromOrder, toOrder) > this.stageCount
    ) {
      throw new RangeError(
        `No cell ${fromOrder}-${toOrder} among ${this.stageCount} stages`,
      );
    }
    return (fromOrder - 1) * this.stageCount + toOrder - 1;
  }
}
