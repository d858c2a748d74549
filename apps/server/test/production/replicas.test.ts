import {randomUUID} from 'node:crypto';
import {renderAdImage} from '@viewing-notes/ad-reader/test/support/render-ad-image';
import times from 'lodash/times.js';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {createRequestSender} from '../support/api-client.ts';
import {createDeployment} from '../support/production-deployment.ts';
import {findTraces} from '../support/user-traces.ts';
import {POLLING_OPTIONS} from '../support/wait-until.ts';

let deployment;
let replicas;

beforeAll(async () => {
  deployment = await createDeployment();
  // Both replicas start together on an empty database, as in a first deployment.
  await deployment.runSql('DROP SCHEMA public, pgboss CASCADE; CREATE SCHEMA public');
  replicas = await Promise.all([deployment.startServer(), deployment.startServer()]);
});
afterAll(() => deployment.remove());

async function signInAtFirstReplica() {
  const user = await deployment.signIn(replicas[0]);
  return {user, requestSecondReplica: createRequestSender(replicas[1].baseUrl, user.sessionToken)};
}

test("serves the other replica's session and note", async () => {
  const {user, requestSecondReplica} = await signInAtFirstReplica();

  const note = await user.createNote();

  expect((await requestSecondReplica('GET', `/v1/notes/${note.id}`)).body).toEqual(note);
});

test("serves the other replica's photo", async () => {
  const {user, requestSecondReplica} = await signInAtFirstReplica();
  const photoId = randomUUID();
  const note = await user.createNote({photos: [{id: photoId}]});

  await user.uploadPhoto(note.id, photoId, await renderAdImage());

  const photoPath = `/v1/notes/${note.id}/photos/${photoId}`;
  expect((await requestSecondReplica('GET', photoPath)).body).toEqual(await user.fetchBody('GET', photoPath));
});

test('ends a session on both replicas at once', async () => {
  const {user, requestSecondReplica} = await signInAtFirstReplica();
  await requestSecondReplica('GET', '/v1/me');

  await user.fetchBody('DELETE', '/v1/sessions/current');

  expect((await requestSecondReplica('GET', '/v1/me')).status).toBe(401);
});

test('runs each job once', async () => {
  const users = await Promise.all(times(10, (index) => deployment.signIn(replicas[index % 2])));
  const addresses = users.map(({subject}) => `${subject}@example.com`);

  await Promise.all(users.map((user) => user.fetchBody('DELETE', '/v1/me')));

  await expect.poll(() => findTraces(deployment, addresses), POLLING_OPTIONS).toEqual([]);
  expect(deployment.smtpServer.messages.flatMap(({recipients}) => recipients).sort()).toEqual(addresses.sort());
});
