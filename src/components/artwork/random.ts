import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { congruential32 } from 'pure-rand/generator/congruential32';

export type Random = (min: number, max: number) => number;

/** A fixed `seed` keeps a scattered pattern the same on every render. */
export function createRandom(seed: number): Random {
  const generator = congruential32(seed);
  return (min, max) => min + (max - min) * uniformFloat32(generator);
}
