import { readFileSync } from 'node:fs';
import type { Feature, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { z } from 'zod';
import type { Coordinate } from '@contracts/common';
import type { Coastline } from '@server/geo/LandMap';
import { offsetCoordinate, roundCoordinate } from './coordinates';
import { circleSchema, readSourceTable } from './readSourceTable';

/** ISO 3166-1 numeric. */
const JAPAN_COUNTRY_ID = '392';
const CIRCLE_VERTEX_COUNT = 8;

export function buildCoastlines(): Coastline[] {
  const addedIslands = readSourceTable('addedIslands.csv', circleSchema).map(drawCircle);
  return [...readNaturalEarthIslands(), ...addedIslands].map((ring) =>
    ring.map(roundCoordinate).map(({ lat, lon }) => [lon, lat]),
  );
}

function readNaturalEarthIslands(): Coordinate[][] {
  const topology = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  const geometry = topology.objects.countries.geometries.find(
    ({ id }: { id: string }) => id === JAPAN_COUNTRY_ID,
  );
  const japan = feature(topology, geometry) as Feature as Feature<MultiPolygon>;
  return japan.geometry.coordinates.map(([outerRing]) =>
    outerRing.map(([lon, lat]) => ({ lat, lon })),
  );
}

function drawCircle({ radiusKm, ...center }: z.infer<typeof circleSchema>): Coordinate[] {
  return Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return offsetCoordinate(center, radiusKm * Math.sin(angle), radiusKm * Math.cos(angle));
  });
}
