import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {describeError, useTestServer} from '../support/use-test-server.ts';

const {server, owner, reader} = useTestServer();
let note;

beforeEach(async () => {
  note = await owner.createPublicNote();
});

function getCommentUrl(commentId = randomUUID()) {
  return `/v1/notes/${note.id}/comments/${commentId}`;
}

function markRead(comment) {
  return owner.fetchBody('PUT', `/v1/notes/${note.id}/comment-read-marker`, {commentId: comment.id});
}

test('lists comments newest first, across pages', async () => {
  for (const text of ['一', '二', '三']) {
    await reader.postComment(note.id, text);
  }

  expect((await owner.listComments(note.id, {limit: '2'})).map(({text}) => text)).toEqual(['三', '二', '一']);
});

test.for([
  ['required', '\u3000\n'],
  ['required', '\u200B'],
  ['too_long', '字'.repeat(501)],
])('refuses text with the field error %s', async ([errorCode, text]) => {
  expect(await reader.request('PUT', getCommentUrl(), {text})).toMatchObject(
    describeError(400, 'invalid_request', {text: errorCode}),
  );
});

test('stores a replayed comment once', async () => {
  const comment = await reader.postComment(note.id, '請問');

  expect(await reader.fetchBody('PUT', getCommentUrl(comment.id), {text: '請問'})).toEqual(comment);
  expect((await owner.getNote(note.id)).commentCount).toBe(1);
});

test('refuses the same text under a new ID', async () => {
  await reader.postComment(note.id, '請問');

  expect(await reader.request('PUT', getCommentUrl(), {text: '請問 '})).toMatchObject(
    describeError(409, 'duplicate_comment'),
  );
});

test('accepts the same text after five minutes', async () => {
  await reader.postComment(note.id, '謝謝');
  await server.runSql(`UPDATE comments SET created_at = now() - interval '6 minutes'`);

  expect((await reader.request('PUT', getCommentUrl(), {text: '謝謝'})).status).toBe(200);
});

test("refuses to overwrite another author's comment", async () => {
  const comment = await reader.postComment(note.id, '請問');

  expect(await owner.request('PUT', getCommentUrl(comment.id), {text: '改寫'})).toMatchObject(
    describeError(403, 'forbidden'),
  );
});

test.for([
  ['its author', reader],
  ["the note's owner", owner],
])('lets %s delete a comment', async ([, user]) => {
  const comment = await reader.postComment(note.id, '請問');

  await user.fetchBody('DELETE', getCommentUrl(comment.id));

  expect(await owner.listComments(note.id)).toEqual([]);
  expect(await owner.getNote(note.id)).toMatchObject({commentCount: 0, unreadCommentCount: 0});
});

test('lets no other user delete a comment', async () => {
  const comment = await owner.postComment(note.id, '補充');

  expect(await reader.request('DELETE', getCommentUrl(comment.id))).toMatchObject(describeError(403, 'forbidden'));
});

test('a replay does not restore a deleted comment', async () => {
  const comment = await reader.postComment(note.id, '請問');
  await owner.fetchBody('DELETE', getCommentUrl(comment.id));

  expect((await reader.request('PUT', getCommentUrl(comment.id), {text: '請問'})).status).toBe(404);
});

test("counts other users' comments after the read marker as unread", async () => {
  const displayedComment = await reader.postComment(note.id, '一');
  await reader.postComment(note.id, '二');
  await owner.postComment(note.id, '三');

  await markRead(displayedComment);

  expect((await owner.getNote(note.id)).unreadCommentCount).toBe(1);
});

test('a delayed read marker makes no comment unread', async () => {
  const olderComment = await reader.postComment(note.id, '一');
  await markRead(await reader.postComment(note.id, '二'));

  await markRead(olderComment);

  expect((await owner.getNote(note.id)).unreadCommentCount).toBe(0);
});
