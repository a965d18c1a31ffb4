import {createSelector} from '@reduxjs/toolkit';
import type {Tariff} from '@farestub/core/fares';
import type {Trip} from '@farestub/core/model';
import {inTravelOrder, stagesAhead} from '@farestub/core/stages';
import {selectTariff, selectTrip} from '../../redux/ledgerSlice';
import {createStopLabels} from './stopLabels';

export interface JourneyStop {
  order: number;
  name: string;
  /** The name, cut down for a small place. */
  label: string;
}

/** What a sale leaves alone: it changes only when the trip moves. */
export interface Journey {
  trip: Trip;
  tariff: Tariff;
  /** As the bus meets them. */
  stops: JourneyStop[];
  stopAt(order: number): JourneyStop;
  stopsAfter(order: number): JourneyStop[];
}

const selectStops = createSelector(selectTariff, (tariff): JourneyStop[] => {
  const stages = tariff?.route.stages ?? [];
  const labels = createStopLabels(stages.map(stage => stage.name));
  return stages.map(({order, name}, index) => ({
    order,
    name,
    label: labels[index] || name,
  }));
});

export const selectJourney = createSelector(
  selectTrip,
  selectTariff,
  selectStops,
  (trip, tariff, byOrder): Journey | null => {
    if (!trip || !tariff) {
      return null;
    }
    const stops = inTravelOrder(trip.direction, byOrder);
    return {
      trip,
      tariff,
      stops,
      stopAt: order => byOrder[order - 1] ?? {order, name: '', label: ''},
      stopsAfter: order =>
        stops.filter(
          stop => stagesAhead(trip.direction, order, stop.order) > 0,
        ),
    };
  },
);
