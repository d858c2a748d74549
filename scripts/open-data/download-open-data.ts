import {existsSync} from 'node:fs';
import {join} from 'node:path';
import throttle from 'lodash/throttle.js';
import type {DateTime} from 'luxon';
import {downloadFile, HttpStatusError} from './download-file.ts';
import {replaceFile} from './replace-file.ts';
import {
  createFacilitySource,
  createPriceSource,
  createRoadNameSource,
  NotAnArchiveError,
  type Source,
} from './sources.ts';

const QUARTER_COUNT = 4;
const PROGRESS_INTERVAL_MS = 2000;

interface DownloadOptions {
  outputDirectory: string;
  urls: {overpass: string; roadNames: string; actualPrices: string};
  now: DateTime;
  log(message: string): void;
}

type Outcome = 'saved' | 'failed' | 'unpublished';

/** Downloads each file independently of the others, and returns the number of failures. */
export async function downloadOpenData(options: DownloadOptions): Promise<number> {
  const outcomes = [
    await downloadSource(createFacilitySource(options.urls.overpass), options),
    await downloadSource(createRoadNameSource(options.urls.roadNames), options),
    ...(await downloadQuarters(options)),
  ];
  return outcomes.filter((outcome) => outcome === 'failed').length;
}

/** Only the quarter that ended last can still be unpublished; one more older quarter then replaces it. */
async function downloadQuarters(options: DownloadOptions): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (let quarterOffset = 1; outcomes.length < QUARTER_COUNT; quarterOffset++) {
    const source = createPriceSource(options.urls.actualPrices, options.now.minus({quarters: quarterOffset}));
    const outcome = await downloadSource(source, options, {mayBeUnpublished: quarterOffset === 1});
    if (outcome !== 'unpublished') {
      outcomes.push(outcome);
    }
  }
  return outcomes;
}

async function downloadSource(
  {relativePath, request, processFile}: Source,
  {outputDirectory, log}: DownloadOptions,
  {mayBeUnpublished = false} = {},
): Promise<Outcome> {
  const filePath = join(outputDirectory, relativePath);
  const logProgress = throttle(
    (byteLength: number) => log(`${relativePath}: received ${(byteLength / 1_000_000).toFixed(1)} MB`),
    PROGRESS_INTERVAL_MS,
    {leading: false},
  );
  log(`${relativePath}: requesting from ${new URL(request.url).host}`);
  try {
    await replaceFile(filePath, async (temporaryPath) => {
      await downloadFile(request, temporaryPath, logProgress).finally(logProgress.flush);
      await processFile(temporaryPath);
    });
  } catch (error) {
    const hasPreviousFile = existsSync(filePath);
    if (mayBeUnpublished && !hasPreviousFile && isMissingArchiveError(error)) {
      log(`${relativePath}: not published yet`);
      return 'unpublished';
    }
    log(`${relativePath}: failed${hasPreviousFile ? ', previous file kept' : ''}: ${describeError(error as Error)}`);
    return 'failed';
  }
  log(`${relativePath}: saved`);
  return 'saved';
}

function isMissingArchiveError(error: unknown): boolean {
  return error instanceof NotAnArchiveError || (error instanceof HttpStatusError && error.status === 404);
}

/** `fetch` reports every network failure as a TypeError, with the reason in `cause`. */
function describeError(error: Error): string {
  return error instanceof TypeError && error.cause instanceof Error
    ? `${error.message} (${error.cause.message})`
    : error.message;
}
