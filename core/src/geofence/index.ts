import {getDistance} from 'geolib';
import type {Direction, Fix, Stop} from '../model';
import {inTravelOrder, stagesAhead} from '../stages';

/** A road between two stops is seldom longer than this many straight lines. */
const DETOUR = 1.5;

interface Circle {
  order: number;
  lat: number;
  lng: number;
  radiusM: number;
}

export interface Sighting {
  order: number;
  /** `reached` moves the trip. `possible` is for the conductor to confirm. */
  certainty: 'reached' | 'possible';
}

/** Takes every fix. Returns a stage ahead once two fixes in a row lie in it. */
export type Geofence = (fix: Fix, currentOrder: number) => Sighting | null;

/**
 * Routes double back, circles overlap and GPS drops out, while the stage lock
 * can't be undone without the PIN. So a fix counts only for the two ends of the
 * earliest leg that the bus could be on.
 */
export const createGeofence = (
  stages: readonly Stop[],
  direction: Direction,
): Geofence => {
  const circles = inTravelOrder(
    direction,
    stages.flatMap(({lat, lng, radiusM}, index): Circle[] =>
      lat === null || lng === null
        ? []
        : [{order: index + 1, lat, lng, radiusM}],
    ),
  );
  const widestM = Math.max(...circles.map(circle => circle.radiusM));
  let previous: Sighting | null = null;

  return (fix, currentOrder) => {
    const isAhead = ({order}: Circle): boolean =>
      stagesAhead(direction, currentOrder, order) > 0;
    const firstAhead = circles.findIndex(isAhead);
    if (firstAhead < 0) {
      return null;
    }
    const remaining = circles
      .slice(Math.max(0, firstAhead - 1))
      .map(circle => ({...circle, distanceM: getDistance(fix, circle, 0.1)}));
    const leg = remaining.findIndex((start, index) => {
      const end = remaining[index + 1] ?? start;
      return (
        start.distanceM + end.distanceM <=
        DETOUR * getDistance(start, end) + start.radiusM + end.radiusM
      );
    });
    const holding = remaining.filter(
      circle => circle.distanceM <= circle.radiusM,
    );
    const [nearerEnd] = holding
      .filter(
        circle => circle === remaining[leg] || circle === remaining[leg + 1],
      )
      .sort((a, b) => a.distanceM - b.distanceM);
    const circle = nearerEnd ?? holding[0];
    if (fix.accuracyM > (circle?.radiusM ?? widestM)) {
      return null;
    }
    const sighting: Sighting | null =
      circle && isAhead(circle)
        ? {order: circle.order, certainty: nearerEnd ? 'reached' : 'possible'}
        : null;
    const confirmed =
      sighting?.order === previous?.order &&
      sighting?.certainty === previous?.certainty;
    previous = sighting;
    return confirmed ? sighting : null;
  };
};
