import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {MAX_IMAGE_BYTE_LENGTH} from '@viewing-notes/domain/api/images';
import {describe, expect, test, vi} from 'vitest';
import {REQUEST_TIMEOUT_MS} from '../../src/data/api/http-client.ts';
import {
  createErrorResponse,
  createHtmlResponse,
  dropResponse,
  GET_CHANGES,
  GET_PHOTO,
  holdResponse,
  interceptOnce,
  listRoutes,
  PUT_NOTE,
  PUT_PHOTO,
} from './support/network-faults.ts';
import {startBackend} from './support/test-backend.ts';

const {startPhone, startWithSyncedNote} = await startBackend();

async function startWithUploadedPhoto() {
  const {phone, tablet, noteId} = await startWithSyncedNote();
  const photo = await phone.addPhoto();
  phone.editNote(noteId, {photos: [photo]});
  await phone.waitUntilIdle();
  return {phone, tablet, noteId, photo};
}

describe('an upload', () => {
  test("works after the picker's temporary file is gone", async () => {
    const {phone} = await startPhone();
    const pickedUri = phone.writePickedFile();
    const photo = await phone.account.photos.addPhoto(pickedUri, {isAdImage: true});
    rmSync(fileURLToPath(pickedUri));

    const noteId = phone.createNote({photos: [photo]});
    expect(phone.getNote(noteId).photos).toEqual([{...photo, uploadState: 'pending', failureCode: null}]);

    await phone.waitUntilIdle();
    expect(phone.getNote(noteId).photos).toEqual([{...photo, uploadState: 'uploaded', failureCode: null}]);
  });

  test('starts after the text of all notes is pushed', async () => {
    const {phone} = await startWithSyncedNote();
    const photos = [await phone.addPhoto(), await phone.addPhoto()];

    photos.forEach((photo) => phone.createNote({photos: [photo]}));
    await phone.waitUntilIdle();

    expect(listRoutes(phone.network).slice(0, 4)).toEqual([PUT_NOTE, PUT_NOTE, GET_CHANGES, PUT_PHOTO]);
  });

  test('does not delay a later edit', async () => {
    const {phone, owner, noteId} = await startWithSyncedNote();
    const hold = holdResponse(phone.network, PUT_PHOTO);
    phone.editNote(noteId, {photos: [await phone.addPhoto()]});
    await hold;

    phone.editNote(noteId, {title: 'Edited'});
    await phone.account.sync.syncNow();

    expect((await owner.getNote(noteId)).title).toBe('Edited');
  });

  test('has a timeout that grows with the file size', async () => {
    const {phone} = await startPhone();
    const request = interceptOnce(phone.network, PUT_PHOTO, () => new Promise(() => {}));
    phone.createNote({photos: [await phone.addPhoto(new Uint8Array(800_000))]});
    await request;

    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 99_000);
    expect(phone.account.sync.getStatus().failure).toBeNull();

    await vi.advanceTimersByTimeAsync(1000);
    expect(phone.account.sync.getStatus().failure).toBe('network');
  });

  test("stays pending while the server's storage is full", async () => {
    const {phone} = await startPhone();
    interceptOnce(phone.network, PUT_PHOTO, () => createErrorResponse('storage_full'));

    const noteId = phone.createNote({photos: [await phone.addPhoto()]});
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId)).toMatchObject({isPending: true, photos: [{uploadState: 'pending'}]});
  });

  test.each([
    ['a corrupt file', 'image_corrupt', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 1, 2, 3, 4, 5, 6, 7)],
    ['another format', 'image_unsupported_format', new TextEncoder().encode('%PDF-1.7 not an image')],
    ['an oversized file', 'image_too_large', new Uint8Array(MAX_IMAGE_BYTE_LENGTH + 1)],
  ])('of %s fails with %s, and the rest of the note is saved', async (_name, failureCode, bytes) => {
    const {phone, owner} = await startPhone();

    const noteId = phone.createNote({title: 'Saved', photos: [await phone.addPhoto(bytes), await phone.addPhoto()]});
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).photos).toMatchObject([
      {uploadState: 'failed', failureCode},
      {uploadState: 'uploaded'},
    ]);
    expect((await owner.getNote(noteId)).title).toBe('Saved');
  });

  test('of an unreadable file fails without blocking other photos', async () => {
    const {phone} = await startPhone();
    const photos = [await phone.addPhoto(), await phone.addPhoto()];
    const noteId = phone.createNote({photos});

    rmSync(fileURLToPath(phone.account.photos.locatePhoto(noteId, photos[0].id, 'full').uri));
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).photos).toMatchObject([{uploadState: 'failed'}, {uploadState: 'uploaded'}]);
  });

  test('that failed is sent again by retryUpload', async () => {
    const {phone} = await startPhone();
    interceptOnce(phone.network, PUT_PHOTO, () => createErrorResponse('image_corrupt'));
    const photo = await phone.addPhoto();
    const noteId = phone.createNote({photos: [photo]});
    await phone.waitUntilIdle();

    phone.account.photos.retryUpload(noteId, photo.id);
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId).photos).toMatchObject([{uploadState: 'uploaded'}]);
  });
});

describe('a removed photo', () => {
  test('that was pending is never uploaded, and its file is deleted', async () => {
    const {phone, owner, noteId} = await startWithSyncedNote();
    phone.network.setOnline(false);
    phone.editNote(noteId, {photos: [await phone.addPhoto()]});
    await phone.waitUntilIdle();

    phone.editNote(noteId, {photos: []});
    await phone.syncFully();

    expect(listRoutes(phone.network)).not.toContain(PUT_PHOTO);
    expect((await owner.getNote(noteId)).photos).toEqual([]);
    expect(phone.listPhotoFileNames()).toEqual([]);
  });

  test('does not return when its running upload completes', async () => {
    const {phone, noteId} = await startWithSyncedNote();
    const hold = holdResponse(phone.network, PUT_PHOTO);
    phone.editNote(noteId, {photos: [await phone.addPhoto()]});
    const releaseResponse = await hold;

    phone.editNote(noteId, {photos: []});
    releaseResponse();
    await phone.waitUntilIdle();

    expect(phone.getNote(noteId)).toMatchObject({photos: [], isPending: false});
  });
});

describe('locatePhoto', () => {
  test('returns a local thumbnail once the photo is uploaded', async () => {
    const {phone, noteId, photo} = await startWithUploadedPhoto();

    expect(phone.account.photos.locatePhoto(noteId, photo.id, 'thumbnail').uri).toMatch(/^file:.*thumbnail\.jpg$/);
  });

  test('returns a local thumbnail on a second device that has synced', async () => {
    const {tablet, noteId, photo} = await startWithUploadedPhoto();

    await tablet.syncFully();

    expect(tablet.account.photos.locatePhoto(noteId, photo.id, 'thumbnail').uri).toMatch(/^file:.*thumbnail\.jpg$/);
  });

  test('returns an authorized URL for a full photo that is not on the device', async () => {
    const {tablet, noteId, photo} = await startWithUploadedPhoto();
    await tablet.syncFully();

    const {uri, headers} = tablet.account.photos.locatePhoto(noteId, photo.id, 'full');

    expect((await fetch(uri, {headers})).headers.get('Content-Type')).toBe('image/jpeg');
  });
});

describe('photo files', () => {
  test("never hold a captive portal's page", async () => {
    const {tablet} = await startWithUploadedPhoto();
    interceptOnce(tablet.network, GET_PHOTO, () => createHtmlResponse(200));

    await tablet.syncFully();

    expect(tablet.listPhotoFileNames()).toEqual([]);
  });

  test('are deleted with their note', async () => {
    const {phone, noteId} = await startWithUploadedPhoto();

    phone.account.notes.deleteNote(noteId);
    await phone.waitUntilIdle();

    expect(phone.listPhotoFileNames()).toEqual([]);
  });

  test('outlive a deletion elsewhere until the next launch, because an open editor may hold them', async () => {
    const {phone, tablet, noteId} = await startWithUploadedPhoto();
    tablet.account.notes.deleteNote(noteId);
    await tablet.waitUntilIdle();

    await phone.syncFully();
    expect(phone.listPhotoFileNames()).toHaveLength(2);

    await phone.restartApp();
    expect(phone.listPhotoFileNames()).toEqual([]);
  });

  test('that were just added survive other writes and syncs', async () => {
    const {phone, noteId} = await startWithSyncedNote();
    const photo = await phone.addPhoto();

    phone.account.notes.deleteNote(noteId);
    await phone.waitUntilIdle();

    expect(phone.listPhotoFileNames()).toEqual([`${photo.id}.full.jpg`]);
  });

  test('whose copy was interrupted are deleted at the next launch', async () => {
    const {phone} = await startPhone();
    const {files} = phone.services;
    files.copyFile = (_sourceUri, path) => files.writeFile(path, 'partial').then(() => new Promise(() => {}));
    phone.addPhoto();
    expect(phone.listPhotoFileNames()).toHaveLength(1);

    await phone.restartApp();

    expect(phone.listPhotoFileNames()).toEqual([]);
  });

  test('survive a launch only if a note, a draft or an unanswered payload lists them', async () => {
    const {phone, noteId} = await startWithSyncedNote();
    const payloadPhoto = await phone.addPhoto();
    dropResponse(phone.network, PUT_NOTE);
    phone.editNote(noteId, {photos: [payloadPhoto]});
    await phone.waitUntilIdle();
    phone.network.setOnline(false);
    const notePhoto = await phone.addPhoto();
    phone.editNote(noteId, {photos: [notePhoto]});
    const draftPhoto = await phone.addPhoto();
    phone.saveDraft(randomUUID(), {photos: [draftPhoto]});
    await phone.addPhoto();

    await phone.restartApp();

    const expectedFileNames = [payloadPhoto, notePhoto, draftPhoto].map(({id}) => `${id}.full.jpg`);
    expect(phone.listPhotoFileNames()).toEqual(expectedFileNames.sort());
  });
});
