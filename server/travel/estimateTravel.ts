import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { TravelLeg, TravelResponse } from '@contracts/travel';
import { HttpError } from '@server/http/HttpError';
import { roundLegs, sumMinutes } from './legs';
import { planDrive } from './road/driving';
import { planWalk } from './road/walking';
import { getLineDelayMin, type Traffic } from './traffic/traffic';
import { planTransit } from './transit/planTransit';
import type { RailQuery } from './transit/RailSearch';
import type { TravelNetworks } from './travelNetworks';
import type { Trip } from './trip';

/** Throws an HttpError with the code `no_route` or `no_service`. */
export function estimateTravel(
  networks: TravelNetworks,
  trip: Trip,
  traffic: Traffic,
): TravelResponse {
  const usualLegs = planTrip(networks, trip);
  const legs = hasCurrentTraffic(traffic, trip) ? planTrip(networks, trip, traffic) : usualLegs;
  if (!usualLegs || !legs) {
    throw new HttpError('no_route', `No ${trip.mode} route connects origin and destination`);
  }
  const minutes = Math.round(sumMinutes(legs));
  const trafficDelayMin = Math.max(0, minutes - Math.round(sumMinutes(usualLegs)));
  return { minutes, trafficDelayMin, legs: roundLegs(legs) };
}

/** Saves the second search when every entry for the mode ended over a day before the arrival. */
function hasCurrentTraffic({ lastEndAt }: Traffic, { mode, arrivalAt }: Trip): boolean {
  return mode !== 'walk' && lastEndAt[mode] > arrivalAt - millisecondsInDay;
}

function planTrip(
  networks: TravelNetworks,
  trip: Trip,
  traffic?: Traffic,
): TravelLeg[] | undefined {
  switch (trip.mode) {
    case 'walk':
      return planWalk(networks.road, trip);
    case 'car':
      return planDrive(networks.road, trip, traffic?.congestion ?? []);
    case 'transit':
      return planTransit(networks, trip, traffic && createDelayLookup(traffic, trip.arrivalAt));
  }
}

function createDelayLookup(traffic: Traffic, arrivalAt: number): RailQuery['getDelayMin'] {
  return (platform, remainingMin) =>
    getLineDelayMin(traffic, platform, arrivalAt - remainingMin * millisecondsInMinute);
}
