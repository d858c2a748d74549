import type {NetworkService} from '../../platform/device-services.ts';
import type {SyncController} from '../account.ts';
import type {AccountContext} from '../account-context.ts';
import {NetworkError} from '../api/api-errors.ts';
import {countPendingRecords} from '../outbox/outbox-rows.ts';
import {readSetting} from '../settings/setting-rows.ts';
import {pullChanges} from './pull-changes.ts';
import {pushEntry} from './push-entry.ts';
import {isIsolatedFailure, pushOutbox} from './push-outbox.ts';
import {createSyncWorker, type SyncWorkerOptions} from './sync-worker.ts';
import {downloadThumbnails} from './transfer-photos.ts';

const RECORD_KINDS = ['content', 'publish', 'deletion', 'save', 'save_removal', 'profile'] as const;

/**
 * Each sync runs four workers in order of urgency. Syncs overlap and each worker has its own backoff, so a switch to
 * private never waits for an earlier sync's requests, and text never waits for a photo.
 */
export function createSyncController(
  context: AccountContext,
  network: NetworkService,
  options: Omit<SyncWorkerOptions, 'onRetryDue'>,
): SyncController {
  const {database} = context;
  const runningTasks = new Set<Promise<void>>();
  const workerOptions: SyncWorkerOptions = {...options, onRetryDue: () => void syncNow()};

  const privacyWorker = createSyncWorker(
    () => pushOutbox(database, ['unpublish'], (entry) => pushEntry(context, entry)),
    workerOptions,
  );
  const recordWorker = createSyncWorker(() => syncRecords(context, network), workerOptions);
  const thumbnailWorker = createSyncWorker(() => downloadThumbnails(context), workerOptions);
  const uploadWorker = createSyncWorker(
    () =>
      pushOutbox(database, ['upload'], async (entry) => {
        await pushEntry(context, entry);
        void trackTask(thumbnailWorker.requestPass());
      }),
    workerOptions,
  );

  async function runWorkers(): Promise<void> {
    await privacyWorker.requestPass();
    await recordWorker.requestPass();
    if (recordWorker.getFailure() !== 'network') {
      void trackTask(uploadWorker.requestPass());
      void trackTask(thumbnailWorker.requestPass());
    }
  }

  function trackTask(task: Promise<void>): Promise<void> {
    runningTasks.add(task);
    return task.finally(() => runningTasks.delete(task));
  }

  function syncNow(): Promise<void> {
    return trackTask(runWorkers());
  }

  return {
    syncNow,
    async waitUntilIdle() {
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks);
      }
    },
    getStatus: () => ({
      pendingCount: countPendingRecords(database),
      failure: privacyWorker.getFailure() ?? recordWorker.getFailure() ?? uploadWorker.getFailure(),
    }),
    hasPulledChanges: () => readSetting(database, 'changeCursor') !== null,
    subscribeToRejections: context.rejections.subscribe,
  };
}

/** Pushes and pulls never overlap, so each response describes a record at least as new as the stored one. */
async function syncRecords(context: AccountContext, network: NetworkService): Promise<void> {
  if (!network.isOnline()) {
    throw new NetworkError('the device is offline');
  }
  try {
    await pushOutbox(context.database, RECORD_KINDS, (entry) => pushEntry(context, entry));
  } catch (error) {
    if (isIsolatedFailure(error)) {
      await pullChanges(context);
    }
    throw error;
  }
  await pullChanges(context);
}
