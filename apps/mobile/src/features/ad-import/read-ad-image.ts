import {IMPORT_TIMEOUT_MS, type ImportJob} from '@viewing-notes/domain/api/imports';
import noop from 'lodash/noop.js';
import type {ApiClient} from '../../data/api/api-client.ts';
import {isTransientError} from '../../data/api/api-errors.ts';
import {createId} from '../../data/create-id.ts';

// Most images are read within a second, so polling starts fast and then backs off.
const FIRST_POLL_INTERVAL_MS = 100;
const MAX_POLL_INTERVAL_MS = 1000;
const POLL_BACKOFF_FACTOR = 1.15;

type ImportApi = Pick<ApiClient, 'startImport' | 'fetchImport' | 'cancelImport'>;

/**
 * Uploads the image and resolves with its finished job. A job without a result after IMPORT_TIMEOUT_MS resolves as
 * failed. Rejects when the upload fails. After `signal` aborts, it cancels the job and its outcome is meaningless.
 */
export async function readAdImage(api: ImportApi, imageUri: string, signal: AbortSignal): Promise<ImportJob> {
  const jobId = createId();
  try {
    return await waitForJob(api, await api.startImport(jobId, imageUri, signal), signal);
  } finally {
    if (signal.aborted) {
      // If this request fails, the server's deadline ends the job.
      api.cancelImport(jobId).catch(noop);
    }
  }
}

async function waitForJob(api: ImportApi, startedJob: ImportJob, signal: AbortSignal): Promise<ImportJob> {
  let job = startedJob;
  const polling = new AbortController();
  const timeoutId = setTimeout(() => polling.abort(), IMPORT_TIMEOUT_MS);
  signal.addEventListener('abort', () => polling.abort());
  try {
    let intervalMs = FIRST_POLL_INTERVAL_MS;
    while (job.state !== 'done' && job.state !== 'failed') {
      await new Promise<void>((resolve) => setTimeout(resolve, intervalMs));
      if (signal.aborted || polling.signal.aborted) {
        return {...job, state: 'failed', error: 'timeout'};
      }
      job = await pollJob(api, job, polling.signal);
      intervalMs = Math.min(intervalMs * POLL_BACKOFF_FACTOR, MAX_POLL_INTERVAL_MS);
    }
    return job;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Returns `job` unchanged after a transient failure, because the server continues to read the image. */
async function pollJob(api: ImportApi, job: ImportJob, signal: AbortSignal): Promise<ImportJob> {
  try {
    return await api.fetchImport(job.id, signal);
  } catch (error) {
    if (signal.aborted || isTransientError(error)) {
      return job;
    }
    throw error;
  }
}
