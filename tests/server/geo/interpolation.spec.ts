import { interpolateCurve, type Curve } from '@server/geo/interpolation';

const CURVE: Curve = [
  [10, 100],
  [20, 200],
];

it.each([
  ['before the first point', 5, 100],
  ['between two points', 12, 120],
  ['after the last point', 25, 200],
])('evaluates a curve %s', (_description, input, expectedOutput) => {
  expect(interpolateCurve(CURVE, input)).toBe(expectedOutput);
});
