import type { Place } from '@contracts/places';
import { calculateDistanceKm } from '@server/geo/distance';

/**
 * How strongly the text identifies a place:
 * - `explicit`: it names the place (渋谷駅, a full address).
 * - `local`: it names the place only for someone nearby (田端 is also a surname).
 * - `partial`: it only suggests the place (スタバ 渋谷店), so the user must confirm.
 */
export type Evidence = 'explicit' | 'local' | 'partial';

export interface PlaceMatch {
  place: Place;
  evidence: Evidence;
}

const AREA_RADIUS_KM = { facility: 2, station: 2, town: 3, municipality: 15 };

/** Returns true when `place` lies in `area`, or in its surroundings for a station or facility. */
export function isInArea(place: Place, area: Place): boolean {
  if (area.precision === 'prefecture') return place.address.startsWith(area.address);
  return calculateDistanceKm(place, area) <= AREA_RADIUS_KM[area.precision];
}

export function isInAnyArea({ place }: PlaceMatch, areas: PlaceMatch[]): boolean {
  return areas.some((area) => isInArea(place, area.place));
}

export function setEvidence(matches: PlaceMatch[], evidence: Evidence): PlaceMatch[] {
  return matches.map(({ place }) => ({ place, evidence }));
}

export function isConclusive({ evidence }: PlaceMatch): boolean {
  return evidence !== 'partial';
}
