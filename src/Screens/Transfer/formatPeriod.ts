import type {Period} from '@farestub/core/time';
import type {Format} from '../../lib/format';

export const formatPeriod = ({day}: Format, {from, to}: Period): string => {
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return from === to
    ? day(to)
    : `${day(from, isSameYear ? 'dayMonth' : 'medium')} – ${day(to)}`;
};
