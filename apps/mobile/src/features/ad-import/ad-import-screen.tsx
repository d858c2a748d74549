import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createId} from '../../data/create-id.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {useAccount} from '../account/account-context.ts';
import type {ScreenProps} from '../navigation/routes.ts';
import {createNewNoteValues} from '../note-editor/editor-session.ts';
import {usePhotoStorage} from '../note-editor/photos/use-photo-storage.ts';
import {ReadingStep} from './reading-step.tsx';
import {ReviewStep} from './review-step.tsx';
import {SourceStep} from './source-step.tsx';
import {useAdReader} from './use-ad-reader.ts';

/** Leaves through `popTo`, which returns to the editor that opened it, or else replaces it with a new editor. */
export function AdImportScreen({navigation, route}: ScreenProps<'AdImport'>): ReactElement {
  const {t} = useTranslation('adImport');
  const {toasts} = usePlatform();
  const account = useAccount();
  const {checkRemainingCount, storePhoto} = usePhotoStorage();
  const [{noteId, values}] = useState(() => route.params ?? {noteId: createId(), values: createNewNoteValues(account)});

  function skipImport(): void {
    navigation.popTo('NoteEditor', {noteId});
  }

  function reportUnreadableImage(): void {
    toasts.showToast(t('failed'), 'error');
    skipImport();
  }

  async function confirmImport(changes: Partial<NoteFormValues>, imageUri: string | null): Promise<void> {
    const canAttachImage = imageUri !== null && checkRemainingCount(values.photos.length) > 0;
    const photo = canAttachImage ? await storePhoto(imageUri, {isAdImage: true}) : null;
    // The user can go back while the image is being copied.
    if (navigation.isFocused()) {
      navigation.popTo('NoteEditor', {noteId, importedAd: {changes, photo}});
    }
  }

  const {step, pickImage, importImage, reviewPastedListing, cancelReading} = useAdReader(reportUnreadableImage);

  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          refusalMessage={step.refusalMessage}
          retryImageUri={step.retryImageUri}
          onRetry={(imageUri) => void importImage(imageUri)}
          onPickImage={(source) => void pickImage(source)}
          onPasteListing={reviewPastedListing}
          onSkip={skipImport}
        />
      );
    case 'reading':
      return <ReadingStep imageUri={step.imageUri} onCancel={cancelReading} />;
    case 'review':
      return (
        <ReviewStep
          editorValues={values}
          listing={step.listing}
          imageUri={step.imageUri}
          onConfirm={(changes) => confirmImport(changes, step.imageUri)}
        />
      );
  }
}
