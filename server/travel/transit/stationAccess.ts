import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import type { ServiceTime } from '@server/travel/japanTime';
import { sumMinutes } from '@server/travel/legs';
import { findDrivingRoute } from '@server/travel/road/driving';
import { DETOUR_FACTOR, type RoadNetwork } from '@server/travel/road/roadNetwork';
import { WALK_MIN_PER_KM } from '@server/travel/road/walking';
import type { TravelNetworks } from '@server/travel/travelNetworks';
import { isFrequent } from './serviceLevels';
import type { Platform } from './types';

export const MAX_WALK_MIN = 25;
const WALK_MIN_PER_STRAIGHT_KM = WALK_MIN_PER_KM * DETOUR_FACTOR;
/** Between the entrance of a station and its platform. */
const STATION_ENTRY_MIN = 2;
const BUS_RADIUS_KM = 100;
const MAX_BUS_DRIVING_MIN = 180;
/** Platforms to try by bus: this many of the nearest, and as many with frequent trains. */
const BUS_PLATFORM_COUNT = 3;
/** The walk to the bus stop and the wait there. */
const BUS_WAIT_MIN = 10;
const BUS_TO_CAR_TIME_RATIO = 1.3;
/** In the choice of route, a minute on foot or by bus counts as this many minutes by train. */
const ACCESS_COST_FACTOR = 2;

/** A part of a transit journey that is not by rail. */
export interface Access {
  mode: 'walk' | 'bus';
  minutes: number;
  cost: number;
}

function createAccess(mode: Access['mode'], minutes: number): Access {
  return { mode, minutes, cost: minutes * ACCESS_COST_FACTOR };
}

function hasGoodService(platform: Platform): boolean {
  return platform.arrivals.some(
    ({ service, hopIndex }) => service.hasSurcharge || isFrequent(service.hops[hopIndex]),
  );
}

export function findBusAccess(
  road: RoadNetwork,
  origin: Coordinate,
  destination: Coordinate,
  arrival: ServiceTime,
): Access | undefined {
  if (calculateDistanceKm(origin, destination) > BUS_RADIUS_KM) return undefined;
  const segments = findDrivingRoute(road, origin, destination, arrival);
  if (!segments || sumMinutes(segments) > MAX_BUS_DRIVING_MIN) return undefined;
  return createAccess('bus', BUS_WAIT_MIN + sumMinutes(segments) * BUS_TO_CAR_TIME_RATIO);
}

export interface StationAccess {
  byPlatform: Map<Platform, Access>;
  /** No station with frequent or express trains is within walking distance. */
  needsBus: boolean;
}

/** Finds the platforms at which a journey from or to `place` can join the railway. */
export function findStationAccess(
  { rail, road }: TravelNetworks,
  place: Coordinate,
  arrival: ServiceTime,
): StationAccess {
  const byPlatform = new Map<Platform, Access>();
  const walkablePlatforms = rail.platformIndex
    .findNearest(place, { radiusKm: MAX_WALK_MIN / WALK_MIN_PER_STRAIGHT_KM })
    .filter((platform) => road.landMap.isOverLand(place, platform));
  for (const platform of walkablePlatforms) {
    const walkMin = calculateDistanceKm(place, platform) * WALK_MIN_PER_STRAIGHT_KM;
    byPlatform.set(platform, createAccess('walk', walkMin + STATION_ENTRY_MIN));
  }
  if (walkablePlatforms.some(hasGoodService)) return { byPlatform, needsBus: false };

  const limits = { maxCount: BUS_PLATFORM_COUNT, radiusKm: BUS_RADIUS_KM };
  const busPlatforms = [
    ...rail.platformIndex.findNearest(place, limits),
    ...rail.platformIndex.findNearest(place, { ...limits, filter: hasGoodService }),
  ];
  for (const busPlatform of busPlatforms) {
    if (byPlatform.has(busPlatform)) continue;
    const bus = findBusAccess(road, place, busPlatform, arrival);
    if (!bus) continue;
    const access = createAccess('bus', bus.minutes + STATION_ENTRY_MIN);
    for (const { platform } of busPlatform.transfers) {
      if (!byPlatform.has(platform)) byPlatform.set(platform, access);
    }
  }
  return { byPlatform, needsBus: true };
}
