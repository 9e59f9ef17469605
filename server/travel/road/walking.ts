import { minutesInDay } from 'date-fns/constants';
import type { TravelLeg } from '@contracts/travel';
import { sumMinutes } from '@server/travel/legs';
import type { Trip } from '@server/travel/trip';
import type { RoadNetwork } from './roadNetwork';
import { findRoadRoute, type RoadProfile } from './roadSearch';

/** 80 m a minute, the pace behind 徒歩○分 in Japanese property listings. */
export const WALK_MIN_PER_KM = 12.5;
const MAX_WALKING_TRIP_MIN = minutesInDay;

const WALKING_PROFILE: RoadProfile = {
  bestPaceMinPerKm: WALK_MIN_PER_KM,
  getMinutes: (_from, _to, distanceKm) => distanceKm * WALK_MIN_PER_KM,
  getPenaltyMin: (from) => (from.expressway ? Infinity : 0),
};

export function planWalk(network: RoadNetwork, trip: Trip): TravelLeg[] | undefined {
  const segments = findRoadRoute(network, trip.origin, trip.destination, WALKING_PROFILE);
  if (!segments || sumMinutes(segments) > MAX_WALKING_TRIP_MIN) return undefined;
  return [{ kind: 'walk', label: '目的地まで徒歩', minutes: sumMinutes(segments) }];
}
