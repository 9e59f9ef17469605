import { minutesInHour } from 'date-fns/constants';
import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import { interpolateValue } from '@server/geo/interpolation';
import type { ServiceTime } from '@server/travel/serviceTime';
import { SearchFrontier } from '@server/travel/SearchFrontier';
import type { Alighting, RailJourney, Ride } from './journey';
import {
  getOperatingHours,
  getServiceLevel,
  UNLIMITED_HOURS,
  type ServiceLevel,
} from './serviceLevels';
import type { Access } from './stationAccess';
import type { Fare, Platform, RailNetwork, Service } from './types';
import { calculateSlackMin, calculateWaitMin, deductSharedSlack } from './waiting';

/** Penalties steer the choice of route and are not part of the travel time. */
const TRANSFER_PENALTY_MIN = 1;
const SURCHARGE_PENALTY_MIN = 30;
/** How much earlier than needed the last train of the day may arrive. */
const MAX_EARLY_ARRIVAL_MIN = 45;
/** No ride, with its wait and transfer, covers a straight-line kilometre faster. */
const BEST_PACE_MIN_PER_KM: Record<Fare, number> = { ordinary: 0.7, surcharge: 0.23 };
/** About 50 km. */
const METROPOLITAN_RANGE_DEG = 0.5;

export interface RailQuery {
  origin: Coordinate;
  destination: Coordinate;
  originAccess: Map<Platform, Access>;
  destinationAccess: Map<Platform, Access>;
  arrival: ServiceTime;
  ignoresOperatingHours?: boolean;
  /** Returns the delay at `platform`, `remainingMin` before the arrival time. */
  getDelayMin?: (platform: Platform, remainingMin: number) => number;
}

/**
 * An A* search from the destination backwards, so that the time of day is known at every
 * step. An edge is a whole ride, because its wait depends on its least frequent section.
 */
export class RailSearch {
  private readonly query: RailQuery;
  private readonly frontier: SearchFrontier<Ride>;
  /** The lowest known cost of leaving a train at each platform, penalty included. */
  private readonly alightingCosts: Record<Fare, Float64Array>;

  constructor({ platforms }: RailNetwork, query: RailQuery) {
    this.query = query;
    this.frontier = new SearchFrontier(platforms.length);
    this.alightingCosts = {
      ordinary: new Float64Array(platforms.length).fill(Infinity),
      surcharge: new Float64Array(platforms.length).fill(Infinity),
    };
  }

  /** Returns the cheapest journey, if it costs less than `maxCost`. */
  findJourney(maxCost: number): RailJourney | undefined {
    const { originAccess, destinationAccess } = this.query;
    for (const [platform, access] of destinationAccess) {
      this.addAlighting(platform, {
        cost: access.cost,
        surchargeCost: access.cost + SURCHARGE_PENALTY_MIN,
        remainingMin: access.minutes,
        slackMin: 0,
        next: { access },
      });
    }
    const minAccessCost = calculateMinAccessCost(this.query);
    let best: RailJourney | undefined;
    let bestCost = maxCost;
    let ride: Ride | undefined;
    while ((ride = this.frontier.popLabel(bestCost - minAccessCost))) {
      const access = originAccess.get(ride.firstHop.from);
      if (access && ride.cost + access.cost < bestCost) {
        bestCost = ride.cost + access.cost;
        best = { access, firstRide: ride };
      }
      this.addTransfers(ride);
    }
    return best;
  }

  private isBoardingUseful(platform: Platform): boolean {
    if (platform.interchange === 'intercity') return true;
    const { origin, destination, originAccess } = this.query;
    return (
      (platform.interchange === 'metropolitan' &&
        (isInMetropolitanRange(platform, origin) ||
          isInMetropolitanRange(platform, destination))) ||
      originAccess.has(platform)
    );
  }

  private addTransfers(ride: Ride): void {
    const { waitMin, rideMin, earlyArrivalMin, alighting } = ride;
    const remainingMin = waitMin + rideMin + earlyArrivalMin + alighting.remainingMin;
    const slackMin = calculateSlackMin(waitMin) + alighting.slackMin;
    const penaltyMin = getSurchargePenaltyMin(ride.fare);
    for (const { platform, minutes } of ride.firstHop.from.transfers) {
      const cost = ride.cost + minutes + TRANSFER_PENALTY_MIN;
      this.addAlighting(platform, {
        cost,
        surchargeCost: cost + penaltyMin,
        remainingMin: minutes + remainingMin,
        slackMin,
        next: { transferMin: minutes, ride },
      });
    }
  }

  private addAlighting(platform: Platform, alighting: Alighting): void {
    const { ordinary, surcharge } = this.alightingCosts;
    const isBestOrdinary = relaxCost(ordinary, platform, alighting.cost);
    const isBestSurcharge = relaxCost(surcharge, platform, alighting.surchargeCost);
    if (!isBestOrdinary && !isBestSurcharge) return;
    const { dayType, minute } = this.query.arrival;
    const level = getServiceLevel(dayType, minute - alighting.remainingMin);
    for (const { service, hopIndex } of platform.arrivals) {
      if (service.fare === 'ordinary' ? isBestOrdinary : isBestSurcharge) {
        this.addRides(service, hopIndex, alighting, level);
      }
    }
  }

  /** Adds the ride from each earlier stop of `service` to the end of the hop at `lastHopIndex`. */
  private addRides(
    service: Service,
    lastHopIndex: number,
    alighting: Alighting,
    { peakWeight, frequencyFactor }: ServiceLevel,
  ): void {
    const { arrival, ignoresOperatingHours, getDelayMin } = this.query;
    const { hops, fare } = service;
    const hours = ignoresOperatingHours
      ? UNLIMITED_HOURS
      : getOperatingHours(service, lastHopIndex);
    const dueMinute = arrival.minute - alighting.remainingMin;
    const earlyArrivalMin = Math.max(0, dueMinute - hours.lastArrivalMinute);
    if (earlyArrivalMin > MAX_EARLY_ARRIVAL_MIN) return;
    const availableMin = dueMinute - hours.firstDepartureMinute;
    const alightingCost = fare === 'surcharge' ? alighting.surchargeCost : alighting.cost;
    const alightingCosts = this.alightingCosts[fare];
    const lastHop = hops[lastHopIndex];
    const isShinkansen = fare === 'surcharge' && lastHop.to.lineName.endsWith('新幹線');

    let runMin = 0;
    let delayMin = 0;
    let headwayMin = 0;
    let trainType = '';
    for (let index = lastHopIndex; index >= 0; index--) {
      const hop = hops[index];
      // Every longer ride passes a platform at which it is cheaper to leave the train.
      if (alightingCosts[hop.to.index] < alightingCost + runMin) return;
      if (getDelayMin)
        delayMin = Math.max(delayMin, getDelayMin(hop.to, alighting.remainingMin + runMin));
      runMin += interpolateValue(hop.minutes, hop.peakMinutes, peakWeight);
      const rideMin = runMin + delayMin;
      const trainsPerHour = interpolateValue(hop.trainsPerHour, hop.peakTrainsPerHour, peakWeight);
      if (trainsPerHour === 0 || rideMin > availableMin) return;
      headwayMin = Math.max(headwayMin, minutesInHour / (trainsPerHour * frequencyFactor));
      trainType = hop.trainType || trainType;
      const nodeIndex = hop.from.index;
      if (!this.frontier.isImprovement(nodeIndex, alightingCost + rideMin)) continue;
      if (!this.isBoardingUseful(hop.from)) continue;
      const waitMin = Math.min(
        deductSharedSlack(calculateWaitMin(headwayMin, isShinkansen), alighting.slackMin),
        availableMin - rideMin,
      );
      const cost = alightingCost + waitMin + rideMin + earlyArrivalMin;
      if (!this.frontier.isImprovement(nodeIndex, cost)) continue;
      this.frontier.pushLabel(
        {
          nodeIndex,
          cost,
          firstHop: hop,
          lastHop,
          fare,
          trainType,
          headwayMin,
          waitMin,
          rideMin,
          delayMin,
          earlyArrivalMin,
          alighting,
        },
        calculateMinCost(calculateDistanceKm(this.query.origin, hop.from), fare),
      );
    }
  }
}

/** Consecutive surcharge trains count as one ticket. */
function getSurchargePenaltyMin(nextFare: Fare): number {
  return nextFare === 'surcharge' ? 0 : SURCHARGE_PENALTY_MIN;
}

/** Returns a lower bound of the cost of the `distanceKm` that precede a ride at `nextFare`. */
function calculateMinCost(distanceKm: number, nextFare: Fare): number {
  return Math.min(
    distanceKm * BEST_PACE_MIN_PER_KM.ordinary,
    distanceKm * BEST_PACE_MIN_PER_KM.surcharge + getSurchargePenaltyMin(nextFare),
  );
}

/** Returns the least that reaching a first platform adds to the bound of `calculateMinCost`. */
function calculateMinAccessCost({ origin, originAccess }: RailQuery): number {
  return Math.min(
    ...[...originAccess].map(
      ([platform, { cost }]) =>
        cost - calculateMinCost(calculateDistanceKm(origin, platform), 'ordinary'),
    ),
  );
}

function isInMetropolitanRange(platform: Platform, point: Coordinate): boolean {
  return (
    Math.abs(platform.lat - point.lat) < METROPOLITAN_RANGE_DEG &&
    Math.abs(platform.lon - point.lon) < METROPOLITAN_RANGE_DEG
  );
}

/** Stores `cost` and returns true if it is below the known cost of `platform`. */
function relaxCost(costs: Float64Array, platform: Platform, cost: number): boolean {
  if (cost >= costs[platform.index]) return false;
  costs[platform.index] = cost;
  return true;
}
