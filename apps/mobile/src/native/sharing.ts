import {Directory, File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import type {ShareService} from '../platform/device-services.ts';
import {deleteIfExists, replaceFile} from './file-system.ts';

export function createShareService(): ShareService {
  // The library's Android FileProvider exposes the cache directory.
  const directory = new Directory(Paths.cache, 'shared-files');
  return {
    async shareText(text) {
      await Share.open({message: text, failOnCancel: false});
    },
    async shareFile({fileName, mimeType, content}) {
      const file = new File(directory, fileName);
      await replaceFile(file, content);
      // The file must outlive this call: Android resolves before the receiving app has read it.
      await Share.open({url: file.uri, type: mimeType, failOnCancel: false});
    },
    deleteSharedFiles: async () => deleteIfExists(directory),
  };
}
