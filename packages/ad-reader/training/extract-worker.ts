// Worker thread of train.ts. `workerData` is the shard's seed.
import {parentPort, workerData} from 'node:worker_threads';
import {extractSamples} from './extract-samples.ts';

parentPort!.postMessage(await extractSamples(workerData));
