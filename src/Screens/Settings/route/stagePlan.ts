import {carryFares} from '@farestub/core/fareGrid';
import type {FareMatrix, Stop} from '@farestub/core/model';

export interface PlannedStage {
  key: number;
  stop: Stop;
  /** Its order in the plan's matrix. `null` until a matrix is made with it. */
  fareOrder: number | null;
}

/**
 * A route's stages while they are edited. Each remembers its place in the
 * matrix, so that moving one among 300 doesn't copy 90,000 cells.
 */
export interface StagePlan {
  stages: PlannedStage[];
  matrix: FareMatrix;
}

export const planOf = (stops: Stop[], matrix: FareMatrix): StagePlan => ({
  stages: stops.map((stop, key) => ({key, stop, fareOrder: key + 1})),
  matrix,
});

export const stopsOf = ({stages}: StagePlan): Stop[] =>
  stages.map(({stop}) => stop);

/** A new matrix, in the stages' present order. */
export const faresOf = ({stages, matrix}: StagePlan): FareMatrix =>
  carryFares(
    matrix,
    stages.map(({fareOrder}) => fareOrder),
  );

export const newStage = (
  {stages}: StagePlan,
  name: string,
  radiusM: number,
): PlannedStage => ({
  key: Math.max(-1, ...stages.map(({key}) => key)) + 1,
  stop: {name, lat: null, lng: null, radiusM},
  fareOrder: null,
});

export const withoutStage = (
  plan: StagePlan,
  {key}: PlannedStage,
): StagePlan => ({
  ...plan,
  stages: plan.stages.filter(stage => stage.key !== key),
});

/** Adds, changes or moves a stage. */
export const withStageAt = (
  plan: StagePlan,
  stage: PlannedStage,
  order: number,
): StagePlan => {
  const {stages} = withoutStage(plan, stage);
  stages.splice(order - 1, 0, stage);
  return {...plan, stages};
};
