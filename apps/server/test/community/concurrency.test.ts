import {randomUUID} from 'node:crypto';
import times from 'lodash/times.js';
import {expect, test} from 'vitest';
import {DECAY_POPULARITY_JOB} from '../../src/modules/feed/popularity-job.ts';
import {useTestServer} from '../support/use-test-server.ts';
import {waitForBlockedQuery} from '../support/wait-until.ts';

const {server, owner, reader} = useTestServer();

function listMiscountedNotes() {
  return server.runSql(`
    SELECT id FROM notes
    WHERE like_count <> (SELECT count(*) FROM likes WHERE note_id = notes.id)
      OR save_count <> (SELECT count(*) FROM saves WHERE note_id = notes.id)
      OR comment_count <> (SELECT count(*) FROM comments WHERE note_id = notes.id AND is_listed)`);
}

// The server does not retry a transaction, so a deadlock would surface as status 503 in these tests.
test('counters equal their row counts after 50 users like, unlike, save and comment at once', async () => {
  const note = await owner.createPublicNote();
  const users = await Promise.all(times(50, () => server.signIn()));

  await Promise.all(
    users.flatMap((user, index) => [
      user.likeNote(note.id).then(() => index % 2 === 0 && user.unlikeNote(note.id)),
      user.saveNote(note.id).then(() => index % 5 === 0 && user.removeSave(note.id)),
      user.postComment(note.id, '請問'),
    ]),
  );

  expect(await owner.getNote(note.id)).toMatchObject({likeCount: 25, saveCount: 40, commentCount: 50});
  expect(await listMiscountedNotes()).toEqual([]);
});

test("no write deadlocks when users who saved each other's notes all write at once", async () => {
  const users = await Promise.all(times(4, () => server.signIn()));
  const notes = await Promise.all(users.map((user) => user.createPublicNote()));
  await Promise.all(users.flatMap((user) => notes.map(({id}) => user.saveNote(id))));

  const writes = [
    ({user, otherNoteUrl}) => user.request('PUT', `${otherNoteUrl}/like`),
    ({user, otherNoteUrl}) => user.request('PUT', `${otherNoteUrl}/comments/${randomUUID()}`, {text: randomUUID()}),
    ({user}) => user.request('PATCH', '/v1/me', {displayName: randomUUID().slice(0, 8)}),
    ({user, otherNoteUrl}) => user.request('DELETE', `${otherNoteUrl}/save`),
    ({user, otherNoteUrl}) => user.request('PUT', `${otherNoteUrl}/save`, {mutationId: randomUUID(), baseRevision: 0}),
    ({user, otherUser}) => user.blockUser(otherUser.id).then(() => user.unblockUser(otherUser.id)),
    async ({user, note}) => user.updateNote(await user.getNote(note.id), {title: randomUUID()}),
    ({user, otherNoteUrl}) => user.request('DELETE', `${otherNoteUrl}/like`),
    ({user, note}) => user.setVisibility(note.id, 'private').then(() => user.setVisibility(note.id, 'public')),
    async ({user}) => {
      await server.runSql('UPDATE users SET suspended_at = now() WHERE id = $1', [user.id]);
      await server.runSql('UPDATE users SET suspended_at = NULL WHERE id = $1', [user.id]);
    },
    () => server.runJob(DECAY_POPULARITY_JOB),
  ];
  const results = [];
  await Promise.all(
    users.map(async (user, userIndex) => {
      for (let stepIndex = 0; stepIndex < 6 * writes.length; stepIndex++) {
        const otherIndex = (userIndex + 1 + (stepIndex % 3)) % users.length;
        const performWrite = writes[(stepIndex + userIndex) % writes.length];
        results.push(
          await performWrite({
            user,
            note: notes[userIndex],
            otherUser: users[otherIndex],
            otherNoteUrl: `/v1/notes/${notes[otherIndex].id}`,
          }),
        );
      }
    }),
  );

  expect(results.filter((result) => result?.status >= 500)).toEqual([]);
  expect(await listMiscountedNotes()).toEqual([]);
});

test.for([
  ['the note becomes private', (transaction) => transaction.updateTable('notes').set({visibility: 'private'}), 404],
  [
    'its author is deleted',
    (transaction) => transaction.updateTable('users').set({deletedAt: new Date()}).where('id', '=', reader.id),
    401,
  ],
])('refuses a comment that arrives while %s', async ([, buildUpdate, expectedStatus]) => {
  const note = await owner.createPublicNote();
  const transaction = await server.database.startTransaction().execute();
  await buildUpdate(transaction).execute();

  const response = reader.request('PUT', `/v1/notes/${note.id}/comments/${randomUUID()}`, {text: '請問'});
  await waitForBlockedQuery(server);
  await transaction.commit().execute();

  expect((await response).status).toBe(expectedStatus);
});
