import { PATTERN_HEIGHT, scatterParticles } from '~/components/sky/particleSheets';

function listVisiblePositions(positions) {
  return positions
    .filter(({ y }) => y > 280 && y < 620)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .sort();
}

it('the last frame of a fall shows the same particles as the first', () => {
  const positions = scatterParticles({ spacing: 40, slant: 0.25 }, 460, 620);
  const fallenPositions = positions.map(({ x, y }) => ({
    x: x - 0.25 * PATTERN_HEIGHT,
    y: y + PATTERN_HEIGHT,
  }));

  expect(listVisiblePositions(fallenPositions)).toEqual(listVisiblePositions(positions));
});

it('slanted rain reaches the bottom right corner of a tall sky', () => {
  const positions = scatterParticles({ spacing: 20, slant: 0.3 }, 400, 1100);

  expect(positions.some(({ x, y }) => x > 350 && x < 400 && y > 1050)).toBe(true);
});
