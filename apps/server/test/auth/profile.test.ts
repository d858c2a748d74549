import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createRotatedPhoto} from '../support/images.ts';
import {describeError, useTestServer} from '../support/use-test-server.ts';

const {server, owner, reader} = useTestServer();

async function uploadAvatar() {
  return (await owner.fetchBody('PUT', '/v1/me/avatar', await createRotatedPhoto())).avatarUrl;
}

test('counts notes, public notes and likes received', async () => {
  await owner.createNote();
  await reader.likeNote((await owner.createPublicNote()).id);

  expect(await owner.getProfile()).toMatchObject({noteCount: 2, publicNoteCount: 1, likesReceivedCount: 1});
});

test("shows other users no provider's name", async () => {
  const author = await server.signIn('author', {displayName: 'Legal Name'});
  const note = await author.createPublicNote();
  await author.postComment(note.id, '補充說明');

  expect((await reader.getNote(note.id)).owner).toEqual({id: author.id, displayName: null, avatarUrl: null});
  expect(await reader.listComments(note.id)).toMatchObject([{author: {displayName: null}}]);
});

test('shows other users a confirmed name', async () => {
  const note = await owner.createPublicNote();

  await owner.fetchBody('PATCH', '/v1/me', {displayName: ' 採光控 '});

  expect((await reader.getNote(note.id)).owner.displayName).toBe('採光控');
});

test('changes the default visibility without confirming the name', async () => {
  const profile = await owner.fetchBody('PATCH', '/v1/me', {defaultVisibility: 'public'});

  expect(profile).toMatchObject({defaultVisibility: 'public', isDisplayNameConfirmed: false});
});

test.for([
  ['  ', 'required'],
  ['名'.repeat(31), 'too_long'],
])('refuses the display name "%s"', async ([displayName, errorCode]) => {
  const response = await owner.request('PATCH', '/v1/me', {displayName});

  expect(response).toMatchObject(describeError(400, 'invalid_request', {displayName: errorCode}));
});

test('serves an avatar as a square without metadata', async () => {
  const {width, height, exif} = await sharp(await reader.fetchBody('GET', await uploadAvatar())).metadata();

  expect({width, height, exif}).toEqual({width: 256, height: 256, exif: undefined});
});

test('gives a replaced avatar a new URL', async () => {
  expect(await uploadAvatar()).not.toBe(await uploadAvatar());
});

test('deletes the avatar and its file', async () => {
  await uploadAvatar();

  expect((await owner.fetchBody('DELETE', '/v1/me/avatar')).avatarUrl).toBeNull();
  expect(await server.services.storage.listFiles(`avatars/${owner.id}`)).toEqual([]);
});
