import type { Coordinate } from '@contracts/common';
import { PointIndex } from '@server/geo/PointIndex';
import { loadPlaceTable, type Municipality } from '@server/places/placeTables';
import { loadForecastAreas, type ForecastArea } from './forecastAreas';

/** Shorter than the distance from Tsushima to Korea and from Hokkaido to Sakhalin. */
const MAX_POINT_DISTANCE_KM = 45;
const PREFECTURE_CODE_LENGTH = 2;

interface AreaPoint extends Coordinate {
  area: ForecastArea;
}

/** Returns the area of the nearest municipality or listed district; undefined outside Japan. */
type AreaLocator = (coordinate: Coordinate) => ForecastArea | undefined;

export function createAreaLocator(): AreaLocator {
  const areas = loadForecastAreas();
  const districtPoints = areas.flatMap((area) =>
    (area.districts ?? []).map(({ lat, lon }) => ({ lat, lon, area })),
  );
  const index = new PointIndex([...assignMunicipalities(areas), ...districtPoints]);
  return (coordinate) =>
    index.findNearest(coordinate, { maxCount: 1, radiusKm: MAX_POINT_DISTANCE_KM }).at(0)?.area;
}

/** Gives each municipality the area of the nearest listed town in its prefecture. */
function assignMunicipalities(areas: ForecastArea[]): AreaPoint[] {
  const municipalities = loadPlaceTable('municipalities');
  const prefectureCodes = new Set(areas.map(({ code }) => code.slice(0, PREFECTURE_CODE_LENGTH)));
  return [...prefectureCodes].flatMap((prefectureCode) =>
    assignWithinPrefecture(
      municipalities.filter(({ code }) => code.startsWith(prefectureCode)),
      areas.filter(({ code }) => code.startsWith(prefectureCode)),
    ),
  );
}

function assignWithinPrefecture(
  municipalities: Municipality[],
  areas: ForecastArea[],
): AreaPoint[] {
  const townIndex = new PointIndex(
    areas.flatMap((area) =>
      area.towns
        .flatMap((town) => findTownWithWards(municipalities, town))
        .map(({ lat, lon }) => ({ lat, lon, area })),
    ),
  );
  return municipalities.map(({ lat, lon }) => {
    const [{ area }] = townIndex.findNearest({ lat, lon }, { maxCount: 1 });
    return { lat, lon, area };
  });
}

/** `town` omits the county (郡). In the table, the name of a ward starts with that of its city. */
function findTownWithWards(municipalities: Municipality[], town: string): Municipality[] {
  const matches = municipalities.filter(
    ({ name }) => name.startsWith(town) || name.endsWith(`郡${town}`),
  );
  if (matches.length === 0) {
    throw new Error(`The forecast area table lists the unknown town "${town}"`);
  }
  return matches;
}
