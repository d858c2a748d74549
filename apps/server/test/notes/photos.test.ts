import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {MAX_IMAGE_BYTE_LENGTH} from '@viewing-notes/domain/api/images';
import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {PRUNE_PHOTO_FILES_JOB} from '../../src/modules/photos/photo-jobs.ts';
import {createImage, createRotatedPhoto, readHeicPhoto} from '../support/images.ts';
import {describeError, useTestServer} from '../support/use-test-server.ts';
import {POLLING_OPTIONS} from '../support/wait-until.ts';

const JPEG_PHOTO = await createRotatedPhoto();
const HEIC_PHOTO = readHeicPhoto();
const PHOTO_ID = randomUUID();

const {server, owner, reader} = useTestServer();
let note;
let photoUrl;

beforeEach(async () => {
  note = await owner.createPublicNote({photos: [{id: PHOTO_ID}]});
  photoUrl = `/v1/notes/${note.id}/photos/${PHOTO_ID}`;
});

function uploadPhoto(content = JPEG_PHOTO) {
  return owner.uploadPhoto(note.id, PHOTO_ID, content);
}

function getPhotoDirectory() {
  return `photos/${owner.id}/${note.id}`;
}

async function getRoundedColor(content, left, top) {
  const pixel = await sharp(content).extract({left, top, width: 1, height: 1}).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test.for([
  {format: 'JPEG', upload: JPEG_PHOTO, size: 'full'},
  {format: 'JPEG', upload: JPEG_PHOTO, size: 'thumbnail'},
  {format: 'HEIC', upload: HEIC_PHOTO, size: 'full'},
])('returns a GPS-tagged, rotated $format upright and without metadata at size $size', async ({upload, size}) => {
  expect(upload.includes('Example Camera')).toBe(true);
  await uploadPhoto(upload);

  const content = await reader.fetchBody('GET', `${photoUrl}?size=${size}`);

  const {format, width, height, exif, xmp, iptc, icc, orientation} = await sharp(content).metadata();
  expect({format, width, height, exif, xmp, iptc, icc, orientation}).toEqual({format: 'jpeg', width: 300, height: 400});
  expect(await getRoundedColor(content, 280, 20)).toEqual([1, 0, 0]);
  expect(await getRoundedColor(content, 20, 380)).toEqual([0, 0, 1]);
});

test('reports the stored size, 2048 pixels at most, without a new revision', async () => {
  const updatedNote = await uploadPhoto(await createImage(4000, 3000).jpeg().toBuffer());

  expect(updatedNote).toMatchObject({revision: 1, photos: [{width: 2048, height: 1536, uploadState: 'uploaded'}]});
});

test('keeps the thumbnail of a detailed photo within 40 kB', async () => {
  const noise = {type: 'gaussian', mean: 128, sigma: 60};
  await uploadPhoto(
    await sharp({create: {width: 1200, height: 900, channels: 3, noise}})
      .jpeg()
      .toBuffer(),
  );

  expect((await owner.fetchBody('GET', `${photoUrl}?size=thumbnail`)).byteLength).toBeLessThanOrEqual(40_000);
});

test.for([
  {name: 'transparent PNG', image: createImage().ensureAlpha(0).png(), expectedColor: [1, 1, 1]},
  {name: '16-bit grayscale PNG', image: createImage().toColorspace('grey16').png(), expectedColor: [0, 0, 0]},
  {name: 'CMYK JPEG', image: createImage().toColorspace('cmyk').jpeg(), expectedColor: [0, 0, 1]},
])('converts a $name to sRGB', async ({image, expectedColor}) => {
  await uploadPhoto(await image.toBuffer());

  expect(await getRoundedColor(await owner.fetchBody('GET', photoUrl), 10, 10)).toEqual(expectedColor);
});

test.for([
  ['a truncated JPEG', () => JPEG_PHOTO.subarray(0, -400), 400, 'image_corrupt'],
  ['a truncated HEIC', () => HEIC_PHOTO.subarray(0, 200), 400, 'image_corrupt'],
  ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 415, 'image_unsupported_format'],
  ['too many bytes', () => Buffer.alloc(3 * MAX_IMAGE_BYTE_LENGTH), 413, 'image_too_large'],
  [
    'too many pixels',
    () => createImage(8100, 8000).jpeg({optimizeCoding: false}).toBuffer(),
    413,
    'image_too_many_pixels',
  ],
])('refuses %s with its cause and keeps the note', async ([, createUpload, status, code]) => {
  expect(await owner.request('PUT', photoUrl, await createUpload())).toMatchObject(describeError(status, code));
  expect(await owner.getNote(note.id)).toEqual(note);
});

test('keeps the first upload of a photo ID', async () => {
  const firstResult = await uploadPhoto();

  expect(await uploadPhoto(await createImage().png().toBuffer())).toEqual(firstResult);
});

test('refuses a photo that was removed while pending', async () => {
  await owner.updateNote(note, {photos: []});

  expect((await owner.request('PUT', photoUrl, JPEG_PHOTO)).status).toBe(404);
  expect(await server.services.storage.listFiles(getPhotoDirectory())).toEqual([]);
});

test('keeps the upload state of a reordered photo', async () => {
  await uploadPhoto();

  const {photos} = await owner.updateNote(note, {photos: [{id: randomUUID()}, {id: PHOTO_ID}]});

  expect(photos.map(({uploadState}) => uploadState)).toEqual(['pending', 'uploaded']);
});

test('lists no pending photo for readers', async () => {
  expect((await reader.getNote(note.id)).photos).toEqual([]);
});

test('deletes the files of a removed photo', async () => {
  await uploadPhoto();

  await owner.updateNote(note, {photos: []});

  await expect.poll(() => server.services.storage.listFiles(getPhotoDirectory()), POLLING_OPTIONS).toEqual([]);
});

test('a late pruning job keeps the files of a listed photo', async () => {
  await uploadPhoto();

  await server.runJob(PRUNE_PHOTO_FILES_JOB, {ownerId: owner.id, noteId: note.id});

  expect((await server.services.storage.listFiles(getPhotoDirectory())).sort()).toEqual([
    `${getPhotoDirectory()}/${PHOTO_ID}.jpg`,
    `${getPhotoDirectory()}/${PHOTO_ID}.thumbnail.jpg`,
  ]);
});

test('deletes the directory of a deleted note', async () => {
  await uploadPhoto();

  await owner.deleteNote(note.id);

  await expect.poll(() => existsSync(`${server.storageDirectory}/${getPhotoDirectory()}`), POLLING_OPTIONS).toBe(false);
});

test('forbids HTTP caches to store a photo', async () => {
  await uploadPhoto();

  expect((await reader.request('GET', photoUrl)).headers.get('cache-control')).toBe('private, no-store');
});
