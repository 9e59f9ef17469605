import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import type { Trip } from '@server/travel/trip';

const SEED = 1;

export type TripEnds = Pick<Trip, 'origin' | 'destination'>;

/** Draws `count` pairs of `points` whose straight-line distance is in range; the same on every run. */
export function sampleTrips(
  points: Coordinate[],
  { count, minKm, maxKm }: { count: number; minKm: number; maxKm: number },
): TripEnds[] {
  const generator = mersenne(SEED);
  const drawPoint = (): Coordinate => {
    const { lat, lon } = points[uniformInt(generator, 0, points.length - 1)];
    return { lat, lon };
  };
  const trips: TripEnds[] = [];
  while (trips.length < count) {
    const trip = { origin: drawPoint(), destination: drawPoint() };
    const distanceKm = calculateDistanceKm(trip.origin, trip.destination);
    if (minKm <= distanceKm && distanceKm <= maxKm) trips.push(trip);
  }
  return trips;
}
