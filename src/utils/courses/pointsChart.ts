import type { PointsBand } from '../../api/generated/coursesApi';

/** Returns the index of the band that holds `points`. The last band has no upper limit. */
export function findBandIndex(
  bands: readonly PointsBand[],
  points: number,
): number {
  return bands.findIndex(
    band => band.maxPoints === null || points <= band.maxPoints,
  );
}
