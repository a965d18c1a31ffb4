import type {Pass} from '../model';
import {Refusal} from '../refusal';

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
  if (use.today > pass.validTo) {
    throw new Refusal('passExpired', 'Pass expired', {day: pass.validTo});
  }
  if (use.today < pass.validFrom) {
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
