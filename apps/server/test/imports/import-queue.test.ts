import {basename} from 'node:path';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createImage} from '../support/images.ts';
import {runImport, startImport, waitForImport} from '../support/import-client.ts';
import {useTestServer} from '../support/use-test-server.ts';
import {POLLING_OPTIONS, waitUntil} from '../support/wait-until.ts';

const image = await createImage().png().toBuffer();
const readImage = vi.fn();
const {owner: user, reader: otherUser} = useTestServer({imageReader: {readImage, close: async () => {}}});

let runningImport;
let releaseReader;

// Each test starts while the reader is blocked on an import of `user`.
beforeEach(async () => {
  const payload = Promise.withResolvers();
  releaseReader = () => payload.resolve({price: 18_000});
  readImage.mockReset().mockReturnValue(payload.promise);
  runningImport = await startImport(user, image);
  await waitUntil(() => readImage.mock.calls.length > 0);
});
afterEach(() => releaseReader());

function cancelImport({id}) {
  return user.fetchBody('DELETE', `/v1/imports/${id}`);
}

function listReadImportIds() {
  return readImage.mock.calls.map(([imagePath]) => basename(imagePath));
}

test("reads another user's import before the rest of a burst", async () => {
  const burst = [await startImport(user, image), await startImport(user, image)];
  const otherImport = await startImport(otherUser, image);

  releaseReader();
  await Promise.all([waitForImport(user, burst[1].id), waitForImport(otherUser, otherImport.id)]);

  expect(listReadImportIds()).toEqual([runningImport.id, otherImport.id, burst[0].id, burst[1].id]);
});

test('reports a cancelled import as failed', async () => {
  await cancelImport(runningImport);

  expect(await waitForImport(user, runningImport.id)).toMatchObject({state: 'failed', error: 'cancelled'});
});

test('aborts the running read of a cancelled import', async () => {
  const [, signal] = readImage.mock.lastCall;

  await cancelImport(runningImport);

  await expect.poll(() => signal.reason, POLLING_OPTIONS).toEqual(new Error('The import is no longer pending'));
});

test('skips an import that was cancelled in the queue', async () => {
  await cancelImport(await startImport(user, image));
  const nextImport = await startImport(user, image);

  releaseReader();
  await waitForImport(user, nextImport.id);

  expect(listReadImportIds()).toEqual([runningImport.id, nextImport.id]);
});

test('keeps the result when a finished import is cancelled', async () => {
  releaseReader();
  const finishedImport = await runImport(user, image);

  await cancelImport(finishedImport);

  expect(await waitForImport(user, finishedImport.id)).toEqual(finishedImport);
});
