import {Directory, File, Paths} from 'expo-file-system';
import type {FileService} from '../platform/storage-services.ts';
import {createDirectory, deleteIfExists, replaceFile} from './file-system.ts';

export function createFileService(): FileService {
  const rootDirectory = new Directory(Paths.document, 'files');
  return {
    getFileUri: (relativePath) => new File(rootDirectory, relativePath).uri,
    readFile: async (uri) => new File(uri).bytes(),
    writeFile: async (relativePath, content) => replaceFile(new File(rootDirectory, relativePath), content),
    async copyFile(sourceUri, relativePath) {
      const destination = new File(rootDirectory, relativePath);
      createDirectory(destination.parentDirectory);
      await new File(sourceUri).copy(destination, {overwrite: true});
    },
    deleteFile: async (relativePath) => deleteIfExists(new File(rootDirectory, relativePath)),
    deleteDirectory: async (relativePath) => deleteIfExists(new Directory(rootDirectory, relativePath)),
  };
}
