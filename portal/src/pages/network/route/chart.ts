import {
  withStageInserted,
  withStageMoved,
  withStageRemoved,
} from '@farestub/core/fareGrid';
import type {FareMatrix, Stop} from '@farestub/core/model';

/** A route's stages with their fares, which change together. */
export interface Chart {
  stages: Stop[];
  fares: FareMatrix;
}

export const insertStage = (
  {stages, fares}: Chart,
  order: number,
  stop: Stop,
): Chart => ({
  stages: stages.toSpliced(order - 1, 0, stop),
  fares: withStageInserted(fares, order),
});

export const removeStage = ({stages, fares}: Chart, order: number): Chart => ({
  stages: stages.toSpliced(order - 1, 1),
  fares: withStageRemoved(fares, order),
});

/** Takes out the stage at `order`, and puts `stop` at `newOrder` with its fares. */
export const placeStage = (
  {stages, fares}: Chart,
  order: number,
  newOrder: number,
  stop: Stop,
): Chart => ({
  stages: stages.toSpliced(order - 1, 1).toSpliced(newOrder - 1, 0, stop),
  fares: withStageMoved(fares, order, newOrder),
});
