import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {NetworkError} from '../../src/data/api/api-errors.ts';
import {holdResponse} from './support/network-faults.ts';
import {startBackend} from './support/test-backend.ts';

const {signInOtherUser, startPhone, startWithSyncedNote} = await startBackend();

async function startAsReader(content = {}) {
  const author = await signInOtherUser();
  const {phone} = await startPhone();
  return {author, phone, api: phone.account.api, noteId: (await author.createPublicNote(content)).id};
}

test('fetchFeed sends a filter as text', async () => {
  const complexName = 'A&B #1 100% 花園+';
  const {api, noteId} = await startAsReader({complexName});

  expect((await api.fetchFeed({complexName})).items).toMatchObject([{id: noteId}]);
});

test('fetchFeed omits empty filters', async () => {
  const {phone} = await startPhone();

  await phone.account.api.fetchFeed({sort: 'latest', city: null, district: '', cursor: undefined});

  expect(phone.network.requests.at(-1).path).toBe('/v1/feed?sort=latest');
});

test('fetchFeed rejects when its signal aborts', async () => {
  const {phone} = await startPhone();
  const controller = new AbortController();
  const hold = holdResponse(phone.network, 'GET /v1/feed');
  const feed = phone.account.api.fetchFeed({}, controller.signal);
  await hold;

  controller.abort();

  await expect(feed).rejects.toThrow(NetworkError);
});

test("fetchNote rejects with the API's error code", async () => {
  const {phone} = await startPhone();

  await expect(phone.account.api.fetchNote(randomUUID())).rejects.toMatchObject({status: 404, code: 'not_found'});
});

test('setLike likes and unlikes', async () => {
  const {api, noteId} = await startAsReader();

  expect(await api.setLike(noteId, true)).toMatchObject({isLiked: true, likeCount: 1});
  expect(await api.setLike(noteId, false)).toMatchObject({isLiked: false, likeCount: 0});
});

test('putComment posts under a name that was confirmed just before', async () => {
  const {phone, api, noteId} = await startAsReader();
  phone.account.settings.updateProfile({displayName: '小美'});

  const comment = await api.putComment(noteId, randomUUID(), 'Is it quiet?');

  expect(comment).toMatchObject({text: 'Is it quiet?', author: {displayName: '小美'}});
});

test('deleteComment removes the comment from fetchComments', async () => {
  const {api, noteId} = await startAsReader();
  const deletedComment = await api.putComment(noteId, randomUUID(), 'Deleted');
  await api.putComment(noteId, randomUUID(), 'Kept');

  await api.deleteComment(noteId, deletedComment.id);

  expect((await api.fetchComments(noteId)).items).toMatchObject([{text: 'Kept'}]);
});

test("markCommentsRead clears the local note's unread count", async () => {
  const {phone, noteId} = await startWithSyncedNote({}, 'public');
  const comment = await (await signInOtherUser()).postComment(noteId, 'Is it quiet?');
  await phone.syncFully();

  await phone.account.api.markCommentsRead(noteId, comment.id);
  await phone.waitUntilIdle();

  expect(phone.getNote(noteId)).toMatchObject({commentCount: 1, unreadCommentCount: 0});
});

test('putReport returns the receipt', async () => {
  const {api, noteId} = await startAsReader();
  const reportId = randomUUID();

  const receipt = await api.putReport(reportId, {targetType: 'note', targetId: noteId, reason: 'spam'});

  expect(receipt).toEqual({id: reportId, isDuplicate: false});
});

test('setBlock changes the list of blocked users', async () => {
  const {api, author} = await startAsReader();

  await api.setBlock(author.id, true);
  expect((await api.fetchBlockedUsers()).items).toMatchObject([{id: author.id}]);

  await api.setBlock(author.id, false);
  expect((await api.fetchBlockedUsers()).items).toEqual([]);
});

test('startImport creates a job that fetchImport finds', async () => {
  const {phone} = await startPhone();
  const jobId = randomUUID();
  const {signal} = new AbortController();

  await phone.account.api.startImport(jobId, phone.writePickedFile(), signal);

  expect(await phone.account.api.fetchImport(jobId, signal)).toMatchObject({id: jobId, error: null});
});

test('fetchPriceReference returns no statistics without transactions', async () => {
  const {phone} = await startPhone();

  const reference = await phone.account.api.fetchPriceReference({dealType: 'buy', city: '臺北市', district: '大安區'});

  expect(reference).toMatchObject({transactionCount: 0, medianPricePerPing: null});
});

test('uploadAvatar and deleteAvatar update the local profile', async () => {
  const {phone} = await startPhone();
  const {api, settings} = phone.account;

  await api.uploadAvatar(phone.writePickedFile());
  const {uri, headers} = api.locateAvatar(settings.getProfile().avatarUrl);
  expect((await fetch(uri, {headers})).status).toBe(200);

  await api.deleteAvatar();
  expect(settings.getProfile().avatarUrl).toBeNull();
});
