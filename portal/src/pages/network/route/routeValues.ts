import {fareField, packedRouteSchema} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import {z} from 'zod';

/** A route as stored, or with no version yet. */
export interface RouteRecord {
  route: PackedRoute;
  version: number | null;
}

export type RouteValues = Pick<PackedRoute, 'code' | 'name' | 'fareMode'> & {
  groupId: string;
  baseFare: number | null;
  perStageFare: number | null;
  chart: Pick<PackedRoute, 'stages' | 'fares'>;
};

export const FIELD_NAMES: Record<keyof RouteValues, string> = {
  code: 'code',
  name: 'name',
  groupId: 'group',
  fareMode: 'fare mode',
  baseFare: 'base fare',
  perStageFare: 'fare for each further stage',
  chart: 'stages or fare grid',
};

export const blankRoute = (id: string): PackedRoute => ({
  id,
  groupId: null,
  code: '',
  name: '',
  fareMode: 'perStage',
  baseFare: 0,
  perStageFare: 0,
  updatedAt: new Date().toISOString(),
  stages: [],
  fares: '',
});

export const valuesOf = ({route}: RouteRecord): RouteValues => {
  const {code, name, groupId, fareMode, baseFare, perStageFare, stages, fares} =
    route;
  // A formula that nobody has entered starts empty, so that no route is free by oversight.
  const isEntered =
    baseFare + perStageFare > 0 ||
    (fareMode === 'perStage' && stages.length > 0);
  return {
    code,
    name,
    groupId: groupId ?? '',
    fareMode,
    baseFare: isEntered ? baseFare : null,
    perStageFare: isEntered ? perStageFare : null,
    chart: {stages, fares},
  };
};

// With a grid the formula's fields are hidden, so they can't be what is wrong.
const hiddenFare = fareField.catch(0);

export const schemaFor = ({
  id,
  updatedAt,
}: PackedRoute): z.ZodType<PackedRoute> =>
  z.preprocess(
    ({chart, groupId, ...details}: RouteValues) => ({
      ...details,
      ...chart,
      ...(details.fareMode === 'matrix' && {
        baseFare: hiddenFare.parse(details.baseFare),
        perStageFare: hiddenFare.parse(details.perStageFare),
      }),
      id,
      updatedAt,
      groupId: groupId || null,
    }),
    packedRouteSchema,
  );
