import {PHOTO_SIZES} from '@viewing-notes/domain/api/images';
import difference from 'lodash/difference.js';
import type {JobDefinition} from '../../jobs/job-queue.ts';
import {getPhotoDirectory, getPhotoPath, type NoteKey} from '../../storage/storage-paths.ts';

/** Deletes the files that a note no longer lists. It holds the note's lock, as an upload does while it writes. */
export const PRUNE_PHOTO_FILES_JOB: JobDefinition<NoteKey> = {
  name: 'prune-photo-files',
  queueOptions: {retryLimit: 20, retryDelay: 5, retryBackoff: true, retryDelayMax: 3600, expireInSeconds: 60},
  run: ({database, storage}, {data: noteKey}) =>
    database.transaction().execute(async (transaction) => {
      const note = await transaction
        .selectFrom('notes')
        .select('photos')
        .where('id', '=', noteKey.noteId)
        .forShare()
        .executeTakeFirst();
      const directoryPath = getPhotoDirectory(noteKey);
      if (!note) {
        return storage.deletePath(directoryPath);
      }
      const listedPaths = note.photos.flatMap(({id}) => PHOTO_SIZES.map((size) => getPhotoPath(noteKey, id, size)));
      for (const path of difference(await storage.listFiles(directoryPath), listedPaths)) {
        await storage.deletePath(path);
      }
    }),
};
