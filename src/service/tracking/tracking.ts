// SKELETON: its owner replaces this file.
export interface Tracking {
  position(): import('@farestub/core/model').Fix | null;
}
export const createTracking = (..._parts: unknown[]): Tracking => ({
  position: () => null,
});
