import type { Gazetteer } from '@server/places/gazetteer';
import { isInArea, type Evidence, type PlaceMatch } from '@server/places/placeMatch';
import { MAX_PLACE_COUNT } from '@server/places/ranking';
import { isGenericName } from '@server/places/text/vocabulary';
import type { Station } from '@server/rail/stations';

export interface NamedPlaces {
  /** An `area` name is a bare word, such as 渋谷, that can also qualify another name. */
  kind: 'facility' | 'station' | 'area';
  matches: PlaceMatch[];
  /** The municipalities and prefectures that the name can also mean. */
  regions: PlaceMatch[];
}

/** A station with this many lines is known nationwide without the suffix 駅. */
const MIN_HUB_LINE_COUNT = 5;
/** Shorter kana and Latin words, such as さくら, are common as names of rooms and shops. */
const SHORT_PHONETIC_KEY = /^(?:[ァ-ー]{1,3}|[a-z]{1,6})$/;

/** Returns the places whose whole name or alias is `key`. */
export function lookUpName(gazetteer: Gazetteer, key: string): NamedPlaces | undefined {
  const { stations } = gazetteer;
  const suffixedStations = key.endsWith('駅') ? stations.findByKey(key.slice(0, -1)) : [];
  if (suffixedStations.length === 0) return lookUpUnsuffixedName(gazetteer, key);
  const matches = suffixedStations.map((station): PlaceMatch => ({
    place: stations.toPlace(station),
    evidence: 'explicit',
  }));
  return { kind: 'station', matches, regions: [] };
}

function lookUpUnsuffixedName(gazetteer: Gazetteer, key: string): NamedPlaces | undefined {
  const landmarks = gazetteer.landmarksByKey.get(key);
  const regions = gazetteer.regionsByKey.get(key);
  const stations = gazetteer.stations.findByKey(key);
  if (landmarks.length + regions.length + stations.length === 0) {
    return lookUpOrganization(gazetteer, key);
  }
  if (isGenericName(key) && landmarks.length === 0) return undefined;

  const facilities = landmarks.filter(({ place }) => place.precision === 'facility');
  const districts = landmarks.filter(({ place }) => place.precision === 'town');
  const stationMatches = stations.map((station) => ({
    place: gazetteer.stations.toPlace(station),
    evidence: getUnsuffixedStationEvidence(station, key),
  }));
  const points = [...facilities, ...stationMatches, ...districts];
  // 横浜 means the station, not a second candidate for the city around it.
  const otherRegions = regions.filter(
    (region) => !points.some(({ place }) => isInArea(place, region.place)),
  );
  return {
    kind: facilities.length > 0 ? 'facility' : 'area',
    matches: [...points, ...otherRegions],
    regions,
  };
}

function lookUpOrganization({ organizations }: Gazetteer, key: string): NamedPlaces | undefined {
  const namesakes = organizations.findByKey(key);
  if (namesakes.length === 0 || isGenericName(key)) return undefined;
  const matches = namesakes.slice(0, MAX_PLACE_COUNT).map((organization): PlaceMatch => ({
    place: organizations.locateOrganization(organization),
    evidence: organization.isSiteName ? 'explicit' : 'partial',
  }));
  return { kind: 'facility', matches, regions: [] };
}

function getUnsuffixedStationEvidence(station: Station, key: string): Evidence {
  if (station.lineNames.length >= MIN_HUB_LINE_COUNT) return 'explicit';
  return SHORT_PHONETIC_KEY.test(key) ? 'partial' : 'local';
}
