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
      await appendPhotos(await pickImages({source, maxCount, purpose: 'photo'}));
    } finally {
      setActiveSource(null);
    }
    flushDraft();
  }

  async function appendPhotos(uris: string[]): Promise<void> {
    for (const uri of uris) {
      const photo = await storePhoto(uri, {isAdImage: false});
      if (photo === null) {
        return;
      }
      form.setValue('photos', [...form.getValues('photos'), photo]);
    }
  }

  return {activeSource, addPhotos};
}
