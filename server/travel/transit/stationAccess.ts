import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import type { ServiceTime } from '@server/travel/serviceTime';
import { sumMinutes } from '@server/travel/legs';
import { findDrivingRoute } from '@server/travel/road/driving';
import { DETOUR_FACTOR, type RoadNetwork } from '@server/travel/road/roadNetwork';
import { findRoadComponent } from '@server/travel/road/roadSearch';
import { WALK_MIN_PER_KM } from '@server/travel/road/walking';
import type { TravelNetworks } from '@server/travel/travelNetworks';
import { hasFrequentTrains } from './serviceLevels';
import type { Platform } from './types';

export const MAX_WALK_MIN = 25;
const WALK_MIN_PER_STRAIGHT_KM = WALK_MIN_PER_KM * DETOUR_FACTOR;
/** Between the entrance of a station and its platform. */
const STATION_ENTRY_MIN = 2;
/** Within this walk of a station with good service, no bus is considered. */
const MAX_SHORT_WALK_MIN = 18;
/** By whether any station is within walking distance. */
const BUS_RADIUS_KM = { withStation: 10, withoutStation: 100 };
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
    ({ service, hopIndex }) =>
      service.fare === 'surcharge' || hasFrequentTrains(service.hops[hopIndex]),
  );
}

export function findBusAccess(
  road: RoadNetwork,
  origin: Coordinate,
  destination: Coordinate,
  arrival: ServiceTime,
): Access | undefined {
  const segments = findDrivingRoute(road, origin, destination, arrival);
  if (!segments || sumMinutes(segments) > MAX_BUS_DRIVING_MIN) return undefined;
  return createAccess('bus', BUS_WAIT_MIN + sumMinutes(segments) * BUS_TO_CAR_TIME_RATIO);
}

interface StationAccess {
  byPlatform: Map<Platform, Access>;
  /** How far a traveller would go by bus from or to this point. */
  busRadiusKm: number;
}

/** Finds the platforms at which a journey from or to `point` can join the network. */
export function findStationAccess(
  networks: TravelNetworks,
  point: Coordinate,
  arrival: ServiceTime,
): StationAccess {
  const byPlatform = findWalkingAccess(networks, point);
  const busRadiusKm = getBusRadiusKm(byPlatform);
  for (const busPlatform of findBusPlatforms(networks, point, busRadiusKm)) {
    const bus = findBusAccess(networks.road, point, busPlatform, arrival);
    if (!bus) continue;
    const access = createAccess('bus', bus.minutes + STATION_ENTRY_MIN);
    for (const { platform } of busPlatform.transfers) {
      if (access.cost < (byPlatform.get(platform)?.cost ?? Infinity))
        byPlatform.set(platform, access);
    }
  }
  return { byPlatform, busRadiusKm };
}

function findWalkingAccess(
  { rail, road }: TravelNetworks,
  point: Coordinate,
): Map<Platform, Access> {
  return new Map(
    rail.platformIndex
      .findNearest(point, { radiusKm: MAX_WALK_MIN / WALK_MIN_PER_STRAIGHT_KM })
      .filter((platform) => road.landMap.isOverLand(point, platform))
      .map((platform) => {
        const walkMin = calculateDistanceKm(point, platform) * WALK_MIN_PER_STRAIGHT_KM;
        return [platform, createAccess('walk', walkMin + STATION_ENTRY_MIN)];
      }),
  );
}

function getBusRadiusKm(walkingAccess: Map<Platform, Access>): number {
  const walks = [...walkingAccess].filter(([platform]) => platform.isRail);
  if (walks.length === 0) return BUS_RADIUS_KM.withoutStation;
  const isWellServed = walks.some(
    ([platform, { minutes }]) => minutes <= MAX_SHORT_WALK_MIN && hasGoodService(platform),
  );
  return isWellServed ? 0 : BUS_RADIUS_KM.withStation;
}

/** Returns the nearest platforms, the nearest with good service, and the nearest pier or bus stop. */
function findBusPlatforms(
  { rail, road, platformRoadComponents }: TravelNetworks,
  point: Coordinate,
  radiusKm: number,
): Set<Platform> {
  if (radiusKm === 0) return new Set();
  const component = findRoadComponent(road, point);
  const findNearest = (
    maxCount: number,
    isCandidate: (platform: Platform) => boolean,
  ): Platform[] =>
    rail.platformIndex.findNearest(point, {
      maxCount,
      radiusKm,
      filter: (platform) =>
        platformRoadComponents[platform.index] === component && isCandidate(platform),
    });
  return new Set([
    ...findNearest(BUS_PLATFORM_COUNT, ({ isRail }) => isRail),
    ...findNearest(BUS_PLATFORM_COUNT, hasGoodService),
    ...findNearest(1, ({ isRail }) => !isRail),
  ]);
}
