import type {PhotoSize} from '@viewing-notes/domain/api/images';
import type {PhotoStore} from '../account.ts';
import type {AccountContext} from '../account-context.ts';
import {createId} from '../create-id.ts';
import {listEntries, updateEntry} from '../outbox/outbox-rows.ts';
import type {NotePhotoKey} from './note-photo-rows.ts';
import {hasPhotoFile, type PhotoFile} from './photo-file-rows.ts';

export function getPhotoApiPath({noteId, photoId}: NotePhotoKey, size: PhotoSize): string {
  return `/v1/notes/${noteId}/photos/${photoId}${size === 'thumbnail' ? '?size=thumbnail' : ''}`;
}

export function createPhotoStore({database, http, photoFiles}: AccountContext, requestSync: () => void): PhotoStore {
  return {
    async addPhoto(sourceUri, {isAdImage}) {
      const id = createId();
      await photoFiles.copyFullPhoto(id, sourceUri);
      return {id, isAdImage};
    },
    locatePhoto(noteId, photoId, size) {
      // The server makes the thumbnails, so the full photo substitutes for one until it is uploaded.
      const candidates: PhotoFile[] = [
        {photoId, size},
        {photoId, size: 'full'},
      ];
      const localFile = candidates.find((file) => hasPhotoFile(database, file));
      return localFile
        ? {uri: photoFiles.getFileUri(localFile)}
        : http.locateImage(getPhotoApiPath({noteId, photoId}, size));
    },
    retryUpload(noteId, photoId) {
      const entry = listEntries(database, noteId, ['upload']).find(({data}) => data.photoId === photoId);
      if (entry) {
        database.runTransaction(() => updateEntry(database, {...entry, rejection: null}));
        requestSync();
      }
    },
  };
}
