// Usage: npm run data:import-prices. Loads every archive in OPEN_DATA_DIRECTORY/actual-prices into DATABASE_URL.
import {Worker} from 'node:worker_threads';

// The import retains one batch of rows, but V8 sizes a heap by the machine's memory unless a worker limits it.
const RESOURCE_LIMITS = {maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 128};

const worker = new Worker(new URL('modules/prices/import-worker.ts', import.meta.url), {
  resourceLimits: RESOURCE_LIMITS,
});
worker.on('exit', (exitCode) => {
  process.exitCode = exitCode;
});
