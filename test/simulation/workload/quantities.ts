import type {Random} from '../random';

/** Most sales are for one adult. A few reach the limit of 50. */
export const pickQuantities = (random: Random): Record<string, number> => {
  if (random.nextBoolean(0.85)) {
    return {adult: random.nextBoolean(0.8) ? 1 : random.nextInt(2, 4)};
  }
  return {
    adult: random.nextInt(1, random.nextBoolean(0.05) ? 50 : 2),
    child: random.nextInt(0, 2),
    concession: random.nextInt(0, 1),
    luggage: random.nextInt(0, 1),
  };
};
