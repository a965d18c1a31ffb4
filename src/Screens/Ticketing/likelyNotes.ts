import type {Currency} from '@farestub/core/model';
import {wholeUnit} from '@farestub/core/money';

const OFFERED = 4;

/** The round sums that a passenger is likely to hand over for `total`, smallest first. */
export const likelyNotes = (total: number, currency: Currency): number[] => {
  const sums = new Set<number>();
  for (let unit = wholeUnit(currency); sums.size < OFFERED; unit *= 10) {
    for (const note of [unit, unit * 2, unit * 5]) {
      const sum = Math.max(1, Math.ceil(total / note)) * note;
      if (sum > total && sum <= note * 5) {
        sums.add(sum);
      }
    }
  }
  return [...sums].sort((a, b) => a - b).slice(0, OFFERED);
};
