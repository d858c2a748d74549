import {Image} from 'expo-image';
import type {ImageCacheService} from '../platform/device-services.ts';
import {deletePickedImages} from './image-picker.ts';

export function createImageCacheService(): ImageCacheService {
  return {
    async clearImageCache() {
      deletePickedImages();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
