import {parseDegrees} from '../coordinates';
import type {Axis} from '../coordinates';
import type {Stop} from '../model';
import {isRefusal} from '../refusal';
import {withoutFloatMarks} from './amounts';
import {shorten} from './cells';
import type {Report} from './report';

type Coordinates = Pick<Stop, 'lat' | 'lng'>;

const NOWHERE: Coordinates = {lat: null, lng: null};
const LONGEST = 40;
const MAX_DEGREES: Record<Axis, number> = {lat: 90, lng: 180};

/** Returns `null` if `cell` is unreadable or out of range. */
const readDegrees = (cell: string, axis: Axis): number | null => {
  const text = shorten(cell, LONGEST);
  try {
    const degrees = parseDegrees(
      /e/i.test(text) ? withoutFloatMarks(text) : text,
      axis,
    );
    return Math.abs(degrees) > MAX_DEGREES[axis] ? null : degrees;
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
  const lat = readDegrees(cells.lat, 'lat');
  const lng = readDegrees(cells.lng, 'lng');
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
