import { calculateDistanceKm } from '@server/geo/distance';
import type { Station } from '@server/rail/stations';
import { STATION_RADIUS_KM, type UpdatedLines } from './lineUpdates';

/** Groups the stops of all lines into stations. */
export function buildStations({ lines, formerNames }: UpdatedLines): Station[] {
  const stationsByName = new Map<string, Station[]>();
  for (const line of lines) {
    for (const stop of line.stops) {
      // Operators spell one station differently: 市ケ谷 and 市ヶ谷.
      const normalizedName = stop.name.replaceAll('ヶ', 'ケ');
      const namesakes = stationsByName.get(normalizedName) ?? [];
      let station = namesakes.find((entry) => calculateDistanceKm(entry, stop) < STATION_RADIUS_KM);
      if (!station) {
        station = { ...stop, aliases: [], lineNames: [] };
        stationsByName.set(normalizedName, [...namesakes, station]);
      }
      station.lineNames.push(line.name);
      const alias = formerNames.get(stop) ?? stop.name;
      if (alias !== station.name && !station.aliases.includes(alias)) station.aliases.push(alias);
    }
  }
  return [...stationsByName.values()].flat();
}
