import type {PlatformServices} from '../../platform/platform-services.ts';
import type {Database} from '../database/database.ts';
import {
  deletePhotoFileRow,
  findUnlistedPhotoFiles,
  insertPhotoFileRow,
  listPhotoFiles,
  type PhotoFile,
} from './photo-file-rows.ts';

/** The account's photo directory. The two deletions never reject: a failure only leaves files for the next launch. */
export interface PhotoFiles {
  getFileUri(file: PhotoFile): string;
  copyFullPhoto(photoId: string, sourceUri: string): Promise<void>;
  writeThumbnail(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Deletes the files of those `photoIds` that no note, draft or sent payload lists. */
  deleteUnlistedPhotos(photoIds: readonly string[]): Promise<void>;
  /**
   * Deletes every unlisted or partly written file. Call it before the account reaches a screen: an open editor
   * holds photos that nothing in the database lists.
   */
  deleteOrphanedFiles(): Promise<void>;
}

function getFileName({photoId, size}: PhotoFile): string {
  return `${photoId}.${size}.jpg`;
}

export function createPhotoFiles(
  {files, crashReports}: Pick<PlatformServices, 'files' | 'crashReports'>,
  database: Database,
  directory: string,
): PhotoFiles {
  const fileNamesWrittenSinceOpen = new Set<string>();

  function getPath(file: PhotoFile): string {
    return `${directory}/${getFileName(file)}`;
  }

  async function storeFile(file: PhotoFile, writeToPath: (relativePath: string) => Promise<void>): Promise<void> {
    fileNamesWrittenSinceOpen.add(getFileName(file));
    try {
      await writeToPath(getPath(file));
      database.runTransaction(() => insertPhotoFileRow(database, file));
    } catch (error) {
      await files.deleteFile(getPath(file));
      throw error;
    }
  }

  async function deleteUnlistedPhotos(photoIds: readonly string[]): Promise<void> {
    const unlistedFiles = findUnlistedPhotoFiles(database, photoIds);
    if (unlistedFiles.length > 0) {
      database.runTransaction(() => unlistedFiles.forEach((file) => deletePhotoFileRow(database, file)));
      await Promise.all(unlistedFiles.map((file) => files.deleteFile(getPath(file))));
    }
  }

  async function deleteOrphanedFiles(): Promise<void> {
    const storedFiles = listPhotoFiles(database);
    await deleteUnlistedPhotos(storedFiles.map(({photoId}) => photoId));
    const storedFileNames = new Set(storedFiles.map(getFileName));
    for (const fileName of await files.listFileNames(directory)) {
      if (!storedFileNames.has(fileName) && !fileNamesWrittenSinceOpen.has(fileName)) {
        await files.deleteFile(`${directory}/${fileName}`);
      }
    }
  }

  function reportError(error: unknown): void {
    crashReports.reportError(error);
  }

  return {
    getFileUri: (file) => files.getFileUri(getPath(file)),
    copyFullPhoto: (photoId, sourceUri) =>
      storeFile({photoId, size: 'full'}, (path) => files.copyFile(sourceUri, path)),
    writeThumbnail: (photoId, bytes) => storeFile({photoId, size: 'thumbnail'}, (path) => files.writeFile(path, bytes)),
    deleteUnlistedPhotos: (photoIds) => deleteUnlistedPhotos(photoIds).catch(reportError),
    deleteOrphanedFiles: () => deleteOrphanedFiles().catch(reportError),
  };
}
