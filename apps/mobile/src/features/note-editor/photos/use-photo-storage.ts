import type {PhotoReference} from '@viewing-notes/domain/notes/note-content';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../platform/platform-context.ts';
import {useAccount} from '../../account/account-context.ts';

interface PhotoStorage {
  /** Returns how many more photos a note with `photoCount` photos may have. A toast explains a result of 0. */
  checkRemainingCount(photoCount: number): number;
  /** Copies a picked file. Resolves with null, after a toast, when the copy fails. */
  storePhoto(uri: string, options: {isAdImage: boolean}): Promise<PhotoReference | null>;
}

export function usePhotoStorage(): PhotoStorage {
  const {t} = useTranslation(['noteEditor', 'errors']);
  const {crashReports, toasts} = usePlatform();
  const {photos, settings} = useAccount();
  return {
    checkRemainingCount(photoCount) {
      const max = settings.getRemoteConfig().max_photos;
      if (photoCount >= max) {
        toasts.showToast(t('photos.limit', {max}), 'info');
      }
      return Math.max(0, max - photoCount);
    },
    async storePhoto(uri, options) {
      try {
        return await photos.addPhoto(uri, options);
      } catch (error) {
        crashReports.reportError(error);
        toasts.showToast(t('errors:deviceStorage'), 'error');
        return null;
      }
    },
  };
}
