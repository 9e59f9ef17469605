import type { Gazetteer } from '@server/places/gazetteer';
import { isConclusive, isInArea, type Evidence, type PlaceMatch } from '@server/places/placeMatch';
import { MAX_PLACE_COUNT } from '@server/places/ranking';
import { toSearchKey } from '@server/places/text/searchKey';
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
/** Most surnames have two kanji, as have many small stations: 山田, 高田. */
const SURNAME_LIKE_KEY = /^[一-鿿]{1,2}$/;

/** Returns the places whose whole name or alias is `key`. `lineKey` selects among stations. */
export function lookUpName(
  gazetteer: Gazetteer,
  key: string,
  lineKey = '',
): NamedPlaces | undefined {
  const { stations } = gazetteer;
  const suffixedStations = key.endsWith('駅') ? stations.findOnLine(key.slice(0, -1), lineKey) : [];
  if (suffixedStations.length === 0) return lookUpUnsuffixedName(gazetteer, key, lineKey);
  const matches = suffixedStations.map((station): PlaceMatch => ({
    place: stations.toPlace(station),
    evidence: 'explicit',
  }));
  return { kind: 'station', matches, regions: [] };
}

function lookUpUnsuffixedName(
  gazetteer: Gazetteer,
  key: string,
  lineKey: string,
): NamedPlaces | undefined {
  const landmarks = gazetteer.landmarksByKey.get(key);
  const regions = gazetteer.regionsByKey.get(key);
  const stations = gazetteer.stations.findOnLine(key, lineKey);
  if (landmarks.length + regions.length + stations.length === 0) {
    return lookUpOrganization(gazetteer, key);
  }
  if (isGenericName(key) && landmarks.length === 0) return undefined;

  const facilities = landmarks.filter(({ place }) => place.precision === 'facility');
  const districts = landmarks.filter(({ place }) => place.precision === 'town');
  const isKnownAsPlace = lineKey !== '' || [...landmarks, ...regions].some(isConclusive);
  const stationMatches = stations.map((station) => ({
    place: gazetteer.stations.toPlace(station),
    evidence: getUnsuffixedStationEvidence(station, key, isKnownAsPlace),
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

function getUnsuffixedStationEvidence(
  station: Station,
  key: string,
  isKnownAsPlace: boolean,
): Evidence {
  if (station.lineNames.length >= MIN_HUB_LINE_COUNT) return 'explicit';
  return !isKnownAsPlace && isCommonWord(station, key) ? 'weak' : 'local';
}

/** The written name of an interchange, such as なんば, is well known even when it is short. */
function isCommonWord({ name, lineNames }: Station, key: string): boolean {
  if (lineNames.length === 1) return SURNAME_LIKE_KEY.test(key) || SHORT_PHONETIC_KEY.test(key);
  return SHORT_PHONETIC_KEY.test(key) && key !== toSearchKey(name);
}
