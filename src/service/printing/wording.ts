import type {Wording} from '@farestub/core/reports';
import type {Localization} from '../localization';

export const wordingOf = ({t, format}: Localization): Wording => ({
  t: (key, values) => t(key, {...values, defaultValue: key}),
  amount: format.money,
  number: format.number,
  day: format.day,
  time: format.time,
  dateTime: format.dateTime,
});
