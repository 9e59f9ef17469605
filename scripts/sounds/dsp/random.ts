import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Range = readonly [minimum: number, maximum: number];

export interface Random {
  drawUniform(range: Range): number;
  /** Every octave of the range is equally likely. Both bounds must be positive. */
  drawLogUniform(range: Range): number;
}

export function interpolateRange([minimum, maximum]: Range, fraction: number): number {
  return minimum + (maximum - minimum) * fraction;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    drawUniform: (range) => interpolateRange(range, uniformFloat64(generator)),
    drawLogUniform: ([minimum, maximum]) =>
      minimum * (maximum / minimum) ** uniformFloat64(generator),
  };
}
