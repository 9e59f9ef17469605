import {
  buildCedarPath,
  buildPolylinePath,
  type Point,
  repeatPath,
} from '~/components/artwork/paths';
import { createRandom } from '~/components/artwork/random';

/** `x` runs from `-HORIZON_WIDTH` to 0 at the right edge; a narrower sky crops the left. */
export const HORIZON_WIDTH = 2400;

/** The `y` that is aligned with the layout's `horizonY`. */
export const SKYLINE_Y = 54;

/** The `y` at which the ridges end and the ground or the lake starts. */
export const SHORE_Y = 93;

const SAMPLE_INTERVAL = 4;

/** The middle and width of each group of buildings or trees. */
const TOWNS = [
  [-92, 110],
  [-560, 150],
  [-1010, 110],
];
const GROVES = [
  [-12, 44],
  [-196, 50],
  [-350, 80],
  [-690, 90],
  [-860, 60],
  [-1150, 110],
  [-1400, 120],
];
const BUILDING_SPACING = 12;
const MAX_FLOOR_COUNT = 4;
const FOUNDATION_HEIGHT = 2.5;
const FLOOR_HEIGHT = 3.6;
const MAX_HOUSE_FLOOR_COUNT = 2;
const CEDAR_SPACING = 4;
const CEDAR_HEIGHT = 19;

interface Placement extends Point {
  /** A height factor around 1. */
  size: number;
}

function getFarRidgeY(x: number): number {
  return 48 + 6 * Math.sin(x / 53 + 2.6) + 3 * Math.sin(x / 21 + 4) + 0.9 * Math.sin(x / 7.7);
}

function getMiddleRidgeY(x: number): number {
  return 64 + 7 * Math.sin(x / 67 + 3.6) + 2.5 * Math.sin(x / 27) + 0.5 * Math.sin(x / 9);
}

function getNearRidgeY(x: number): number {
  return 84 + 4 * Math.sin(x / 58 + 3.3) + 1.2 * Math.sin(x / 31);
}

function buildRidgePath(getY: (x: number) => number): string {
  const points = Array.from({ length: HORIZON_WIDTH / SAMPLE_INTERVAL + 1 }, (_, index) => {
    const x = index * SAMPLE_INTERVAL - HORIZON_WIDTH;
    return { x, y: getY(x) };
  });
  return `${buildPolylinePath(points)}V${SHORE_Y}H${-HORIZON_WIDTH}Z`;
}

/** Places objects along the near ridge; they are tallest in the middle of each group. */
function scatterOnNearRidge(groups: number[][], spacing: number): Placement[] {
  const random = createRandom(spacing);
  return groups.flatMap(([centerX, width]) =>
    Array.from({ length: Math.floor(width / spacing) }, (_, index) => {
      const offset = spacing * (index + random(0, 0.3));
      const x = centerX - width / 2 + offset;
      const size = 0.4 + random(0.1, 0.7) * Math.sin((Math.PI * offset) / width);
      return { x, y: getNearRidgeY(x) + 2, size };
    }),
  );
}

function countFloors(size: number): number {
  return Math.min(MAX_FLOOR_COUNT, Math.round(MAX_FLOOR_COUNT * size ** 2));
}

/** A house has a gabled roof, and a taller building has a flat one. */
function buildBuildingPath({ x, y, size }: Placement): string {
  const floorCount = countFloors(size);
  const roof = floorCount > MAX_HOUSE_FLOOR_COUNT ? 'h4v-1.5h3v1.5h2' : 'h-1l5.5-3.4 5.5 3.4h-1';
  return `M${x} ${y}v${-FOUNDATION_HEIGHT - FLOOR_HEIGHT * floorCount}${roof}V${y}Z`;
}

function buildWindowsPath({ x, y, size }: Placement, buildingIndex: number): string {
  return repeatPath(countFloors(size), (floorIndex) => {
    const columnIndex = (buildingIndex + floorIndex) % 2;
    const sillY = y - FOUNDATION_HEIGHT - FLOOR_HEIGHT * floorIndex - 1;
    return `M${x + 1.7 + 3.6 * columnIndex} ${sillY}h2v-1.5h-2Z`;
  });
}

const BUILDINGS = scatterOnNearRidge(TOWNS, BUILDING_SPACING);

export const HORIZON_PATHS = {
  mountain: 'M-222 58Q-164 44 -137 12l4-1 4 1.5 5-1 5 1Q-94 44 -40 58Z',
  mountainShadow: 'M-222 58Q-164 44 -137 12l4-1 2 .8Q-134 36 -158 58Z',
  snowCap:
    'M-151.5 26.5Q-143.5 20 -137 12l4-1 4 1.5 5-1 5 1Q-113 20 -105.5 26.5l-5-2.5-.5 3-5-5 1 7-4-5-1 3.5-3-6-1.5 9-3-6-2.5 3.5-1-6-5 7.5.5-5-5 3 1.5-4.5Z',
  farRidge: buildRidgePath(getFarRidgeY),
  middleRidge: buildRidgePath(getMiddleRidgeY),
  nearRidge: buildRidgePath(getNearRidgeY),
  cedars: scatterOnNearRidge(GROVES, CEDAR_SPACING)
    .map(({ x, y, size }) => buildCedarPath(x, y, CEDAR_HEIGHT * size))
    .join(''),
  buildings: BUILDINGS.map(buildBuildingPath).join(''),
  windows: BUILDINGS.map(buildWindowsPath).join(''),
};
