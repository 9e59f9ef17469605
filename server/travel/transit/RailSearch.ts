import { minutesInHour } from 'date-fns/constants';
import { interpolateValue } from '@server/geo/interpolation';
import type { ServiceTime } from '@server/travel/japanTime';
import { SearchFrontier, type SearchLabel } from '@server/travel/SearchFrontier';
import { getOperatingHours, getServiceLevel, UNLIMITED_HOURS } from './serviceLevels';
import type { Access } from './stationAccess';
import type { Hop, Platform, RailNetwork, Service } from './types';

/** The mean wait, as a share of the headway. */
const WAIT_SHARE = 0.5;
/** Penalties steer the choice of route and are not part of the travel time. */
const TRANSFER_PENALTY_MIN = 1;
const SURCHARGE_PENALTY_MIN = 30;
/** How much earlier than needed the last train of the day may arrive. */
const MAX_EARLY_ARRIVAL_MIN = 45;

export interface RailQuery {
  originAccess: Map<Platform, Access>;
  destinationAccess: Map<Platform, Access>;
  arrival: ServiceTime;
  ignoresOperatingHours?: boolean;
  /** Returns the delay at `platform`, `remainingMin` before the arrival time. */
  getDelayMin?: (platform: Platform, remainingMin: number) => number;
}

/** The rest of a journey from the moment of leaving a train. */
interface Alighting {
  cost: number;
  /** Minutes from this moment to the arrival time. */
  remainingMin: number;
  next: { transferMin: number; ride: Ride } | { access: Access };
}

/** The rest of a journey from the moment of reaching the platform of `firstHop`. */
export interface Ride extends SearchLabel {
  firstHop: Hop;
  lastHop: Hop;
  hasSurcharge: boolean;
  headwayMin: number;
  waitMin: number;
  /** Includes `delayMin`. */
  rideMin: number;
  delayMin: number;
  alighting: Alighting;
}

export interface RailJourney {
  cost: number;
  access: Access;
  firstRide: Ride;
}

/**
 * Dijkstra's algorithm from the destination backwards, so that the time of day is known at every
 * step. An edge is a whole ride, because its wait depends on its least frequent section.
 */
export class RailSearch {
  private readonly query: RailQuery;
  private readonly frontier: SearchFrontier<Ride>;
  private readonly alightingCosts: Float64Array;

  constructor({ platforms }: RailNetwork, query: RailQuery) {
    this.query = query;
    this.frontier = new SearchFrontier(platforms.length);
    this.alightingCosts = new Float64Array(platforms.length).fill(Infinity);
  }

  findJourney(): RailJourney | undefined {
    if (this.query.originAccess.size === 0) return undefined;
    for (const [platform, access] of this.query.destinationAccess) {
      this.addAlighting(platform, {
        cost: access.cost,
        remainingMin: access.minutes,
        next: { access },
      });
    }
    let best: RailJourney | undefined;
    let ride: Ride | undefined;
    while ((ride = this.frontier.popLabel(best?.cost ?? Infinity))) {
      const access = this.query.originAccess.get(ride.firstHop.from);
      if (access && ride.cost + access.cost < (best?.cost ?? Infinity)) {
        best = { cost: ride.cost + access.cost, access, firstRide: ride };
      }
      this.addTransfers(ride);
    }
    return best;
  }

  private addTransfers(ride: Ride): void {
    for (const { platform, minutes } of ride.firstHop.from.transfers) {
      this.addAlighting(platform, {
        cost: ride.cost + minutes + TRANSFER_PENALTY_MIN,
        remainingMin: minutes + ride.waitMin + ride.rideMin + ride.alighting.remainingMin,
        next: { transferMin: minutes, ride },
      });
    }
  }

  private addAlighting(platform: Platform, alighting: Alighting): void {
    if (alighting.cost >= this.alightingCosts[platform.index]) return;
    this.alightingCosts[platform.index] = alighting.cost;
    for (const { service, hopIndex } of platform.arrivals) {
      this.addRides(service, hopIndex, alighting);
    }
  }

  /** Adds the ride from each earlier stop of `service` to the end of the hop at `lastHopIndex`. */
  private addRides(service: Service, lastHopIndex: number, alighting: Alighting): void {
    const { arrival, ignoresOperatingHours, getDelayMin } = this.query;
    const { hops, hasSurcharge } = service;
    const hours = ignoresOperatingHours
      ? UNLIMITED_HOURS
      : getOperatingHours(service, lastHopIndex);
    const dueMinute = arrival.minute - alighting.remainingMin;
    const earlyArrivalMin = Math.max(0, dueMinute - hours.lastArrivalMinute);
    if (earlyArrivalMin > MAX_EARLY_ARRIVAL_MIN) return;
    const availableMin = dueMinute - hours.firstDepartureMinute;
    const { peakWeight, frequencyFactor } = getServiceLevel(arrival.dayType, dueMinute);
    const baseCost = alighting.cost + getSurchargePenaltyMin(service, alighting);
    const lastHop = hops[lastHopIndex];

    let runMin = 0;
    let delayMin = 0;
    let headwayMin = 0;
    for (let index = lastHopIndex; index >= 0; index--) {
      const hop = hops[index];
      // Every longer ride passes a platform at which it is cheaper to leave the train.
      if (this.alightingCosts[hop.to.index] < alighting.cost + runMin) return;
      if (getDelayMin)
        delayMin = Math.max(delayMin, getDelayMin(hop.to, alighting.remainingMin + runMin));
      runMin += interpolateValue(hop.minutes, hop.peakMinutes, peakWeight);
      const rideMin = runMin + delayMin;
      const trainsPerHour = interpolateValue(hop.trainsPerHour, hop.peakTrainsPerHour, peakWeight);
      if (trainsPerHour === 0 || rideMin > availableMin) return;
      headwayMin = Math.max(headwayMin, minutesInHour / (trainsPerHour * frequencyFactor));
      const waitMin = Math.min(earlyArrivalMin + headwayMin * WAIT_SHARE, availableMin - rideMin);
      const cost = baseCost + rideMin + waitMin;
      const nodeIndex = hop.from.index;
      if (!this.frontier.isImprovement(nodeIndex, cost)) continue;
      this.frontier.pushLabel({
        nodeIndex,
        cost,
        firstHop: hop,
        lastHop,
        hasSurcharge,
        headwayMin,
        waitMin,
        rideMin,
        delayMin,
        alighting,
      });
    }
  }
}

/** Consecutive surcharge trains count as one ticket. */
function getSurchargePenaltyMin(service: Service, { next }: Alighting): number {
  const isAlreadyPaid = 'ride' in next && next.ride.hasSurcharge;
  return service.hasSurcharge && !isAlreadyPaid ? SURCHARGE_PENALTY_MIN : 0;
}
