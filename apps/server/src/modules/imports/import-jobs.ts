import {dirname} from 'node:path';
import {InvalidImageError} from '@viewing-notes/ad-reader/image/inspect-image';
import {IMPORT_TIMEOUT_MS} from '@viewing-notes/domain/api/imports';
import {isListingFound} from '@viewing-notes/domain/listing/listing-fields';
import {sql} from 'kysely';
import noop from 'lodash/noop.js';
import type {Services} from '../../dependencies.ts';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {findPendingImport, saveImportResult, type ImportResult, type PendingImport} from './import-queries.ts';
import {parseReaderPayload} from './parse-reader-payload.ts';

const IMPORT_RETENTION = '24 hours';
// An abort restarts the reader process, which takes longer than finishing a read of less than this interval.
const CANCELLATION_CHECK_INTERVAL_MS = 2000;

export const READ_IMPORT_JOB: JobDefinition<{importId: string}> = {
  name: 'read-import',
  queueOptions: {expireInSeconds: (2 * IMPORT_TIMEOUT_MS) / 1000},
  async run(services, {data: {importId}}) {
    const pendingImport = await findPendingImport(services.database, importId);
    if (pendingImport) {
      using monitor = monitorImport(services, pendingImport);
      await saveImportResult(services.database, importId, await readListing(services, pendingImport, monitor.signal));
    }
  },
};

export const DELETE_EXPIRED_IMPORTS_JOB: JobDefinition = {
  name: 'delete-expired-imports',
  cron: '*/10 * * * *',
  async run({database, storage}) {
    const expiredImports = await database
      .selectFrom('importJobs')
      .select(['id', 'imagePath'])
      .where('createdAt', '<=', sql<Date>`now() - ${IMPORT_RETENTION}::interval`)
      .execute();
    for (const {id, imagePath} of expiredImports) {
      // The prefix also matches the temporary file of an interrupted write.
      const paths = await storage.listFiles(dirname(imagePath));
      await Promise.all(paths.filter((path) => path.startsWith(imagePath)).map((path) => storage.deletePath(path)));
      await database.deleteFrom('importJobs').where('id', '=', id).execute();
    }
  },
};

/** `signal` aborts at the import's deadline, or once a request to any replica has cancelled it. */
function monitorImport({database}: Services, {id, remainingMs}: PendingImport): Disposable & {signal: AbortSignal} {
  const controller = new AbortController();
  async function abortUnlessPending(): Promise<void> {
    if (!(await findPendingImport(database, id))) {
      controller.abort(new Error('The import is no longer pending'));
    }
  }
  const deadlineTimer = setTimeout(() => controller.abort(), remainingMs);
  const cancellationTimer = setInterval(() => abortUnlessPending().catch(noop), CANCELLATION_CHECK_INTERVAL_MS);
  return {
    signal: controller.signal,
    [Symbol.dispose]() {
      clearTimeout(deadlineTimer);
      clearInterval(cancellationTimer);
    },
  };
}

/** Never rejects, so that the queue does not retry an image that crashed the reader. */
async function readListing(
  services: Services,
  {userId, imagePath}: PendingImport,
  signal: AbortSignal,
): Promise<ImportResult> {
  try {
    const payload = await services.imageReader.readImage(services.storage.getAbsolutePath(imagePath), signal);
    const extracted = parseReaderPayload(payload);
    return isListingFound(extracted) ? {state: 'done', extracted} : {state: 'failed', error: 'no_listing'};
  } catch (error) {
    if (signal.aborted) {
      return {state: 'failed', error: 'timeout'};
    }
    if (error instanceof InvalidImageError) {
      return {state: 'failed', error: 'image_corrupt'};
    }
    services.logger.error({err: error}, 'ImageReader failed');
    services.errorReporter.reportError(error, {operation: READ_IMPORT_JOB.name, userId});
    return {state: 'failed', error: 'reader_failed'};
  }
}
