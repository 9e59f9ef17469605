import {
  getNameStem,
  getShortName,
  toMunicipalityPlace,
} from '@server/places/address/municipality';
import type { MunicipalityIndex } from '@server/places/address/MunicipalityIndex';
import { MultiMap } from '@server/places/MultiMap';
import { NameIndex } from '@server/places/NameIndex';
import type { Evidence, PlaceMatch } from '@server/places/placeMatch';
import type { Landmark, Municipality } from '@server/places/placeTables';
import { toSearchKey } from '@server/places/text/searchKey';

export function indexLandmarks(landmarks: Landmark[]): NameIndex<PlaceMatch> {
  const matchesByKey = new NameIndex<PlaceMatch>();
  for (const { names, ...position } of landmarks) {
    const match: PlaceMatch = { place: { name: names[0], ...position }, evidence: 'explicit' };
    for (const name of names) matchesByKey.add(toSearchKey(name), match);
  }
  return matchesByKey;
}

/** Indexes the prefectures, and the municipalities by their names without 市, 区, 町 or 村. */
export function indexRegions(index: MunicipalityIndex): MultiMap<string, PlaceMatch> {
  const matchesByKey = new MultiMap<string, PlaceMatch>();
  for (const municipality of index.municipalities) {
    matchesByKey.add(toSearchKey(getNameStem(getShortName(municipality))), {
      place: toMunicipalityPlace(municipality),
      evidence: getStemEvidence(index, municipality),
    });
  }
  // The capital has the lowest code of its prefecture.
  const capitals = index.municipalities.filter(
    ({ prefecture }, rowIndex, rows) =>
      rowIndex === 0 || rows[rowIndex - 1].prefecture !== prefecture,
  );
  for (const { prefecture, lat, lon } of capitals) {
    const match: PlaceMatch = {
      place: { name: prefecture, address: prefecture, lat, lon, precision: 'prefecture' },
      evidence: 'partial',
    };
    matchesByKey.add(toSearchKey(prefecture), match);
    matchesByKey.add(toSearchKey(getNameStem(prefecture)), match);
  }
  return matchesByKey;
}

function getStemEvidence(index: MunicipalityIndex, municipality: Municipality): Evidence {
  if (index.listWards(municipality).length > 0) return 'explicit';
  return municipality.name.endsWith('市') ? 'local' : 'partial';
}
