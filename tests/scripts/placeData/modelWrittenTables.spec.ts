// Cross-checks the model-written tables against the published stations and municipality points.
import { buildLandmarks } from '@scripts/placeData/landmarks';
import {
  type PointRow,
  readDistricts,
  readFacilities,
  readMunicipalityPoints,
  readStationAliases,
} from '@scripts/placeData/modelWrittenTables';
import { buildMunicipalities, getMunicipality } from '@scripts/placeData/municipalities';
import { calculateDistanceKm } from '@server/geo/distance';
import { MunicipalityIndex } from '@server/places/address/MunicipalityIndex';
import { MultiMap } from '@server/places/MultiMap';
import { loadPlaceTable } from '@server/places/placeTables';
import { loadStations, type Station } from '@server/rail/stations';
import { calculateQuantile } from '~/domain/statistics';

const index = new MunicipalityIndex(loadPlaceTable('municipalities'));
const stationsByName = new MultiMap<string, Station>();
for (const station of loadStations()) stationsByName.add(station.name, station);

function getStationDistanceKm(row: PointRow) {
  return Math.min(
    ...stationsByName.get(row.station).map((station) => calculateDistanceKm(row, station)),
  );
}

it.each<[string, PointRow[]]>([
  ['facility', readFacilities()],
  ['district', readDistricts()],
  ['municipal office', readMunicipalityPoints()],
])('places each %s within 3 km of its station', (_kind, rows) => {
  expect(rows.filter((row) => row.station !== '' && getStationDistanceKm(row) > 3)).toEqual([]);
});

it('places half of the facilities within 500 m of their station', () => {
  const distancesKm = readFacilities()
    .filter(({ station }) => station !== '')
    .map(getStationDistanceKm);

  expect(calculateQuantile(distancesKm, 0.5)).toBeLessThan(0.5);
});

it('places each landmark and airport within 25 km of its municipal office', () => {
  const distantLandmarks = loadPlaceTable('landmarks').filter(
    (landmark) => calculateDistanceKm(landmark, getMunicipality(index, landmark.address)) > 25,
  );

  expect(distantLandmarks).toEqual([]);
});

it('places each ward within 25 km of its city office', () => {
  const distantWards = index.municipalities.flatMap((city) =>
    index.listWards(city).filter((ward) => calculateDistanceKm(ward, city) > 25),
  );

  expect(distantWards).toEqual([]);
});

it('gives aliases only to existing stations', () => {
  expect(readStationAliases().filter(({ station }) => !stationsByName.has(station))).toEqual([]);
});

it('bundles the current municipality points', () => {
  expect(loadPlaceTable('municipalities')).toEqual(buildMunicipalities());
});

it('bundles the current landmarks', () => {
  expect(loadPlaceTable('landmarks')).toEqual(buildLandmarks(index));
});
