// Usage: npm run generate:travel
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { lines } from 'japan-train-data';
import { calculateDistanceKm } from '@server/geo/distance';
import type { Station } from '@server/rail/stations';

const SAME_STATION_RADIUS_KM = 1;

const stations: Station[] = [];
for (const line of new Map(lines.map((entry) => [entry.id, entry])).values()) {
  for (const { name, location } of line.stations) {
    const coordinate = { lat: location.lat, lon: location.lng };
    const station = stations.find(
      (entry) =>
        entry.name === name.ja && calculateDistanceKm(entry, coordinate) < SAME_STATION_RADIUS_KM,
    );
    if (station) station.lineNames.push(line.name.ja);
    else stations.push({ name: name.ja, ...coordinate, aliases: [], lineNames: [line.name.ja] });
  }
}
writeFileSync(
  join(__dirname, '../../server/data/rail/stations.json'),
  `[\n${stations.map((station) => JSON.stringify(station)).join(',\n')}\n]\n`,
);
