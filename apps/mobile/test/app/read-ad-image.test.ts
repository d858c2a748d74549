import {IMPORT_TIMEOUT_MS} from '@viewing-notes/domain/api/imports';
import {ApiError, NetworkError} from '../../src/data/api/api-errors.ts';
import {readAdImage} from '../../src/features/ad-import/read-ad-image.ts';

const READING_JOB = {id: 'job', state: 'reading', extracted: null, error: null};
const DONE_JOB = {...READING_JOB, state: 'done', extracted: {price: 18_000}};

let api;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  api = {
    startImport: jest.fn().mockResolvedValue(READING_JOB),
    fetchImport: jest.fn().mockResolvedValue(READING_JOB),
    cancelImport: jest.fn().mockResolvedValue(),
  };
  controller = new AbortController();
});

afterEach(() => jest.useRealTimers());

async function runImport() {
  const [job] = await Promise.all([readAdImage(api, 'file:///ad.png', controller.signal), jest.runAllTimersAsync()]);
  return job;
}

test('continues to poll after a lost response', async () => {
  api.fetchImport.mockRejectedValueOnce(new NetworkError()).mockResolvedValue(DONE_JOB);

  expect(await runImport()).toEqual(DONE_JOB);
});

test('fails within a second of the deadline when the job never finishes', async () => {
  const startTime = Date.now();

  expect(await runImport()).toMatchObject({state: 'failed', error: 'timeout'});
  expect(Date.now() - startTime).toBeLessThanOrEqual(IMPORT_TIMEOUT_MS + 1000);
});

test('aborts a stalled poll at the deadline', async () => {
  api.fetchImport.mockImplementation(
    (_jobId, signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  expect(await runImport()).toMatchObject({state: 'failed', error: 'timeout'});
});

test('sends no poll after the caller aborts', async () => {
  setTimeout(() => controller.abort(), 1);

  await runImport();

  expect(api.fetchImport).not.toHaveBeenCalled();
});

test('rejects when the server refuses a poll', async () => {
  const error = new ApiError(403, {error: {code: 'import_disabled', message: 'import_enabled is false'}}, null);
  api.fetchImport.mockRejectedValue(error);

  await expect(runImport()).rejects.toBe(error);
});
