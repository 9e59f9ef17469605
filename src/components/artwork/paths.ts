import { createRandom, type Random } from './random';

export interface Point {
  x: number;
  y: number;
}

export function buildPolylinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

/** Joins `count` shapes into one path, because every SVG element is a native view. */
export function repeatPath(count: number, buildPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildPath(index)).join('');
}

/** Like `repeatPath`, with random numbers that are the same on every call. */
export function scatterPath(
  count: number,
  buildPath: (random: Random, index: number) => string,
): string {
  const random = createRandom(count);
  return repeatPath(count, (index) => buildPath(random, index));
}

/** `turns` is measured clockwise from the top; 1 is a full circle. */
export function getPointOnCircle(center: Point, radius: number, turns: number): Point {
  const angle = 2 * Math.PI * turns;
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}

export function buildSpokesPath(center: Point, radii: [number, number], count: number): string {
  return repeatPath(count, (index) =>
    buildPolylinePath(radii.map((radius) => getPointOnCircle(center, radius, index / count))),
  );
}

export function buildEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const roundedRadiusX = Number(radiusX.toFixed(2));
  const arc = `a${roundedRadiusX} ${radiusY.toFixed(2)} 0 1 0`;
  return `M${(x - radiusX).toFixed(1)} ${y.toFixed(1)}${arc} ${2 * roundedRadiusX} 0${arc} ${-2 * roundedRadiusX} 0Z`;
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  return buildEllipsePath(x, y, radius, radius);
}

export function buildStarFieldPath(count: number, width: number, height: number): string {
  return scatterPath(count, (random) =>
    buildCirclePath(random(0, width), random(0, height), random(0.4, 1.3)),
  );
}

/** A blade of grass whose tip bends sideways by `lean`. */
export function buildGrassPath(x: number, baseY: number, height: number, lean: number): string {
  return `M${x} ${baseY}q0 ${-0.7 * height} ${lean} ${-height}Q${x + 4} ${baseY - 0.65 * height} ${x + 5} ${baseY}Z`;
}

/** A waning crescent, the phase that stands in the sky at dawn. */
export function buildCrescentPath(x: number, y: number, radius: number): string {
  const upperTip = `${x} ${y - radius}`;
  const lowerTip = `${x + 0.8 * radius} ${y + 0.6 * radius}`;
  const innerRadius = 0.9 * radius;
  return `M${upperTip}A${radius} ${radius} 0 1 0 ${lowerTip}A${innerRadius} ${innerRadius} 0 0 1 ${upperTip}Z`;
}

/** A star with four points. */
export function buildSparklePath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}

/** The right edge of a cedar of height 1, from its tip to its base. */
const CEDAR_PROFILE = [
  [0, 1],
  [0.12, 0.68],
  [0.06, 0.69],
  [0.19, 0.38],
  [0.11, 0.39],
  [0.26, 0],
];

export function buildCedarPath(x: number, baseY: number, height: number): string {
  const getEdge = (direction: number): Point[] =>
    CEDAR_PROFILE.map(([offset, level]) => ({
      x: x + direction * offset * height,
      y: baseY - level * height,
    }));
  return `${buildPolylinePath([...getEdge(1), ...getEdge(-1).reverse()])}Z`;
}

/** A streak that tapers upwards to `x`, `y`; `slant` is the leftward distance per unit of fall. */
export function buildRaindropPath(x: number, y: number, length: number, slant: number): string {
  const head = { x: x - slant * length, y: y + length };
  return `${buildPolylinePath([{ x, y }, head, { x: head.x + 0.6 + length / 32, y: head.y }])}Z`;
}
