import {randomUUID} from 'node:crypto';
import * as fs from 'node:fs/promises';
import {dirname, resolve, sep} from 'node:path';
import {HttpError} from '../http/http-error.ts';

/** Every path is relative to the storage directory. */
export interface FileStorage {
  /**
   * Creates or replaces a file. Readers see the old content or the new, and the new content survives a power failure
   * once the promise resolves. Rejects with HttpError `storage_full` when the volume has no space.
   */
  writeFile(path: string, content: Uint8Array): Promise<void>;
  /** Resolves with null when the file is missing. */
  readFile(path: string): Promise<Buffer | null>;
  /** Resolves with the paths of the directory's entries; a missing directory has none. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing path is no error. */
  deletePath(path: string): Promise<void>;
  getAbsolutePath(path: string): string;
}

export function createFileStorage(storageDirectory: string): FileStorage {
  const rootDirectory = resolve(storageDirectory);

  function getAbsolutePath(path: string): string {
    const absolutePath = resolve(rootDirectory, path);
    if (!absolutePath.startsWith(rootDirectory + sep)) {
      throw new RangeError(`path ${path} is outside storageDirectory`);
    }
    return absolutePath;
  }

  return {
    getAbsolutePath,

    async writeFile(path, content) {
      try {
        await writeFileDurably(getAbsolutePath(path), content, rootDirectory);
      } catch (error) {
        throw hasErrorCode(error, 'ENOSPC', 'EDQUOT')
          ? new HttpError('storage_full', 'The storage volume has no free space', {cause: error})
          : error;
      }
    },

    readFile: (path) => fs.readFile(getAbsolutePath(path)).catch(ignoreMissingPath),

    async listFiles(directoryPath) {
      const fileNames = await fs.readdir(getAbsolutePath(directoryPath)).catch(ignoreMissingPath);
      return (fileNames ?? []).map((fileName) => `${directoryPath}/${fileName}`);
    },

    deletePath: (path) => fs.rm(getAbsolutePath(path), {recursive: true, force: true}),
  };
}

async function writeFileDurably(absolutePath: string, content: Uint8Array, rootDirectory: string): Promise<void> {
  const temporaryPath = `${absolutePath}.${randomUUID()}.tmp`;
  await fs.mkdir(dirname(absolutePath), {recursive: true, mode: 0o750});
  try {
    await fs.writeFile(temporaryPath, content, {flush: true, mode: 0o640});
    await fs.rename(temporaryPath, absolutePath);
  } catch (error) {
    await fs.rm(temporaryPath, {force: true});
    throw error;
  }
  // A new file or directory is durable only after its parent directory is flushed.
  for (let path = absolutePath; path !== rootDirectory; path = dirname(path)) {
    await using parentDirectory = await fs.open(dirname(path));
    await parentDirectory.sync();
  }
}

function ignoreMissingPath(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT')) {
    return null;
  }
  throw error;
}

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}
