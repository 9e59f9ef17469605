// Usage: npm run generate:travel
// Rebuilds the JSON tables in server/data/rail and server/data/road.
import { writeJsonTable } from '@scripts/writeJsonTable';
import { COASTLINES_PATH, LandMap } from '@server/geo/LandMap';
import { LINES_PATH } from '@server/rail/lines';
import { STATIONS_PATH } from '@server/rail/stations';
import { ROAD_NODES_PATH } from '@server/travel/road/roadNetwork';
import { buildRoadNodes } from './buildRoadNodes';
import { buildStations } from './buildStations';
import { buildCoastlines } from './coastlines';
import { updateLines } from './lineUpdates';
import { readPackageLines } from './packageLines';
import { readTowns } from './population';
import { readRoads } from './roads';
import { createSpeedModel } from './roadSpeeds';

const updatedLines = updateLines(readPackageLines());
const stations = buildStations(updatedLines);
writeJsonTable(LINES_PATH, updatedLines.lines);
writeJsonTable(STATIONS_PATH, stations);

const coastlines = buildCoastlines();
const towns = readTowns();
const meshSources = {
  landMap: new LandMap(coastlines),
  coastlines,
  settlements: [...stations, ...towns],
};
writeJsonTable(COASTLINES_PATH, coastlines);
writeJsonTable(
  ROAD_NODES_PATH,
  buildRoadNodes(meshSources, readRoads(stations), createSpeedModel(towns)),
);
