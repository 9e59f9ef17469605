import { calculateSkyLayout } from '~/components/sky/skyLayout';

const HEADER_SIZES = [
  [320, 260],
  [390, 340],
  [1180, 340],
];
const SCREEN_SIZES = [
  [320, 568],
  [390, 844],
  [820, 1180],
  [1180, 820],
];

it.each([...HEADER_SIZES, ...SCREEN_SIZES])(
  'a sky of %i by %i keeps the moon in its right fifth',
  (width, height) => {
    expect(calculateSkyLayout(width, height).celestialCenter.x / width).toBeGreaterThan(0.8);
  },
);

it.each(HEADER_SIZES)('a header of %i by %i keeps the moon below its button', (width, height) => {
  expect(calculateSkyLayout(width, height).celestialCenter.y).toBeGreaterThan(110);
});

it.each(SCREEN_SIZES)(
  'a screen of %i by %i keeps the horizon above its lowest third',
  (width, height) => {
    expect(calculateSkyLayout(width, height).horizonY / height).toBeLessThan(0.66);
  },
);

it.each(SCREEN_SIZES)('a screen of %i by %i keeps the moon above its text', (width, height) => {
  expect(calculateSkyLayout(width, height).celestialCenter.y / height).toBeLessThan(0.15);
});
