import {randomUUID} from 'node:crypto';
import {type Profile, profileSchema, userParamsSchema} from '@viewing-notes/domain/api/users';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {HttpError} from '../../http/http-error.ts';
import {IMAGE_REQUEST_SCHEMA, registerImageUploadRoutes} from '../../http/image-body.ts';
import {JPEG_RESPONSE} from '../../http/image-response.ts';
import {RATE_LIMITS} from '../../http/rate-limits.ts';
import {openRawImage} from '../../images/raw-image.ts';
import {getAvatarPath} from '../../storage/storage-paths.ts';
import {hasNoBlockBetween} from '../notes/note-access.ts';
import {getProfile} from './user-queries.ts';
import {lockCaller, requireActiveCaller} from './user-transaction.ts';

const DECODED_EDGE_LENGTH = 1024;
const AVATAR_EDGE_LENGTH = 256;

export function registerAvatarRoutes(app: App, services: Services): void {
  registerImageUploadRoutes(app, (uploadScope) => {
    uploadScope.put(
      '/v1/me/avatar',
      {
        config: {rateLimit: RATE_LIMITS.profileUpdate},
        schema: {summary: 'Upload an avatar', ...IMAGE_REQUEST_SCHEMA, response: {200: profileSchema}},
      },
      (request) => storeAvatar(services, request.userId, request.body),
    );
  });

  app.delete('/v1/me/avatar', {schema: {summary: 'Delete the avatar', response: {200: profileSchema}}}, (request) =>
    deleteAvatar(services, request.userId),
  );

  app.get(
    '/v1/users/:userId/avatar',
    {
      config: {rateLimit: RATE_LIMITS.photoDownload},
      schema: {summary: 'Download an avatar', params: userParamsSchema, response: JPEG_RESPONSE},
    },
    async (request, reply) =>
      reply.type('image/jpeg').send(await readAvatar(services, request.userId, request.params.userId)),
  );
}

async function storeAvatar(
  {database, storage, imageDecoder}: Services,
  userId: string,
  upload: Buffer,
): Promise<Profile> {
  const image = await imageDecoder.decodeImage(upload, DECODED_EDGE_LENGTH);
  const content = await openRawImage(image)
    .resize(AVATAR_EDGE_LENGTH, AVATAR_EDGE_LENGTH)
    .jpeg({mozjpeg: true})
    .toBuffer();

  return database.transaction().execute(async (transaction) => {
    requireActiveCaller(await lockCaller(transaction, userId, 'exclusive'));
    await storage.writeFile(getAvatarPath(userId), content);
    await transaction.updateTable('users').set({avatarVersion: randomUUID()}).where('id', '=', userId).execute();
    return getProfile(transaction, userId);
  });
}

function deleteAvatar({database, storage}: Services, userId: string): Promise<Profile> {
  return database.transaction().execute(async (transaction) => {
    await lockCaller(transaction, userId, 'exclusive');
    await transaction.updateTable('users').set({avatarVersion: null}).where('id', '=', userId).execute();
    await storage.deletePath(getAvatarPath(userId));
    return getProfile(transaction, userId);
  });
}

async function readAvatar({database, storage}: Services, viewerId: string, userId: string): Promise<Buffer> {
  const visibleUser = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('avatarVersion', 'is not', null)
    .where((builder) => builder('isActive', '=', true).or('id', '=', viewerId))
    .where(({ref}) => hasNoBlockBetween(viewerId, ref('users.id')))
    .executeTakeFirst();
  const content = visibleUser && (await storage.readFile(getAvatarPath(userId)));
  if (!content) {
    throw new HttpError('not_found', 'userId names no visible avatar');
  }
  return content;
}
