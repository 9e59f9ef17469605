import type { Place } from '@contracts/places';
import { PointIndex } from '@server/geo/PointIndex';
import type { Landmark } from '@server/places/placeTables';
import type { BundledTownIndex } from './BundledTownIndex';
import { toMunicipalityPlace } from './municipality';
import type { MunicipalityIndex } from './MunicipalityIndex';

/** A point with a known municipality. `address` is its prefecture and municipality. */
export type Locality = Pick<Place, 'lat' | 'lon' | 'address'>;

/** The tables hold no boundaries, so the nearest locality gives the municipality of a point. */
export function indexLocalities(
  municipalities: MunicipalityIndex,
  towns: BundledTownIndex,
  landmarks: Landmark[],
): PointIndex<Locality> {
  return new PointIndex<Locality>([
    ...municipalities.listUndivided().map(toMunicipalityPlace),
    ...towns.namesakePositions.map(({ municipality, lat, lon }) => ({
      ...toMunicipalityPlace(municipality),
      lat,
      lon,
    })),
    ...landmarks,
  ]);
}
