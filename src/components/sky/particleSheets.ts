import type { WeatherCode } from '@contracts/weather';
import type { Point } from '~/components/artwork/paths';
import { createRandom } from '~/components/artwork/random';

/** A sheet's pattern repeats at this vertical distance, which is also its fall in one loop. */
export const PATTERN_HEIGHT = 280;

/** All the raindrops or snowflakes at one distance from the viewer. */
export interface ParticleSheet {
  kind: 'drop' | 'flake';
  /** The length of a drop, or the radius of a flake. */
  size: number;
  /** The mean distance between particles. */
  spacing: number;
  /** The leftward distance per unit of fall. */
  slant: number;
  opacity: number;
  loopMs: number;
}

/** From far to near: nearer particles are larger, sparser and faster. */
export const PARTICLE_SHEETS: Record<WeatherCode, ParticleSheet[]> = {
  clear: [],
  cloud: [],
  rain: [
    { kind: 'drop', size: 11, spacing: 24, slant: 0.12, opacity: 0.5, loopMs: 1300 },
    { kind: 'drop', size: 19, spacing: 44, slant: 0.12, opacity: 0.65, loopMs: 850 },
    { kind: 'drop', size: 32, spacing: 80, slant: 0.12, opacity: 0.8, loopMs: 560 },
  ],
  snow: [
    { kind: 'flake', size: 1, spacing: 28, slant: 0.05, opacity: 0.7, loopMs: 24_000 },
    { kind: 'flake', size: 1.7, spacing: 50, slant: 0.1, opacity: 0.9, loopMs: 15_000 },
    { kind: 'flake', size: 2.6, spacing: 92, slant: 0.15, opacity: 0.8, loopMs: 9000 },
  ],
  storm: [
    { kind: 'drop', size: 15, spacing: 20, slant: 0.3, opacity: 0.38, loopMs: 900 },
    { kind: 'drop', size: 34, spacing: 52, slant: 0.34, opacity: 0.55, loopMs: 470 },
  ],
};

/** Returns positions that map onto themselves after a fall of `PATTERN_HEIGHT` along the slant. */
export function scatterParticles(
  { spacing, slant }: ParticleSheet,
  width: number,
  height: number,
): Point[] {
  const random = createRandom(spacing);
  const patternWidth = width + slant * height;
  const particleCount = Math.round((patternWidth * PATTERN_HEIGHT) / spacing ** 2);
  const positions: Point[] = [];
  for (let index = 0; index < particleCount; index++) {
    const startX = (patternWidth * random(index, index + 1)) / particleCount;
    for (let y = random(-PATTERN_HEIGHT, 0); y < height; y += PATTERN_HEIGHT) {
      positions.push({ x: startX - slant * y, y });
    }
  }
  return positions.filter(({ y }) => y > -spacing);
}
