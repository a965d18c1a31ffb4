import {parseDecimal} from '../money';

export type Axis = 'lat' | 'lng';

const MAGNITUDE = '[^A-Z\\u2212\\u2013-]+';

/** A non-negative number with one hemisphere letter before or after it. */
const WITH_HEMISPHERE: Record<Axis, RegExp> = {
  lat: new RegExp(`^(?:[NS]${MAGNITUDE}|${MAGNITUDE}[NS])$`, 'i'),
  lng: new RegExp(`^(?:[EW]${MAGNITUDE}|${MAGNITUDE}[EW])$`, 'i'),
};

/** Reads decimal degrees: `-14.5995`, `14,5995° S`. Throws a `Refusal`, and does not check the range. */
export const parseDegrees = (text: string, axis: Axis): number => {
  if (!WITH_HEMISPHERE[axis].test(text.trim())) {
    return parseDecimal(text);
  }
  const degrees = parseDecimal(text.replace(/[NSEW]/i, ''));
  return /[SW]/i.test(text) ? -degrees : degrees;
};

// Both numbers need a fraction, since `14,5995` is one number with a decimal comma.
const DEGREES = '[-+\\u2212]?\\d+[.,]\\d+°?';
const PAIR = new RegExp(
  `^\\(?(${DEGREES}(?: ?[NS])?)[,;\\s]+(${DEGREES}(?: ?[EW])?)\\)?$`,
  'i',
);

/** Splits a position copied from a map, such as `14.5995, 120.9842`. Returns `null` for any other text. */
export const splitCoordinatePair = (
  text: string,
): Record<Axis, string> | null => {
  const [, lat, lng] = PAIR.exec(text.trim()) ?? [];
  return lat && lng ? {lat, lng} : null;
};
