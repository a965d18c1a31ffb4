import {z} from 'zod';
import {fareByStages} from '../fares';
import {fareField, routeDetailsSchema} from '../model';
import type {FareMatrix, Stop} from '../model';
import {
  fareByDistance,
  fillByDistance,
  fillByStages,
  metresAlong,
} from './fill';

export const stageFormulaSchema = routeDetailsSchema.pick({
  baseFare: true,
  perStageFare: true,
});

const scope = z.enum(['missing', 'all']);
export const SCOPES = scope.options;

/** A way to fill a grid, as a person enters it. */
export const fillSchema = z.discriminatedUnion('by', [
  stageFormulaSchema.extend({by: z.literal('stage'), scope}),
  z.object({
    by: z.literal('distance'),
    scope,
    baseFare: fareField,
    baseKm: z.number().min(0).max(1000),
    perKm: fareField,
    step: fareField.min(1),
  }),
]);
export type Fill = z.infer<typeof fillSchema>;

export const filled = (
  fares: FareMatrix,
  stops: Stop[],
  fill: Fill,
): FareMatrix =>
  fill.by === 'stage'
    ? fillByStages(fares, fill, fill.scope)
    : fillByDistance(fares, stops, fill, fill.scope);

export const endToEndFare = (stops: Stop[], fill: Fill): number =>
  fill.by === 'stage'
    ? fareByStages(fill, {fromOrder: 1, toOrder: stops.length})
    : fareByDistance(fill, metresAlong(stops).at(-1) ?? 0);
