import times from 'lodash/times.js';
import {beforeAll, expect, test, vi} from 'vitest';
import {PreparingClient} from '../../src/database/preparing-client.ts';
import {useTestServer} from '../support/use-test-server.ts';

const {server, owner, reader} = useTestServer();

// A scheduled job's statements would be counted too.
beforeAll(() => server.services.jobQueue.close());

async function addSavedNotes(noteCount) {
  await Promise.all(times(noteCount, async () => reader.saveNote((await owner.createPublicNote()).id)));
}

async function countStatements(url) {
  using querySpy = vi.spyOn(PreparingClient.prototype, 'query');
  await reader.fetchBody('GET', url);
  return querySpy.mock.calls.length;
}

test.for([
  ['/v1/feed', 2],
  ['/v1/feed?sort=popular&limit=100', 2],
  ['/v1/me/saves', 2],
  ['/v1/me/changes', 4],
])('%s takes %i statements with the session lookup, whatever the page size', async ([url, expectedCount]) => {
  await addSavedNotes(1);
  expect(await countStatements(url)).toBe(expectedCount);

  await addSavedNotes(30);
  expect(await countStatements(url)).toBe(expectedCount);
});
