import type {PhotoSize} from '@viewing-notes/domain/api/images';
import type {PhotoReference} from '@viewing-notes/domain/notes/note-content';
import type {Database} from '../database/database.ts';

/** A completely written file. Its row is inserted after the write and deleted before the file. */
export interface PhotoFile {
  photoId: string;
  size: PhotoSize;
}

const SELECT_FILES = 'SELECT photo_id AS photoId, size FROM photo_files';

const IS_UNLISTED = `
  NOT EXISTS (SELECT 1 FROM note_photos WHERE note_photos.photo_id = photo_files.photo_id)
  AND photo_id NOT IN (
    SELECT value ->> 'id' FROM drafts, json_each(draft_json, '$.values.photos')
    UNION ALL
    SELECT value ->> 'id' FROM outbox, json_each(data_json, '$.sent.value.photos') WHERE kind = 'content'
  )`;

export function hasPhotoFile(database: Database, {photoId, size}: PhotoFile): boolean {
  return database.selectRows(`${SELECT_FILES} WHERE photo_id = ? AND size = ?`, [photoId, size]).length > 0;
}

export function listPhotoFiles(database: Database): PhotoFile[] {
  return database.selectRows(SELECT_FILES);
}

/** The files of those `photoIds` that no note, draft or sent payload lists. */
export function findUnlistedPhotoFiles(database: Database, photoIds: readonly string[]): PhotoFile[] {
  return database.selectRows(`${SELECT_FILES} WHERE photo_id IN (SELECT value FROM json_each(?)) AND ${IS_UNLISTED}`, [
    JSON.stringify(photoIds),
  ]);
}

export function insertPhotoFileRow(database: Database, {photoId, size}: PhotoFile): void {
  database.executeStatement('REPLACE INTO photo_files (photo_id, size) VALUES (?, ?)', [photoId, size]);
}

export function deletePhotoFileRow(database: Database, {photoId, size}: PhotoFile): void {
  database.executeStatement('DELETE FROM photo_files WHERE photo_id = ? AND size = ?', [photoId, size]);
}

/**
 * Drops each photo that is neither in `currentPhotos` nor stored on this device at full size. The server deleted its
 * files when it left its note, so it would stay pending forever.
 */
export function omitUnavailablePhotos<Content extends {photos: PhotoReference[]}>(
  database: Database,
  content: Content,
  currentPhotos: readonly PhotoReference[],
): Content {
  const photos = content.photos.filter(
    ({id}) => currentPhotos.some((photo) => photo.id === id) || hasPhotoFile(database, {photoId: id, size: 'full'}),
  );
  return {...content, photos};
}
