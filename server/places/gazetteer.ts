import type { Database } from '@server/database/openDatabase';
import { loadStations } from '@server/rail/stations';
import { MunicipalityIndex } from './address/MunicipalityIndex';
import { OrganizationIndex } from './address/OrganizationIndex';
import { TownLocator } from './address/TownLocator';
import { createTownStore } from './address/townStore';
import type { MultiMap } from './MultiMap';
import { indexLandmarks, indexRegions } from './names/nameIndexes';
import { StationIndex } from './names/StationIndex';
import type { PlaceMatch } from './placeMatch';
import { loadPlaceTable } from './placeTables';

/** The indexes over the bundled tables and the imported towns. */
export interface Gazetteer {
  municipalities: MunicipalityIndex;
  towns: TownLocator;
  organizations: OrganizationIndex;
  stations: StationIndex;
  landmarksByKey: MultiMap<string, PlaceMatch>;
  regionsByKey: MultiMap<string, PlaceMatch>;
}

export function loadGazetteer(database: Database): Gazetteer {
  const municipalities = new MunicipalityIndex(loadPlaceTable('municipalities'));
  const towns = new TownLocator(loadPlaceTable('towns'), municipalities, createTownStore(database));
  return {
    municipalities,
    towns,
    organizations: new OrganizationIndex(loadPlaceTable('organizations'), municipalities, towns),
    stations: new StationIndex(loadStations(), loadPlaceTable('stationAliases'), municipalities),
    landmarksByKey: indexLandmarks(loadPlaceTable('landmarks')),
    regionsByKey: indexRegions(municipalities),
  };
}
