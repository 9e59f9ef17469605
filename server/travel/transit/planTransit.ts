import type { TravelLeg } from '@contracts/travel';
import { calculateDistanceKm } from '@server/geo/distance';
import { HttpError } from '@server/http/HttpError';
import { getServiceTime } from '@server/travel/serviceTime';
import { sumMinutes } from '@server/travel/legs';
import { planWalk } from '@server/travel/road/walking';
import type { TravelNetworks } from '@server/travel/travelNetworks';
import type { Trip } from '@server/travel/trip';
import { buildAccessLeg, buildJourneyLegs } from './journeyLegs';
import { RailSearch, type RailQuery } from './RailSearch';
import { LOCAL_BUS_HOURS } from './serviceLevels';
import { findBusAccess, findStationAccess, MAX_WALK_MIN, type Access } from './stationAccess';

const MAX_WALK_ALTERNATIVE_KM = 3;

/**
 * Returns the legs by rail, or by bus or on foot where that is better, or undefined without a route.
 * Throws `no_service` if the route needs a train or bus that does not run at that hour.
 */
export function planTransit(
  networks: TravelNetworks,
  trip: Trip,
  getDelayMin?: RailQuery['getDelayMin'],
): TravelLeg[] | undefined {
  const { origin, destination } = trip;
  const arrival = getServiceTime(trip.arrivalAt);
  const start = findStationAccess(networks, origin, arrival);
  const end = findStationAccess(networks, destination, arrival);
  const query = {
    origin,
    destination,
    originAccess: start.byPlatform,
    destinationAccess: end.byPlatform,
    arrival,
  };
  const busRadiusKm = Math.max(start.busRadiusKm, end.busRadiusKm);
  const isInBusRange = calculateDistanceKm(origin, destination) < busRadiusKm;
  const bus = isInBusRange ? findBusAccess(networks.road, origin, destination, arrival) : undefined;
  const isConnected = hasSharedComponent(query);

  const journey =
    isConnected &&
    new RailSearch(networks.rail, { ...query, getDelayMin }).findJourney(bus?.cost ?? Infinity);
  if (journey) {
    const legs = buildJourneyLegs(journey);
    return planWalkWithin(networks, trip, sumMinutes(legs)) ?? legs;
  }
  const walkLegs = planWalkWithin(networks, trip, MAX_WALK_MIN);
  if (walkLegs) return walkLegs;
  if (!bus && !isConnected) return undefined;
  if (bus && isBusRunning(networks, query, bus)) return [buildAccessLeg('目的地まで', bus)];
  throw new HttpError('no_service', 'No train or bus reaches destination by arrivalTime');
}

function hasSharedComponent({ originAccess, destinationAccess }: RailQuery): boolean {
  const components = new Set([...originAccess.keys()].map((platform) => platform.component));
  return [...destinationAccess.keys()].some((platform) => components.has(platform.component));
}

/** A bus is not assumed to replace a train that would be better, but does not run at that hour. */
function isBusRunning({ rail }: TravelNetworks, query: RailQuery, bus: Access): boolean {
  const { minute } = query.arrival;
  return (
    minute - bus.minutes >= LOCAL_BUS_HOURS.firstDepartureMinute &&
    minute <= LOCAL_BUS_HOURS.lastArrivalMinute &&
    !new RailSearch(rail, { ...query, ignoresOperatingHours: true }).findJourney(bus.cost)
  );
}

function planWalkWithin(
  { road }: TravelNetworks,
  trip: Trip,
  maxMin: number,
): TravelLeg[] | undefined {
  if (calculateDistanceKm(trip.origin, trip.destination) > MAX_WALK_ALTERNATIVE_KM)
    return undefined;
  const legs = planWalk(road, trip);
  return legs && sumMinutes(legs) <= maxMin ? legs : undefined;
}
