import type { Place } from '@contracts/places';
import { calculateDistanceKm } from '@server/geo/distance';

/**
 * How strongly the text identifies a place:
 * - `explicit`: it names the place (渋谷駅, a full address).
 * - `local`: it names the place only for someone nearby (田端).
 * - `weak`: it names the place, but as often a person or a room (山田), so the user must confirm.
 * - `partial`: it only suggests the place (スタバ 渋谷店), which then ranks below all others.
 */
export type Evidence = 'explicit' | 'local' | 'weak' | 'partial';

export interface PlaceMatch {
  place: Place;
  evidence: Evidence;
  /** True for an address with a town, whose precision can still be `municipality`. */
  hasTown?: boolean;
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

export function overrideEvidence(matches: PlaceMatch[], evidence: Evidence): PlaceMatch[] {
  return matches.map(({ place }) => ({ place, evidence }));
}

export function isConclusive({ evidence }: PlaceMatch): boolean {
  return evidence !== 'partial';
}
