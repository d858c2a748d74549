// Usage: npm run ad:train. Trains the Traditional Chinese output layer and overwrites the files in model/.
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import {fork} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {CLASSES_URL, PARAMETERS_URL} from '../src/recognition/output-layer.ts';
import {CLASS_TEXTS} from './character-set.ts';
import type {Sample} from './extract-samples.ts';
import {fitOutputLayer} from './fit-output-layer.ts';
import {findMissingFamilies, TRAINING_FAMILIES} from './fonts.ts';
import {createSeededRandom} from './seeded-random.ts';
import {readStockOutputLayer} from './stock-output-layer.ts';

const SHARD_COUNT = 24;
const PROCESS_COUNT = 2;

/** Extraction in two worker threads crashes in native code, so each shard gets a process. */
function extractSamplesInChild(seed: number): Promise<Sample[]> {
  return new Promise((resolve, reject) => {
    fork(new URL('extract-child.ts', import.meta.url), [String(seed)], {serialization: 'advanced'})
      .once('message', resolve)
      .once('close', (exitCode) => reject(new Error(`Shard ${seed} ended with exitCode ${exitCode} and no samples`)));
  });
}

const missingFamilies = findMissingFamilies(TRAINING_FAMILIES);
if (missingFamilies.length > 0) {
  console.error(`Missing font families: ${missingFamilies.join(', ')}. docs/ad-reader.md lists their packages.`);
  process.exit(1);
}

const shards: Sample[][] = [];
for (const seeds of chunk(range(1, SHARD_COUNT + 1), PROCESS_COUNT)) {
  shards.push(...(await Promise.all(seeds.map(extractSamplesInChild))));
  console.log(`Extracted shard ${shards.length} of ${SHARD_COUNT}`);
}

const parameters = await fitOutputLayer(shards.flat(), await readStockOutputLayer(), {
  epochCount: 4,
  learningRate: 0.007,
  random: createSeededRandom(0),
  onEpochEnd: (epochIndex, meanLoss) => console.log(`Epoch ${epochIndex + 1}: mean loss ${meanLoss.toFixed(4)}`),
});
await writeFile(CLASSES_URL, CLASS_TEXTS.join('\n'));
await writeFile(PARAMETERS_URL, parameters);
