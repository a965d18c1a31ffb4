import type {Stop} from '../model';
import {parseDecimal} from '../money';
import {isRefusal} from '../refusal';
import {withoutFloatMarks} from './amounts';
import {shorten} from './cells';
import type {Report} from './report';

type Coordinates = Pick<Stop, 'lat' | 'lng'>;

const NOWHERE: Coordinates = {lat: null, lng: null};
const LONGEST = 40;

/** `compass` is the letters for the positive and the negative side. */
const degreesOf = (
  cell: string,
  compass: string,
  most: number,
): number | null => {
  const text = shorten(cell, LONGEST).toUpperCase();
  const side = [...compass].find(
    letter => text.startsWith(letter) || text.endsWith(letter),
  );
  const number = side ? text.replace(side, '').trim() : text;
  try {
    const degrees = parseDecimal(
      number.includes('E') ? withoutFloatMarks(number) : number,
    );
    if (Math.abs(degrees) > most || (side && degrees < 0)) {
      return null;
    }
    return side === compass[1] ? -degrees : degrees;
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    return null;
  }
};

/** Coordinates that cannot be read are passed to `complain`, and count as none. */
export const readCoordinates = (
  cells: {name: string; lat: string; lng: string},
  row: number,
  complain: Report['error'],
): Coordinates => {
  if (cells.lat === '' || cells.lng === '') {
    if (cells.lat !== cells.lng) {
      complain('coordinatesHalf', {name: cells.name}, row);
    }
    return NOWHERE;
  }
  const lat = degreesOf(cells.lat, 'NS', 90);
  const lng = degreesOf(cells.lng, 'EW', 180);
  if (lat === null) {
    complain('latitudeInvalid', {value: shorten(cells.lat, LONGEST)}, row);
  }
  if (lng === null) {
    complain('longitudeInvalid', {value: shorten(cells.lng, LONGEST)}, row);
  }
  // 0, 0 is open sea: exports write it for "unknown".
  return lat === null || lng === null || (lat === 0 && lng === 0)
    ? NOWHERE
    : {lat, lng};
};
