import type { Coordinate } from '@contracts/common';
import type { TravelMode } from '@contracts/travel';

export interface Trip {
  origin: Coordinate;
  destination: Coordinate;
  mode: TravelMode;
  arrivalAt: number;
}
