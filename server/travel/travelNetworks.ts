import { loadRoadNetwork, type RoadNetwork } from './road/roadNetwork';
import { loadRailNetwork } from './transit/railNetwork';
import type { RailNetwork } from './transit/types';

export interface TravelNetworks {
  rail: RailNetwork;
  road: RoadNetwork;
}

export function loadTravelNetworks(): TravelNetworks {
  return { rail: loadRailNetwork(), road: loadRoadNetwork() };
}
