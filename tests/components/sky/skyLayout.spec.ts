import { calculateSkyLayout } from '~/components/sky/skyLayout';

describe.each([
  [320, 280],
  [390, 340],
  [1180, 340],
  [390, 844],
  [1180, 820],
])('a sky of %i by %i', (width, height) => {
  const { celestialCenter } = calculateSkyLayout(width, height);

  test('keeps the moon in the right fifth', () => {
    expect(celestialCenter.x / width).toBeGreaterThan(0.8);
  });

  test('keeps the moon below the header button', () => {
    expect(celestialCenter.y).toBeGreaterThan(115);
  });
});
