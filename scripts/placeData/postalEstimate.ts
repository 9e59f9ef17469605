import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';

/** The approximate position of one town. */
interface PostalPoint {
  postalCode: number;
  point: Coordinate;
  isNearBorder: boolean;
}

/** Weight of a located town by the number of leading postal code digits that it shares. */
const WEIGHT_BY_SHARED_DIGIT_COUNT = [0.02, 0.02, 0.02, 0.05, 0.05, 1, 8, 16];
const MUNICIPALITY_CENTER_WEIGHT = 0.5;
const NEAR_BORDER_WEIGHT_FACTOR = 0.3;
const POSTAL_CODE_LENGTH = 7;

/** Returns the weighted medoid of the known points. Similar postal codes lie close together. */
export function estimatePosition(
  postalCode: number,
  knownPoints: PostalPoint[],
  center: Coordinate,
): Coordinate {
  const weightsByPoint = new Map([[center, MUNICIPALITY_CENTER_WEIGHT]]);
  for (const known of knownPoints) {
    const weight =
      WEIGHT_BY_SHARED_DIGIT_COUNT[countSharedDigits(postalCode, known.postalCode)] *
      (known.isNearBorder ? NEAR_BORDER_WEIGHT_FACTOR : 1);
    weightsByPoint.set(known.point, Math.max(weight, weightsByPoint.get(known.point) ?? 0));
  }
  const weightedPoints = [...weightsByPoint];
  const costs = weightedPoints.map(([candidate]) =>
    weightedPoints.reduce(
      (sum, [point, weight]) => sum + weight * calculateDistanceKm(candidate, point),
      0,
    ),
  );
  return weightedPoints[costs.indexOf(Math.min(...costs))][0];
}

function countSharedDigits(leftCode: number, rightCode: number): number {
  let droppedCount = 0;
  while (Math.floor(leftCode / 10 ** droppedCount) !== Math.floor(rightCode / 10 ** droppedCount)) {
    droppedCount++;
  }
  return POSTAL_CODE_LENGTH - droppedCount;
}
