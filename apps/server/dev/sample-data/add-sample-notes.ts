// The homes, complexes and nicknames in sample-notes.json are fictional.
import {hash} from 'node:crypto';
import type {Session} from '@viewing-notes/domain/api/users';
import {getTaiwanDate} from '@viewing-notes/domain/format/format-date';
import type {InjectOptions} from 'fastify';
import {sql} from 'kysely';
import memoize from 'lodash/memoize.js';
import {DateTime} from 'luxon';
import type {App} from '../../src/http/app-type.ts';
import {type PaletteName, renderRoomPicture, type RoomType} from './room-pictures.ts';
import samples from './sample-notes.json' with {type: 'json'};

type SampleNote = (typeof samples.notes)[number];
type PutAsUser = (nickname: string, url: string, payload?: object) => Promise<unknown>;

/** Adds the missing samples through the API. Every ID is fixed, so an interrupted run is completed by replaying it. */
export async function addSampleNotes(app: App): Promise<void> {
  const {database} = app.services;
  const getAuthorization = memoize((nickname: string) => signInSampleUser(app, nickname));
  const putAsUser: PutAsUser = async (nickname, url, payload) =>
    injectRequest(app, {method: 'PUT', url, payload, headers: {authorization: await getAuthorization(nickname)}});

  async function addSampleNote(sample: SampleNote): Promise<void> {
    const noteId = deriveId(sample.content.title);
    // Backdating is the last step, so only a complete sample was published before it was created.
    const completeNote = await database
      .selectFrom('notes')
      .select('id')
      .where('id', '=', noteId)
      .whereRef('publishedAt', '<', 'createdAt')
      .executeTakeFirst();
    if (completeNote) {
      return;
    }
    await publishNote(putAsUser, noteId, sample);
    await addEngagement(putAsUser, noteId, sample);
    await database
      .updateTable('notes')
      .set({publishedAt: sql`created_at - make_interval(hours => ${sample.ageHours})`})
      .where('id', '=', noteId)
      .execute();
  }

  await Promise.all(samples.notes.map(addSampleNote));
}

async function publishNote(putAsUser: PutAsUser, noteId: string, sample: SampleNote): Promise<void> {
  const noteUrl = `/v1/notes/${noteId}`;
  await putAsUser(sample.owner, noteUrl, {
    ...sample.content,
    viewedOn: getTaiwanDate(DateTime.now().minus({hours: sample.ageHours}).toJSDate()),
    photos: sample.rooms.map((roomType) => ({id: deriveId(noteId, roomType)})),
    mutationId: deriveId(noteId, 'content'),
    baseRevision: 0,
  });
  for (const roomType of sample.rooms) {
    const picture = await renderRoomPicture(roomType as RoomType, sample.palette as PaletteName);
    await putAsUser(sample.owner, `${noteUrl}/photos/${deriveId(noteId, roomType)}`, picture);
  }
  await putAsUser(sample.owner, `${noteUrl}/visibility`, {visibility: 'public', baseVisibilityRevision: 0});
}

async function addEngagement(putAsUser: PutAsUser, noteId: string, sample: SampleNote): Promise<void> {
  const noteUrl = `/v1/notes/${noteId}`;
  const readers = samples.nicknames.filter((nickname) => nickname !== sample.owner);
  for (const nickname of readers.slice(0, sample.likeCount)) {
    await putAsUser(nickname, `${noteUrl}/like`);
  }
  for (const nickname of readers.slice(0, sample.saveCount)) {
    await putAsUser(nickname, `${noteUrl}/save`, {mutationId: deriveId(noteId, nickname), baseRevision: 0});
  }
  for (const {author, text} of sample.comments) {
    await putAsUser(author, `${noteUrl}/comments/${deriveId(noteId, text)}`, {text});
  }
}

/** Resolves with the value of the Authorization header. */
async function signInSampleUser(app: App, nickname: string): Promise<string> {
  const credential = {provider: 'google', identityToken: `test-token:${deriveId(nickname)}`};
  const {sessionToken} = await injectRequest<Session>(app, {method: 'POST', url: '/v1/sessions', payload: credential});
  const authorization = `Bearer ${sessionToken}`;
  await injectRequest(app, {
    method: 'PATCH',
    url: '/v1/me',
    payload: {displayName: nickname},
    headers: {authorization},
  });
  return authorization;
}

async function injectRequest<Body>(app: App, request: InjectOptions): Promise<Body> {
  const response = await app.inject(request);
  if (response.statusCode !== 200) {
    throw new Error(`${request.method} ${request.url} responded with status ${response.statusCode}: ${response.body}`);
  }
  return response.json();
}

/** Formats a hash of `names` as a version 8 UUID. */
function deriveId(...names: string[]): string {
  return hash('sha256', names.join('/')).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
