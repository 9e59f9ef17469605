// Usage: npx tsx scripts/travelData/measureCitySpeeds.ts
// Prints the mean speed of car trips in each large city, to compare with the road traffic census.
import type { Coordinate } from '@contracts/common';
import { PointIndex } from '@server/geo/PointIndex';
import { loadStations } from '@server/rail/stations';
import type { ServiceTime } from '@server/travel/serviceTime';
import { sumMinutes } from '@server/travel/legs';
import { findDrivingRoute } from '@server/travel/road/driving';
import { loadRoadNetwork } from '@server/travel/road/roadNetwork';
import { namedPointSchema, readSourceTable } from './readSourceTable';
import { sampleTrips } from './sampleTrips';

const CITY_RADIUS_KM = 10;
const CITY_TRIPS = { count: 200, minKm: 3, maxKm: 10 };
const PEAK: ServiceTime = { dayType: 'weekday', minute: 8 * 60 + 30 };
const OFF_PEAK: ServiceTime = { dayType: 'weekday', minute: 14 * 60 };

const network = loadRoadNetwork();
const stationIndex = new PointIndex(loadStations());

function measureSpeedKmh(center: Coordinate, arrival: ServiceTime): number {
  const stations = stationIndex.findNearest(center, { radiusKm: CITY_RADIUS_KM });
  const segments = sampleTrips(stations, CITY_TRIPS).flatMap(
    ({ origin, destination }) => findDrivingRoute(network, origin, destination, arrival) ?? [],
  );
  const distanceKm = segments.reduce((total, segment) => total + segment.distanceKm, 0);
  return Number((distanceKm / (sumMinutes(segments) / 60)).toFixed(1));
}

console.table(
  readSourceTable('cityCenters.csv', namedPointSchema).map((city) => ({
    city: city.name,
    peakKmh: measureSpeedKmh(city, PEAK),
    offPeakKmh: measureSpeedKmh(city, OFF_PEAK),
  })),
);
