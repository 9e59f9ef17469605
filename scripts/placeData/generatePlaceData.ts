// Usage: npm run generate:places
// Rebuilds the JSON tables in server/data/places. Run it after generate:travel, whose stations it reads.
import { writeJsonTable } from '@scripts/writeJsonTable';
import { MunicipalityIndex } from '@server/places/address/MunicipalityIndex';
import { getPlaceTablePath, type PlaceTables } from '@server/places/placeTables';
import { buildLandmarks } from './landmarks';
import { buildMunicipalities } from './municipalities';
import { buildOrganizations } from './organizations';
import { readPostalRecords } from './postalRecords';
import { buildStationAliases } from './stationAliases';
import { buildTowns } from './towns';

function writePlaceTable<Name extends keyof PlaceTables>(
  tableName: Name,
  rows: PlaceTables[Name],
): void {
  writeJsonTable(getPlaceTablePath(tableName), rows);
}

const index = new MunicipalityIndex(buildMunicipalities());
const postalRecords = readPostalRecords(index);
writePlaceTable('municipalities', index.municipalities);
writePlaceTable('landmarks', buildLandmarks(index));
writePlaceTable('organizations', buildOrganizations(postalRecords));
writePlaceTable('stationAliases', buildStationAliases(postalRecords, index));
writePlaceTable('towns', buildTowns(postalRecords, index));
