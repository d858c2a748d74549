import {MAX_PHOTO_EDGE_LENGTH, PHOTO_SIZES, type PhotoSize} from '@viewing-notes/domain/api/images';
import {noteParamsSchema, type OwnNote, ownNoteSchema} from '@viewing-notes/domain/api/notes';
import {idSchema} from '@viewing-notes/domain/validation/text-schemas';
import * as z from 'zod';
import type {Database} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {HttpError} from '../../http/http-error.ts';
import {IMAGE_REQUEST_SCHEMA, registerImageUploadRoutes} from '../../http/image-body.ts';
import {JPEG_RESPONSE} from '../../http/image-response.ts';
import {RATE_LIMITS} from '../../http/rate-limits.ts';
import {getPhotoPath} from '../../storage/storage-paths.ts';
import {isNoteReadableBy, type NoteRequest, requireWriteAccess} from '../notes/note-access.ts';
import {getOwnNote} from '../notes/own-notes.ts';
import {runUserTransaction} from '../users/user-transaction.ts';
import {encodePhoto} from './photo-encoding.ts';

interface PhotoRequest extends NoteRequest {
  photoId: string;
}

const PHOTO_ROUTE = '/v1/notes/:noteId/photos/:photoId';
const photoParamsSchema = noteParamsSchema.extend({photoId: idSchema});
const photoQuerySchema = z.object({size: z.enum(PHOTO_SIZES).default('full')});

export function registerPhotoRoutes(app: App, services: Services): void {
  registerImageUploadRoutes(app, (uploadScope) => {
    uploadScope.put(
      PHOTO_ROUTE,
      {
        config: {rateLimit: RATE_LIMITS.photoUpload},
        schema: {
          summary: 'Upload a photo that the note lists',
          ...IMAGE_REQUEST_SCHEMA,
          params: photoParamsSchema,
          response: {200: ownNoteSchema},
        },
      },
      ({userId, params, body}) => storePhoto(services, {userId, ...params}, body),
    );
  });

  app.get(
    PHOTO_ROUTE,
    {
      config: {rateLimit: RATE_LIMITS.photoDownload},
      schema: {
        summary: 'Download a photo',
        params: photoParamsSchema,
        querystring: photoQuerySchema,
        response: JPEG_RESPONSE,
      },
    },
    async ({userId, params, query}, reply) =>
      reply.type('image/jpeg').send(await readPhoto(services, {userId, ...params}, query.size)),
  );
}

/** The first upload of a photo ID is final, so a replay changes nothing and a cached copy never goes stale. */
async function storePhoto(
  {database, storage, imageDecoder}: Services,
  request: PhotoRequest,
  upload: Buffer,
): Promise<OwnNote> {
  const {userId, noteId, photoId} = request;
  // Decoding is too slow to hold a lock for, so access is checked both before and after it.
  const initialTarget = await getUploadTarget(database, request);
  if (initialTarget.isUploaded) {
    return initialTarget.note;
  }
  const image = await imageDecoder.decodeImage(upload, MAX_PHOTO_EDGE_LENGTH);
  const contentBySize = await encodePhoto(image);

  return runUserTransaction(database, userId, async (transaction) => {
    const {note, isUploaded} = await getUploadTarget(transaction, request);
    if (isUploaded) {
      return note;
    }
    for (const size of PHOTO_SIZES) {
      await storage.writeFile(getPhotoPath({ownerId: userId, noteId}, photoId, size), contentBySize[size]);
    }
    const photos: OwnNote['photos'] = note.photos.map((photo) =>
      photo.id === photoId ? {...photo, width: image.width, height: image.height, uploadState: 'uploaded'} : photo,
    );
    await transaction
      .updateTable('notes')
      .set({photos: JSON.stringify(photos)})
      .where('id', '=', noteId)
      .execute();
    return {...note, photos};
  });
}

async function getUploadTarget(
  database: Database,
  request: PhotoRequest,
): Promise<{note: OwnNote; isUploaded: boolean}> {
  await requireWriteAccess(database, request);
  const note = await getOwnNote(database, request);
  const photo = note.photos.find(({id}) => id === request.photoId);
  if (!photo) {
    throw new HttpError('not_found', `The note does not list photoId ${request.photoId}`);
  }
  return {note, isUploaded: photo.uploadState === 'uploaded'};
}

async function readPhoto(
  {database, storage}: Services,
  {userId, noteId, photoId}: PhotoRequest,
  size: PhotoSize,
): Promise<Buffer> {
  const {ownerId, photos, publicPhotos} = await database
    .selectFrom('notes')
    .select(['ownerId', 'photos', 'publicPhotos'])
    .where('id', '=', noteId)
    .where(isNoteReadableBy(userId))
    .executeTakeFirstOrThrow(() => createPhotoNotFoundError());

  const readablePhotos = ownerId === userId ? photos.filter((photo) => photo.uploadState === 'uploaded') : publicPhotos;
  const isReadable = readablePhotos.some(({id}) => id === photoId);
  const content = isReadable ? await storage.readFile(getPhotoPath({ownerId, noteId}, photoId, size)) : null;
  if (content === null) {
    throw createPhotoNotFoundError();
  }
  return content;
}

function createPhotoNotFoundError(): HttpError {
  return new HttpError('not_found', 'photoId names no photo that the caller may read');
}
