import type { SearchLabel } from '@server/travel/SearchFrontier';
import type { Access } from './stationAccess';
import type { Fare, Hop } from './types';

/** The rest of a journey from the moment of leaving a train. */
export interface Alighting {
  cost: number;
  /** The cost after a surcharge train, its penalty included. */
  surchargeCost: number;
  /** Minutes from this moment to the arrival time. */
  remainingMin: number;
  /** The slack in the waits of the later rides. */
  slackMin: number;
  next: { transferMin: number; ride: Ride } | { access: Access };
}

/** The rest of a journey from the moment of reaching the platform of `firstHop`. */
export interface Ride extends SearchLabel {
  firstHop: Hop;
  lastHop: Hop;
  fare: Fare;
  trainType: string;
  headwayMin: number;
  waitMin: number;
  /** Includes `delayMin`. */
  rideMin: number;
  delayMin: number;
  /** Time to spare after the ride, because it is the last of the day. */
  earlyArrivalMin: number;
  alighting: Alighting;
}

export interface RailJourney {
  access: Access;
  firstRide: Ride;
}
