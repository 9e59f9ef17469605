export const RING_STAR_COUNT = 10;

/** The ring is drawn in a square of this side and scaled to its `size`. */
export const RING_VIEW_BOX_SIZE = 100;
export const RING_CENTER = RING_VIEW_BOX_SIZE / 2;
export const RING_RADIUS = 36.5;
export const RING_STROKE_WIDTH = 6;
export const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

const STAR_ORBIT_RADIUS = 45.8;
const STAR_TIP_RADIUS = 3.2;
const STAR_NOTCH_RADIUS = 1.55;
const STAR_VERTEX_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

/** `turns` is measured clockwise from the top; 1 is a full circle. */
function getPointOnCircle(center: Point, radius: number, turns: number): Point {
  const angle = 2 * Math.PI * turns;
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}

/** Each star stands at the progress that earns it, so the last one is at the top. */
export function getStarCenter(starIndex: number): Point {
  const ringCenter = { x: RING_CENTER, y: RING_CENTER };
  return getPointOnCircle(ringCenter, STAR_ORBIT_RADIUS, (starIndex + 1) / RING_STAR_COUNT);
}

export function buildStarPath(starIndex: number): string {
  const center = getStarCenter(starIndex);
  const vertices = Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => {
    const radius = index % 2 === 0 ? STAR_TIP_RADIUS : STAR_NOTCH_RADIUS;
    const { x, y } = getPointOnCircle(center, radius, index / STAR_VERTEX_COUNT);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
