import {Paths, File, type Directory} from 'expo-file-system';
import {v4 as createUuid} from 'uuid';

export function createDirectory(directory: Directory): void {
  directory.create({intermediates: true, idempotent: true});
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Writes through a temporary file, so that a full disk or a crash leaves no truncated `destination`. */
export async function replaceFile(destination: File, content: Uint8Array | string): Promise<void> {
  const temporaryFile = new File(Paths.cache, createUuid());
  try {
    temporaryFile.create();
    await temporaryFile.write(content);
    createDirectory(destination.parentDirectory);
    await temporaryFile.move(destination, {overwrite: true});
  } catch (error) {
    deleteIfExists(temporaryFile);
    throw error;
  }
}
