import { distance } from 'geokdbush';
import type { Coordinate } from '@contracts/common';

/** Returns the great-circle distance. */
export function calculateDistanceKm(from: Coordinate, to: Coordinate): number {
  return distance(from.lon, from.lat, to.lon, to.lat);
}
