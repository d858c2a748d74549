import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import {parseNoteForm} from '@viewing-notes/domain/notes/note-form';
import type {FieldErrors} from '@viewing-notes/domain/validation/field-errors';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {usePlatform} from '../../platform/platform-context.ts';
import {useAccount} from '../account/account-context.ts';
import {useDiscardConfirmation} from '../dialogs/use-discard-confirmation.ts';
import {useRootNavigation, type RootStackParams} from '../navigation/routes.ts';
import {PublishSheet} from '../publishing/publish-sheet.tsx';
import {EditorNotices, WriteFailureNotice} from './editor-notices.tsx';
import {EditorSections} from './editor-sections.tsx';
import {loadEditorSession} from './editor-session.ts';
import {useNoteForm} from './form/use-note-form.ts';
import {PhotosSection} from './photos/photos-section.tsx';
import {usePhotoPicker} from './photos/use-photo-picker.ts';
import {useDraftAutosave} from './use-draft-autosave.ts';
import {useEditorHeader} from './use-editor-header.tsx';

type NoteEditorProps = RootStackParams['NoteEditor'] & {onReload(): void};

/** Subscribes to no form value, so that a keystroke re-renders only the components that display it. */
export function NoteEditor({noteId, importedAd, onReload}: NoteEditorProps): ReactElement {
  const {t} = useTranslation('noteEditor');
  const {toasts} = usePlatform();
  const account = useAccount();
  const navigation = useRootNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [session] = useState(() => loadEditorSession(account, noteId));
  const form = useNoteForm(session.initialValues);
  const {hasWriteFailed, flushDraft, finishDraft} = useDraftAutosave(form, session);
  const photoPicker = usePhotoPicker(form, flushDraft);
  const [saveErrors, setSaveErrors] = useState<FieldErrors>(session.rejection?.fieldErrors ?? {});
  const [contentToPublish, setContentToPublish] = useState<NoteContent | null>(null);

  function submitForm(): void {
    Keyboard.dismiss();
    const result = parseNoteForm(form.getValues());
    if (!result.success) {
      setSaveErrors(result.fieldErrors);
    } else if (form.getValues('visibility') === 'public' && account.notes.getNote(noteId)?.visibility !== 'public') {
      setContentToPublish(result.content);
    } else {
      saveNote(result.content);
    }
  }

  function saveNote(content: NoteContent): void {
    setContentToPublish(null);
    let savedNoteId = noteId;
    const isSaved = finishDraft(({notes, settings}) => {
      const {baseContent} = session;
      settings.updatePreferences({lastDealType: content.dealType});
      savedNoteId = notes.saveNote({noteId, content, baseContent, visibility: form.getValues('visibility')});
    });
    if (!isSaved) {
      return;
    }
    if (session.baseContent === null) {
      // The previous screen may be another tab, or a filtered list that omits the note.
      toasts.showToast(t('created'), 'success');
    }
    if (account.drafts.getDraft(noteId)?.origin === 'conflict') {
      // The edit conflicts with one that sync applied meanwhile. The notice of the restored draft says so.
      onReload();
    } else if (savedNoteId !== noteId) {
      // Another device deleted the note that the previous screen displays.
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  function discardDraft(): void {
    if (finishDraft(({drafts}) => drafts.deleteDraft(noteId))) {
      onReload();
    }
  }

  const applyImportedAd = useEffectEvent(({changes, photo}: NonNullable<typeof importedAd>) => {
    form.setValues({...changes, photos: form.getValues('photos').concat(photo ?? [])});
    flushDraft();
    navigation.setParams({importedAd: undefined});
  });
  useEffect(() => {
    if (importedAd !== undefined) {
      applyImportedAd(importedAd);
    }
  }, [importedAd]);

  useEditorHeader({
    isNewNote: session.baseContent === null,
    isSaveDisabled: photoPicker.activeSource !== null,
    onSave: submitForm,
  });

  return (
    <FormProvider {...form}>
      {hasWriteFailed && <WriteFailureNotice />}
      <EditorSections
        noteId={noteId}
        saveErrors={saveErrors}
        notices={<EditorNotices session={session} onDiscardDraft={() => confirmDiscard(true, discardDraft)} />}
        photosSection={<PhotosSection noteId={noteId} photoPicker={photoPicker} />}
      />
      {contentToPublish !== null && (
        <PublishSheet onConfirm={() => saveNote(contentToPublish)} onClose={() => setContentToPublish(null)} />
      )}
    </FormProvider>
  );
}
