import {hash} from 'node:crypto';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

export function createSeededRandom(seed: string) {
  let drawCount = 0;

  function drawInteger(exclusiveMax: number) {
    drawCount += 1;
    return hash('sha256', `${seed}:${drawCount}`, 'buffer').readUInt32BE() % exclusiveMax;
  }

  function pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[drawInteger(items.length)];
  }

  return {
    drawInteger,
    pickItem,
    drawChance: (percent: number) => drawInteger(100) < percent,
    pickWeighted: <Key extends string>(weights: Record<Key, number>): Key =>
      pickItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
}
