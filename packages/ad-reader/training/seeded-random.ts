import {randomLcg} from 'd3-random';

export interface SeededRandom {
  /** From `min` to `max`, exclusive. */
  nextFloat(min: number, max: number): number;
  /** From `min` to `max`, inclusive. */
  nextInteger(min: number, max: number): number;
  nextBoolean(trueProbability: number): boolean;
  pickItem<Item>(items: ArrayLike<Item>): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

export function createSeededRandom(seed: number): SeededRandom {
  const nextUnitFloat = randomLcg(seed);
  const nextFloat = (min: number, max: number): number => min + nextUnitFloat() * (max - min);
  const nextInteger = (min: number, max: number): number => Math.floor(nextFloat(min, max + 1));
  return {
    nextFloat,
    nextInteger,
    nextBoolean: (trueProbability) => nextUnitFloat() < trueProbability,
    pickItem: (items) => items[nextInteger(0, items.length - 1)]!,
    shuffleItems: (items) =>
      items
        .map((item) => ({item, sortKey: nextUnitFloat()}))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({item}) => item),
  };
}
