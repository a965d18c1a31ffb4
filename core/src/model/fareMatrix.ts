import {LIMITS} from './limits';

export interface FareCell {
  fromOrder: number;
  toOrder: number;
  amount: number;
}

const UNSET = -1;
const RUN = /^(\d{1,10})?(?:\*(\d{1,6}))?$/;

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
    let start = 0;
    for (const run of packed === '' ? [] : packed.split(',')) {
      const match = RUN.exec(run);
      if (!match) {
        return null;
      }
      const amount = Number(match[1] ?? UNSET);
      const end = start + Number(match[2] ?? 1);
      if (amount > LIMITS.fare || end <= start || end > matrix.amounts.length) {
        return null;
      }
      matrix.amounts.fill(amount, start, end);
      start = end;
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
