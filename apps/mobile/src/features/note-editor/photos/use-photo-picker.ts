import type {PhotoReference} from '@viewing-notes/domain/notes/note-content';
import findLastIndex from 'lodash/findLastIndex.js';
import {useState} from 'react';
import type {ImageSource} from '../../../platform/device-services.ts';
import {useImagePicker} from '../../device/use-image-picker.ts';
import type {NoteForm} from '../form/use-note-form.ts';
import {usePhotoStorage} from './use-photo-storage.ts';

export interface PhotoPicker {
  /** The source that is open, or whose files are being copied. */
  activeSource: ImageSource | null;
  addPhotos(source: ImageSource): Promise<void>;
}

export function usePhotoPicker(form: NoteForm, flushDraft: () => void): PhotoPicker {
  const pickImages = useImagePicker();
  const {checkRemainingCount, storePhoto} = usePhotoStorage();
  const [activeSource, setActiveSource] = useState<ImageSource | null>(null);

  async function addPhotos(source: ImageSource): Promise<void> {
    const maxCount = checkRemainingCount(form.getValues('photos').length);
    if (maxCount === 0 || activeSource !== null) {
      return;
    }
    // Android may terminate the app while the camera or the picker is in the foreground.
    flushDraft();
    setActiveSource(source);
    try {
      await storePhotos(await pickImages({source, maxCount, purpose: 'photo'}));
    } finally {
      setActiveSource(null);
    }
    flushDraft();
  }

  async function storePhotos(uris: string[]): Promise<void> {
    for (const uri of uris) {
      const photo = await storePhoto(uri, {isAdImage: false});
      if (photo === null) {
        return;
      }
      form.setValue('photos', insertPhoto(form.getValues('photos'), photo));
    }
  }

  return {activeSource, addPhotos};
}

/** Inserts `photo` after the user's last own photo, so that the first one replaces an ad image as the cover. */
function insertPhoto(photos: PhotoReference[], photo: PhotoReference): PhotoReference[] {
  const index = findLastIndex(photos, {isAdImage: false}) + 1;
  return [...photos.slice(0, index), photo, ...photos.slice(index)];
}
