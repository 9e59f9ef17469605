import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const SEED = 1;

export type ItemSampler = <Item>(items: Item[]) => Item;

/** Each sampler draws the same sequence of indexes on every run. */
export function createItemSampler(): ItemSampler {
  const generator = mersenne(SEED);
  return (items) => items[uniformInt(generator, 0, items.length - 1)];
}
