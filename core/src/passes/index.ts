import type {Pass} from '../model';
import {Refusal} from '../refusal';
import {shiftDay} from '../time';

/** A month from 8 January ends on 7 February, and one from the 31st on the 28th. */
export const lastDayOf = (first: string, months: number): string => {
  const next = shiftDay(first, months, 'month');
  return next.slice(-2) === first.slice(-2) ? shiftDay(next, -1) : next;
};

/** The initial values of the form for a new pass: monthly, on all routes, from `today`. */
export const createBlankPass = (id: string, today: string): Pass => ({
  id,
  number: '',
  kind: 'monthly',
  allRoutes: true,
  routeIds: [],
  validFrom: today,
  validTo: lastDayOf(today, 1),
  holderNote: '',
});

export type PassStanding = 'valid' | 'expired' | 'notYetValid';

/** Both of a pass's days are inclusive. */
export const standingOf = (pass: Pass, today: string): PassStanding => {
  if (today > pass.validTo) {
    return 'expired';
  }
  return today < pass.validFrom ? 'notYetValid' : 'valid';
};

export interface PassUse {
  routeId: string;
  /** The latest day that the phone has seen, so a clock set back revives nothing. */
  today: string;
  usedOnTrip: boolean;
}

/** Returns the pass if it covers this ride, or throws the reason that it doesn't. */
export const acceptPass = (pass: Pass | null, use: PassUse): Pass => {
  if (!pass) {
    throw new Refusal('passUnknown', 'Pass not found');
  }
  const standing = standingOf(pass, use.today);
  if (standing === 'expired') {
    throw new Refusal('passExpired', 'Pass expired', {day: pass.validTo});
  }
  if (standing === 'notYetValid') {
    throw new Refusal('passNotYetValid', 'Pass not valid yet', {
      day: pass.validFrom,
    });
  }
  if (!pass.allRoutes && !pass.routeIds.includes(use.routeId)) {
    throw new Refusal('passWrongRoute', 'Pass not valid for this route');
  }
  if (use.usedOnTrip) {
    throw new Refusal('passUsed', 'Pass already used on this trip');
  }
  return pass;
};
