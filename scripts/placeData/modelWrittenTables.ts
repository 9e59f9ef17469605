import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { readCsvTable } from '@server/text/readCsvTable';

const TABLE_DIRECTORY = join(__dirname, 'modelWritten');

const nameListSchema = z.string().transform((names) => names.split('|'));

/** `station` names a station near the point, for the cross-check in the tests; it can be empty. */
const pointSchema = z.object({
  municipality: z.string(),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  station: z.string(),
});
export type PointRow = z.infer<typeof pointSchema>;

const namedPointSchema = pointSchema.extend({ names: nameListSchema });
export type NamedPointRow = z.infer<typeof namedPointSchema>;

/** A `national` name is found on its own; a `local` one only as part of an address. */
const districtSchema = namedPointSchema.extend({ scope: z.enum(['national', 'local']) });

const airportSchema = z.object({
  iata_code: z.string(),
  municipality: z.string(),
  names: nameListSchema,
});

const stationAliasSchema = z.object({ station: z.string(), aliases: nameListSchema });

export function readMunicipalityPoints(): PointRow[] {
  return readCsvTable(join(TABLE_DIRECTORY, 'municipalityPoints.csv'), pointSchema);
}

export function readDistricts(): z.infer<typeof districtSchema>[] {
  return readCsvTable(join(TABLE_DIRECTORY, 'districts.csv'), districtSchema);
}

export function readFacilities(): NamedPointRow[] {
  const directory = join(TABLE_DIRECTORY, 'landmarks');
  return readdirSync(directory)
    .sort()
    .flatMap((fileName) => readCsvTable(join(directory, fileName), namedPointSchema));
}

export function readAirportNames(): z.infer<typeof airportSchema>[] {
  return readCsvTable(join(TABLE_DIRECTORY, 'airportNames.csv'), airportSchema);
}

export function readStationAliases(): z.infer<typeof stationAliasSchema>[] {
  return readCsvTable(join(TABLE_DIRECTORY, 'stationAliases.csv'), stationAliasSchema);
}
