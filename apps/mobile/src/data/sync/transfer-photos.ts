import {ownNoteSchema} from '@viewing-notes/domain/api/notes';
import union from 'lodash/union.js';
import type {AccountContext} from '../account-context.ts';
import {ApiError, NetworkError} from '../api/api-errors.ts';
import type {Rejection} from '../local-records.ts';
import {readNote, writeNote} from '../notes/note-rows.ts';
import type {OutboxEntry} from '../outbox/outbox-entry.ts';
import {getEntry, updateEntry} from '../outbox/outbox-rows.ts';
import {clearThumbnailRequest, listMissingThumbnails} from '../photos/note-photo-rows.ts';
import {getPhotoApiPath} from '../photos/photo-store.ts';
import {ignoreMissingRecord, returnRefusal, toRejection} from './rejection.ts';

/** Stores only the upload state: the response's note may be older than what a concurrent push has stored. */
export async function uploadPhoto(
  {database, http, photoFiles}: AccountContext,
  entry: OutboxEntry<'upload'>,
): Promise<void> {
  const {photoId} = entry.data;
  const path = getPhotoApiPath({noteId: entry.recordId, photoId}, 'full');
  const imageUri = photoFiles.getFileUri({photoId, size: 'full'});
  const rejection = await http
    .requestJson({method: 'PUT', path, imageUri}, ownNoteSchema)
    .then(() => null, toUploadRejection);

  // The user may have removed the photo during the request.
  const note = readNote(database, entry.recordId);
  if (!note || !getEntry(database, entry.id)) {
    return;
  }
  database.runTransaction(() => {
    if (rejection) {
      updateEntry(database, {...entry, rejection});
    } else {
      const uploadedPhotoIds = union(note.serverState.uploadedPhotoIds, [photoId]);
      writeNote(database, {...note, serverState: {...note.serverState, uploadedPhotoIds}});
    }
  });
}

function toUploadRejection(error: unknown): Rejection {
  const isUnreadableFile = !(error instanceof ApiError || error instanceof NetworkError);
  return isUnreadableFile ? {code: 'image_corrupt'} : toRejection(returnRefusal(error));
}

export async function downloadThumbnails({database, http, photoFiles}: AccountContext): Promise<void> {
  for (const photo of listMissingThumbnails(database)) {
    const bytes = await http.downloadImage(getPhotoApiPath(photo, 'thumbnail')).catch(ignoreMissingRecord);
    if (bytes) {
      await photoFiles.writeThumbnail(photo.photoId, bytes);
    }
    database.runTransaction(() => clearThumbnailRequest(database, photo));
  }
}
