import type { Coordinate } from '@contracts/common';
import { createItemSampler } from '@scripts/itemSampler';
import { calculateDistanceKm } from '@server/geo/distance';
import type { Trip } from '@server/travel/trip';

type TripEnds = Pick<Trip, 'origin' | 'destination'>;

/** Draws `count` pairs of `points` whose straight-line distance is in range; the same on every run. */
export function sampleTrips(
  points: Coordinate[],
  { count, minKm, maxKm }: { count: number; minKm: number; maxKm: number },
): TripEnds[] {
  const drawItem = createItemSampler();
  const drawPoint = (): Coordinate => {
    const { lat, lon } = drawItem(points);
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
