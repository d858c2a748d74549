import {beforeAll, beforeEach, expect, test, vi} from 'vitest';
import {useTestServer} from '../support/use-test-server.ts';
import {waitUntil} from '../support/wait-until.ts';

const TEST_JOB = {name: 'test-job', queueOptions: {retryLimit: 1}, run: vi.fn()};

const {server} = useTestServer({serverOptions: {logger: false}});

beforeAll(() => server.services.jobQueue.startWorkers([TEST_JOB], server.services));
beforeEach(() => {
  TEST_JOB.run.mockReset();
});

async function enqueueInOpenTransaction(data) {
  const transaction = await server.database.startTransaction().execute();
  await server.services.jobQueue.enqueueJob(transaction, TEST_JOB, data);
  return transaction;
}

function waitForEmptyQueue() {
  return waitUntil(
    async () => (await server.runSql('SELECT id FROM pgboss.job WHERE name = $1', [TEST_JOB.name])).length === 0,
  );
}

test('runs a job only if its transaction commits', async () => {
  await (await enqueueInOpenTransaction({outcome: 'rollback'})).rollback().execute();
  await (await enqueueInOpenTransaction({outcome: 'commit'})).commit().execute();

  await waitForEmptyQueue();

  expect(TEST_JOB.run.mock.calls.map(([, job]) => job.data)).toEqual([{outcome: 'commit'}]);
});

test('retries a job that fails', async () => {
  TEST_JOB.run.mockRejectedValueOnce(new Error('Expected by the test'));
  await (await enqueueInOpenTransaction({})).commit().execute();

  await waitForEmptyQueue();

  expect(TEST_JOB.run).toHaveBeenCalledTimes(2);
});
