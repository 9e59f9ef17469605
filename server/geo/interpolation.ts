import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from './distance';

/** Points of a piecewise linear function, in ascending order of input. */
export type Curve = [input: number, output: number][];

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** The curve is constant before its first point and after its last. */
export function interpolateCurve(curve: Curve, input: number): number {
  const nextIndex = curve.findIndex((point) => point[0] > input);
  if (nextIndex === 0) return curve[0][1];
  if (nextIndex < 0) return curve[curve.length - 1][1];
  const start = curve[nextIndex - 1];
  const end = curve[nextIndex];
  return interpolateValue(start[1], end[1], (input - start[0]) / (end[0] - start[0]));
}

/** Splits a straight segment into equal parts of at most `stepKm` and returns their midpoints. */
export function sampleSegment(from: Coordinate, to: Coordinate, stepKm: number): Coordinate[] {
  const count = Math.max(1, Math.ceil(calculateDistanceKm(from, to) / stepKm));
  return Array.from({ length: count }, (_, index) => ({
    lat: interpolateValue(from.lat, to.lat, (index + 0.5) / count),
    lon: interpolateValue(from.lon, to.lon, (index + 0.5) / count),
  }));
}
