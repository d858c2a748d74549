// Child process of train.ts. Its argument is the shard's seed.
import sharp from 'sharp';
import {extractSamples} from './extract-samples.ts';

sharp.concurrency(1);
process.send?.(await extractSamples(Number(process.argv[2])));
