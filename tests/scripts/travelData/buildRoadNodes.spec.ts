import { buildRoadNodes } from '@scripts/travelData/buildRoadNodes';
import type { Road } from '@scripts/travelData/roads';
import { LandMap } from '@server/geo/LandMap';

/** Each town is the centre of an island; a strait of 2 km lies between them. */
const TOWNS = [
  { lat: 35, lon: 135 },
  { lat: 35, lon: 135.06 },
];
const COASTLINES = TOWNS.map(({ lat, lon }) => [
  [lon - 0.02, lat],
  [lon, lat - 0.02],
  [lon + 0.02, lat],
  [lon, lat + 0.02],
  [lon - 0.02, lat],
]);

function countComponents(roads: Road[]): number {
  const sources = { landMap: new LandMap(COASTLINES), coastlines: COASTLINES, settlements: TOWNS };
  const nodes = buildRoadNodes(sources, roads, () => ({ peakKmh: 30, offPeakKmh: 30 }));
  return new Set(nodes.map((node) => node.component)).size;
}

it('does not link the mesh across a strait', () => {
  expect(countComponents([])).toBe(2);
});

it('joins two islands by a listed road', () => {
  expect(countComponents([{ name: '連絡橋', roadClass: 'expressway', waypoints: TOWNS }])).toBe(1);
});
