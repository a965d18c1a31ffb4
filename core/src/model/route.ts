import {z} from 'zod';
import {Refusal, because} from '../refusal';
import {FareMatrix} from './fareMatrix';
import {
  codeField,
  fareField,
  idField,
  instantField,
  latField,
  lngField,
  nameField,
  radiusField,
} from './fields';
import {LIMITS} from './limits';

export const DEFAULT_RADIUS_M = 150;

const FARES_MALFORMED = 'The fares do not fit the stages';

export const routeGroupSchema = z.object({
  id: idField,
  name: nameField,
  kind: z.enum(['depot', 'location', 'destination', 'custom']),
});
export type RouteGroup = z.infer<typeof routeGroupSchema>;

/** A stage apart from its place in a route. */
export const stopSchema = z
  .object({
    name: nameField,
    lat: latField.nullable(),
    lng: lngField.nullable(),
    radiusM: radiusField,
  })
  .refine(
    stop => (stop.lat === null) === (stop.lng === null),
    because('coordinatesHalf', 'Give both latitude and longitude, or neither', [
      'lng',
    ]),
  );
export type Stop = z.infer<typeof stopSchema>;

export const stopsField = z.array(stopSchema).min(2).max(LIMITS.stagesPerRoute);

export const routeDetailsSchema = z.object({
  id: idField,
  groupId: idField.nullable(),
  code: codeField,
  name: nameField,
  fareMode: z.enum(['matrix', 'perStage']),
  baseFare: fareField,
  perStageFare: fareField,
  updatedAt: instantField,
});
export type RouteDetails = z.infer<typeof routeDetailsSchema>;

/** A route as it is edited, stored and sent: stages in order, fares packed. */
export const packedRouteSchema = routeDetailsSchema
  .extend({stages: stopsField, fares: z.string()})
  .refine(
    ({stages, fares}) =>
      stages.length > LIMITS.stagesPerRoute ||
      FareMatrix.unpack(stages.length, fares) !== null,
    because('faresMalformed', FARES_MALFORMED, ['fares']),
  )
  .refine(
    route =>
      route.baseFare + route.perStageFare * (route.stages.length - 2) <=
      LIMITS.fare,
    because('fareTooLarge', 'The fare from end to end is too large', [
      'perStageFare',
    ]),
  );
export type PackedRoute = z.infer<typeof packedRouteSchema>;

/** What a list of routes shows. */
export const routeSummarySchema = routeDetailsSchema
  .pick({id: true, groupId: true, code: true, name: true})
  .extend({stageCount: z.int()});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export interface Stage extends Stop {
  id: string;
  routeId: string;
  order: number;
}

/** A route ready to sell on. */
export interface Route extends RouteDetails {
  stageIds: string[];
  stages: Stage[];
  fares: FareMatrix;
}

export const summarizeRoute = ({
  id,
  groupId,
  code,
  name,
  stages,
}: PackedRoute): RouteSummary => ({
  id,
  groupId,
  code,
  name,
  stageCount: stages.length,
});

export const hasFares = (route: PackedRoute): boolean =>
  route.fareMode === 'perStage' || route.fares !== '';

export const unpackRoute = (packed: PackedRoute): Route => {
  const fares = FareMatrix.unpack(packed.stages.length, packed.fares);
  if (!fares) {
    throw new Refusal('faresMalformed', FARES_MALFORMED);
  }
  const stages = packed.stages.map((stop, index) => ({
    ...stop,
    id: `${packed.id}:${index + 1}`,
    routeId: packed.id,
    order: index + 1,
  }));
  return {...packed, stageIds: stages.map(stage => stage.id), stages, fares};
};

/** One reading from the GPS. */
export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
}
