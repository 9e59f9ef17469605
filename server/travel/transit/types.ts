import type { PointIndex } from '@server/geo/PointIndex';
import type { Stop } from '@server/rail/lines';

/**
 * The journeys on which a change of trains at a platform can be useful: none, those that start or
 * end in its metropolitan area, or all.
 */
export type Interchange = 'none' | 'metropolitan' | 'intercity';

/** A node of the transit graph: one line at one station, pier or bus stop. */
export interface Platform extends Stop {
  index: number;
  lineName: string;
  isRail: boolean;
  interchange: Interchange;
  /** Platforms are connected if and only if they have the same value. */
  component: number;
  arrivals: { service: Service; hopIndex: number }[];
  /** Includes the platform itself, for a change between trains of one line. */
  transfers: { platform: Platform; minutes: number }[];
}

/** A run between two consecutive stops of a service. */
export interface Hop {
  from: Platform;
  to: Platform;
  /** Empty for the default train of a line. */
  trainType: string;
  minutes: number;
  peakMinutes: number;
  /** `peakMinutes` of the opposite direction. */
  reversePeakMinutes: number;
  trainsPerHour: number;
  peakTrainsPerHour: number;
}

/** `surcharge` needs a limited express ticket. */
export type Fare = 'ordinary' | 'surcharge';

/** A stopping pattern that a passenger can ride without changing trains. */
export interface Service {
  hops: Hop[];
  fare: Fare;
}

export interface RailNetwork {
  platforms: Platform[];
  /** Holds only the platforms that a service calls at. */
  platformIndex: PointIndex<Platform>;
}
