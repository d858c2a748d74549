import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import type {ImportJob} from '@viewing-notes/domain/api/imports';
import type {TestUser} from './api-client.ts';

/** The app's shortest polling interval. */
const POLLING_INTERVAL_MS = 100;

export function startImport(user: TestUser, image: Uint8Array, jobId: string = randomUUID()): Promise<ImportJob> {
  return user.fetchBody('PUT', `/v1/imports/${jobId}`, image);
}

/** Polls until the job is done or has failed. The server's deadline bounds the wait. */
export async function waitForImport(user: TestUser, jobId: string): Promise<ImportJob> {
  for (;;) {
    const job: ImportJob = await user.fetchBody('GET', `/v1/imports/${jobId}`);
    if (job.state === 'done' || job.state === 'failed') {
      return job;
    }
    await sleep(POLLING_INTERVAL_MS);
  }
}

export async function runImport(user: TestUser, image: Uint8Array): Promise<ImportJob> {
  return waitForImport(user, (await startImport(user, image)).id);
}
