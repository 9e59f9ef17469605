import { buildPolylinePath, getPointOnCircle } from '~/components/artwork/paths';

const RING_STAR_COUNT = 10;

/** The ring is drawn in a square of this side and scaled to its `size`. */
export const RING_VIEW_BOX_SIZE = 100;
const RING_CENTER = RING_VIEW_BOX_SIZE / 2;
const RING_RADIUS = 37.3;
export const RING_STROKE_WIDTH = 5.6;
export const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

const STAR_ORBIT_RADIUS = 45.8;
const STAR_TIP_RADIUS = 3.6;
const STAR_NOTCH_RADIUS = 1.75;
const STAR_VERTEX_COUNT = 10;

/** Starts at the top and runs clockwise. */
export const RING_PATH = `M${RING_CENTER} ${RING_CENTER - RING_RADIUS}${buildHalfCircle(1)}${buildHalfCircle(-1)}`;

function buildHalfCircle(directionY: 1 | -1): string {
  return `a${RING_RADIUS} ${RING_RADIUS} 0 0 1 0 ${2 * RING_RADIUS * directionY}`;
}

/** Each star stands at the progress that earns it, so the last one is at the top. */
function buildStarPath(starIndex: number): string {
  const ringCenter = { x: RING_CENTER, y: RING_CENTER };
  const center = getPointOnCircle(ringCenter, STAR_ORBIT_RADIUS, (starIndex + 1) / RING_STAR_COUNT);
  const vertices = Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => {
    const radius = index % 2 === 0 ? STAR_TIP_RADIUS : STAR_NOTCH_RADIUS;
    return getPointOnCircle(center, radius, index / STAR_VERTEX_COUNT);
  });
  return `${buildPolylinePath(vertices)}Z`;
}

export const STAR_PATHS = Array.from({ length: RING_STAR_COUNT }, (_, index) =>
  buildStarPath(index),
);
