import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import type {Database} from '../database/database.ts';
import type {NoteRecord} from '../notes/note-rows.ts';
import {deleteEntry, insertEntry, listEntries} from '../outbox/outbox-rows.ts';
import {hasPhotoFile} from './photo-file-rows.ts';

export interface NotePhotoKey {
  noteId: string;
  photoId: string;
}

/** Derives from the note which photos it lists, which thumbnails to download and which photos to upload. */
export function reconcileNotePhotos(database: Database, {id: noteId, content, serverState}: NoteRecord): void {
  const localPhotoIds = content.photos.map(({id}) => id);
  database.executeStatement('DELETE FROM note_photos WHERE note_id = ?', [noteId]);
  // A photo that only the server still lists returns to the note if the merge of its removal is invalid.
  for (const photoId of union(localPhotoIds, serverState.photoIds)) {
    const needsThumbnail =
      serverState.uploadedPhotoIds.includes(photoId) && !hasPhotoFile(database, {photoId, size: 'thumbnail'});
    database.executeStatement('INSERT INTO note_photos (note_id, photo_id, needs_thumbnail) VALUES (?, ?, ?)', [
      noteId,
      photoId,
      Number(needsThumbnail),
    ]);
  }
  const uploadPhotoIds = difference(localPhotoIds, serverState.uploadedPhotoIds).filter((photoId) =>
    hasPhotoFile(database, {photoId, size: 'full'}),
  );
  setUploadEntries(database, noteId, uploadPhotoIds);
}

function setUploadEntries(database: Database, noteId: string, photoIds: string[]): void {
  const entries = listEntries(database, noteId, ['upload']);
  const queuedPhotoIds = entries.map(({data}) => data.photoId);
  entries.filter(({data}) => !photoIds.includes(data.photoId)).forEach(({id}) => deleteEntry(database, id));
  difference(photoIds, queuedPhotoIds).forEach((photoId) => insertEntry(database, noteId, 'upload', {photoId}));
}

/** The thumbnails of the newest notes come first. */
export function listMissingThumbnails(database: Database): NotePhotoKey[] {
  return database.selectRows(
    // CROSS JOIN makes SQLite start from the partial index on needs_thumbnail, which is usually empty.
    `SELECT note_id AS noteId, photo_id AS photoId FROM note_photos CROSS JOIN note_summaries USING (note_id)
     WHERE needs_thumbnail = 1 ORDER BY created_at_ms DESC, note_photos.rowid`,
  );
}

export function clearThumbnailRequest(database: Database, {noteId, photoId}: NotePhotoKey): void {
  database.executeStatement('UPDATE note_photos SET needs_thumbnail = 0 WHERE note_id = ? AND photo_id = ?', [
    noteId,
    photoId,
  ]);
}
