import { loadRoadNetwork, type RoadNetwork } from './road/roadNetwork';
import { findRoadComponent } from './road/roadSearch';
import { loadRailNetwork } from './transit/railNetwork';
import type { RailNetwork } from './transit/types';

export interface TravelNetworks {
  rail: RailNetwork;
  road: RoadNetwork;
  /** The road component at each platform, by platform index. */
  platformRoadComponents: (number | undefined)[];
}

export function loadTravelNetworks(): TravelNetworks {
  const rail = loadRailNetwork();
  const road = loadRoadNetwork();
  const platformRoadComponents = rail.platforms.map((platform) =>
    findRoadComponent(road, platform),
  );
  return { rail, road, platformRoadComponents };
}
