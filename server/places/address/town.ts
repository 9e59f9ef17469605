import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import type { Municipality, TownPointSource } from '@server/places/placeTables';

export interface TownPosition extends Coordinate {
  municipality: Municipality;
  source: TownPointSource | 'import';
}

export interface Town {
  name: string;
  position: TownPosition;
}

/** An estimated position gets the precision `municipality`, so the app marks it as approximate. */
export function toTownPlace({ name, position }: Town): Place {
  const { municipality, lat, lon, source } = position;
  const localAddress = municipality.name + name;
  return {
    name: localAddress,
    address: municipality.prefecture + localAddress,
    lat,
    lon,
    precision: source === 'import' || source === 'namesake' ? 'town' : 'municipality',
  };
}
