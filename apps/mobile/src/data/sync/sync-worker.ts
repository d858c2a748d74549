import random from 'lodash/random.js';
import type {SyncStatus} from '../account.ts';
import {ApiError, NetworkError} from '../api/api-errors.ts';

const INITIAL_BACKOFF_MS = 2000;
export const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

/** Runs one kind of sync work, one pass at a time, and schedules a retry when a pass fails. */
interface SyncWorker {
  /**
   * Resolves after a pass that started after this call; concurrent calls share that pass. It skips the remaining
   * backoff, but does nothing until a `Retry-After` has elapsed. Never rejects.
   */
  requestPass(): Promise<void>;
  getFailure(): SyncStatus['failure'];
}

export interface SyncWorkerOptions {
  /** Stops the worker permanently. */
  signal: AbortSignal;
  onRetryDue(): void;
  onFailureChange(): void;
  reportError(error: unknown): void;
}

export function createSyncWorker(runPass: () => Promise<void>, options: SyncWorkerOptions): SyncWorker {
  let latestPass = Promise.resolve();
  let isPassQueued = false;
  let failure: SyncStatus['failure'] = null;
  let consecutiveFailureCount = 0;
  let isThrottled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  options.signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function attemptPass(): Promise<void> {
    isPassQueued = false;
    if (isThrottled || options.signal.aborted) {
      return;
    }
    clearTimeout(retryTimer);
    try {
      await runPass();
      consecutiveFailureCount = 0;
      setFailure(null);
    } catch (error) {
      if (!options.signal.aborted) {
        handleFailure(error);
      }
    }
  }

  function handleFailure(error: unknown): void {
    const newFailure = classifyFailure(error);
    if (newFailure === 'device_storage' && failure !== newFailure) {
      options.reportError(error);
    }
    scheduleRetry(error instanceof ApiError ? error.retryAfterMs : null);
    setFailure(newFailure);
  }

  function scheduleRetry(retryAfterMs: number | null): void {
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** consecutiveFailureCount, MAX_BACKOFF_MS);
    const delayMs = Math.max(random(backoffMs / 2, backoffMs), Math.min(retryAfterMs ?? 0, MAX_RETRY_AFTER_MS));
    consecutiveFailureCount += 1;
    isThrottled = retryAfterMs !== null;
    retryTimer = setTimeout(() => {
      isThrottled = false;
      options.onRetryDue();
    }, delayMs);
  }

  function setFailure(newFailure: SyncStatus['failure']): void {
    if (newFailure !== failure) {
      failure = newFailure;
      options.onFailureChange();
    }
  }

  return {
    requestPass() {
      if (!isPassQueued) {
        isPassQueued = true;
        latestPass = latestPass.then(attemptPass);
      }
      return latestPass;
    },
    getFailure: () => failure,
  };
}

/** Apart from requests, a pass only reads and writes SQLite and files. */
function classifyFailure(error: unknown): SyncStatus['failure'] {
  if (error instanceof NetworkError) {
    return 'network';
  }
  return error instanceof ApiError ? 'server' : 'device_storage';
}
