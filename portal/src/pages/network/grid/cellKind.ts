import type {FareMatrix} from '@farestub/core/model';
import type {Ride} from '@farestub/core/stages';

export type CellKind = 'diagonal' | 'own' | 'mirrored' | 'missing';

export const kindOf = (
  fares: FareMatrix,
  {fromOrder, toOrder}: Ride,
): CellKind => {
  if (fromOrder === toOrder) {
    return 'diagonal';
  }
  if (fares.fare(fromOrder, toOrder) === null) {
    return 'missing';
  }
  return fares.get(fromOrder, toOrder) === null ? 'mirrored' : 'own';
};
