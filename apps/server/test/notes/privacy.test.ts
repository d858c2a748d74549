import {randomUUID} from 'node:crypto';
import {publicNoteSchema} from '@viewing-notes/domain/api/notes';
import {beforeEach, expect, test} from 'vitest';
import {buildNoteWrite} from '../support/api-client.ts';
import {COMPLETE_CONTENT} from '../support/complete-content.ts';
import {createImage} from '../support/images.ts';
import {useTestServer} from '../support/use-test-server.ts';

const AD_IMAGE_ID = randomUUID();
const OTHER_MEMO = '另一位讀者的備註';
const PRIVATE_VALUES = [
  '157號',
  '3樓',
  '25.026183',
  '121.541729',
  AD_IMAGE_ID,
  OTHER_MEMO,
  'privateDetails',
  'negotiating',
  'water_leaks',
  '0900-000-000',
  'example.com',
  '27654321',
  '屋主急售',
];

const {server, owner, reader} = useTestServer();
let noteUrl;

beforeEach(async () => {
  const {id} = await owner.createPublicNote({...COMPLETE_CONTENT, photos: [{id: AD_IMAGE_ID, isAdImage: true}]});
  await owner.uploadPhoto(id, AD_IMAGE_ID, await createImage().png().toBuffer());
  await (await server.signIn()).saveNote(id, {memo: OTHER_MEMO});
  await reader.saveNote(id);
  await owner.postComment(id, '歡迎提問');
  noteUrl = `/v1/notes/${id}`;
});

test.for([
  ['Note detail', 200, () => reader.request('GET', noteUrl)],
  ['Latest', 200, () => reader.request('GET', '/v1/feed')],
  ['a Popular search', 200, () => reader.request('GET', '/v1/feed?sort=popular&district=大安')],
  ['Saved', 200, () => reader.request('GET', '/v1/me/saves')],
  ['the change feed', 200, () => reader.request('GET', '/v1/me/changes')],
  ['the comment list', 200, () => reader.request('GET', `${noteUrl}/comments`)],
  ['a like', 200, () => reader.request('PUT', `${noteUrl}/like`)],
  ['a memo edit', 200, () => reader.request('PUT', `${noteUrl}/save`, {mutationId: randomUUID(), baseRevision: 1})],
  ['a memo conflict', 409, () => reader.request('PUT', `${noteUrl}/save`, {mutationId: randomUUID(), baseRevision: 9})],
  ['a stale note write', 403, () => reader.request('PUT', noteUrl, buildNoteWrite({}, 9))],
])('the response to %s contains nothing private', async ([, expectedStatus, sendRequest]) => {
  const {status, body} = await sendRequest();

  expect(status).toBe(expectedStatus);
  expect(PRIVATE_VALUES.filter((value) => JSON.stringify(body).includes(value))).toEqual([]);
});

test('gives readers exactly the allowlisted fields, with a coarse address and location', async () => {
  const {privateDetails, ...description} = COMPLETE_CONTENT;

  const note = await reader.fetchBody('GET', noteUrl);

  expect(note).toEqual(publicNoteSchema.parse(note));
  expect(note).toMatchObject({
    ...description,
    address: '臺北市大安區和平東路二段96巷',
    location: {latitude: 25.026, longitude: 121.542},
    photos: [],
  });
});

test.for(['full', 'thumbnail'])('serves the ad image at size %s to its owner only', async (size) => {
  const imageUrl = `${noteUrl}/photos/${AD_IMAGE_ID}?size=${size}`;

  expect((await owner.request('GET', imageUrl)).status).toBe(200);
  expect((await reader.request('GET', imageUrl)).status).toBe(404);
});

test.for(['district', 'complexName'])('the %s search cannot confirm a house number', async (filter) => {
  const rightNumberResult = await reader.listFeed({[filter]: '臺北市大安區和平東路二段96巷157號'});

  expect(rightNumberResult).toEqual(await reader.listFeed({[filter]: '臺北市大安區和平東路二段96巷159號'}));
  expect(await reader.listFeed({[filter]: '157號'})).toEqual([]);
});
