import type { Database } from '@server/database/openDatabase';
import { loadStations } from '@server/rail/stations';
import { BundledTownIndex } from './address/BundledTownIndex';
import { indexLocalities } from './address/localities';
import { MunicipalityIndex } from './address/MunicipalityIndex';
import { OrganizationIndex } from './address/OrganizationIndex';
import { TownLocator } from './address/TownLocator';
import { createTownStore } from './address/townStore';
import type { MultiMap } from './MultiMap';
import type { NameIndex } from './NameIndex';
import { indexLandmarks, indexRegions } from './names/nameIndexes';
import { StationIndex } from './names/StationIndex';
import type { PlaceMatch } from './placeMatch';
import { loadPlaceTable } from './placeTables';

/** The indexes over the bundled tables and the imported towns. */
export interface Gazetteer {
  municipalities: MunicipalityIndex;
  towns: BundledTownIndex;
  townLocator: TownLocator;
  organizations: OrganizationIndex;
  stations: StationIndex;
  landmarksByKey: NameIndex<PlaceMatch>;
  regionsByKey: MultiMap<string, PlaceMatch>;
}

export function loadGazetteer(database: Database): Gazetteer {
  const municipalities = new MunicipalityIndex(loadPlaceTable('municipalities'));
  const towns = new BundledTownIndex(loadPlaceTable('towns'), municipalities);
  const townLocator = new TownLocator(towns, municipalities, createTownStore(database));
  const landmarks = loadPlaceTable('landmarks');
  const localities = indexLocalities(municipalities, towns, landmarks);
  return {
    municipalities,
    towns,
    townLocator,
    organizations: new OrganizationIndex(
      loadPlaceTable('organizations'),
      municipalities,
      townLocator,
    ),
    stations: new StationIndex(loadStations(), loadPlaceTable('stationAliases'), localities),
    landmarksByKey: indexLandmarks(landmarks),
    regionsByKey: indexRegions(municipalities),
  };
}
