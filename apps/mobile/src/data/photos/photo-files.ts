import type {DataServices} from '../data-services.ts';
import type {Database} from '../database/database.ts';
import {deletePhotoFileRow, listUnlistedPhotoFiles, writePhotoFileRow, type PhotoFile} from './photo-file-rows.ts';

/**
 * The account's photo directory. A file is unlisted when no note, draft or sent payload lists its photo. The two
 * deletions never reject: a failure only leaves files for the next launch.
 */
export interface PhotoFiles {
  getFileUri(file: PhotoFile): string;
  copyFullPhoto(photoId: string, sourceUri: string): Promise<void>;
  writeThumbnail(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  deletePhotosIfUnlisted(photoIds: readonly string[]): Promise<void>;
  /** Call only before the account reaches a screen, because an open editor holds unlisted photos. */
  deleteAllUnlistedFiles(): Promise<void>;
}

export function createPhotoFiles(
  {files, crashReports}: Pick<DataServices, 'files' | 'crashReports'>,
  database: Database,
  directory: string,
): PhotoFiles {
  function getPath({photoId, size}: PhotoFile): string {
    return `${directory}/${photoId}.${size}.jpg`;
  }

  async function storeFile(file: PhotoFile, writeToPath: (relativePath: string) => Promise<void>): Promise<void> {
    writePhotoFileRow(database, file, {isComplete: false});
    try {
      await writeToPath(getPath(file));
      database.runTransaction(() => writePhotoFileRow(database, file, {isComplete: true}));
    } catch (error) {
      await files.deleteFile(getPath(file));
      throw error;
    }
  }

  async function deleteUnlistedFiles(isCandidate: (file: PhotoFile) => boolean): Promise<void> {
    try {
      const unlistedFiles = listUnlistedPhotoFiles(database).filter(isCandidate);
      if (unlistedFiles.length > 0) {
        database.runTransaction(() =>
          unlistedFiles.forEach((file) => writePhotoFileRow(database, file, {isComplete: false})),
        );
        await Promise.all(unlistedFiles.map((file) => files.deleteFile(getPath(file))));
        database.runTransaction(() => unlistedFiles.forEach((file) => deletePhotoFileRow(database, file)));
      }
    } catch (error) {
      crashReports.reportError(error);
    }
  }

  return {
    getFileUri: (file) => files.getFileUri(getPath(file)),
    copyFullPhoto: (photoId, sourceUri) =>
      storeFile({photoId, size: 'full'}, (path) => files.copyFile(sourceUri, path)),
    writeThumbnail: (photoId, bytes) => storeFile({photoId, size: 'thumbnail'}, (path) => files.writeFile(path, bytes)),
    deletePhotosIfUnlisted: (photoIds) => deleteUnlistedFiles(({photoId}) => photoIds.includes(photoId)),
    deleteAllUnlistedFiles: () => deleteUnlistedFiles(() => true),
  };
}
