import type {PhotoSize} from '@viewing-notes/domain/api/images';
import type {PhotoReference} from '@viewing-notes/domain/notes/note-content';
import type {Database} from '../database/database.ts';

export interface PhotoFile {
  photoId: string;
  size: PhotoSize;
}

export function hasPhotoFile(database: Database, {photoId, size}: PhotoFile): boolean {
  const sql = 'SELECT 1 FROM photo_files WHERE photo_id = ? AND size = ? AND is_complete = 1';
  return database.selectRows(sql, [photoId, size]).length > 0;
}

export function listUnlistedPhotoFiles(database: Database): PhotoFile[] {
  return database.selectRows(
    `SELECT photo_id AS photoId, size FROM photo_files WHERE note_count = 0 AND photo_id NOT IN (
       SELECT value ->> 'id' FROM drafts, json_each(draft_json, '$.values.photos')
       UNION ALL
       SELECT value ->> 'id' FROM outbox, json_each(data_json, '$.sent.value.photos') WHERE kind = 'content'
     )`,
  );
}

/** A file has an incomplete row while it is written or deleted, so a crash leaves no file without a row. */
export function writePhotoFileRow(
  database: Database,
  {photoId, size}: PhotoFile,
  {isComplete}: {isComplete: boolean},
): void {
  database.executeStatement(
    `REPLACE INTO photo_files (photo_id, size, is_complete, note_count)
     SELECT ?, ?, ?, count(*) FROM note_photos WHERE photo_id = ?`,
    [photoId, size, Number(isComplete), photoId],
  );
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
