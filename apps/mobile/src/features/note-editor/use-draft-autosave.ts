import {usePreventRemove} from '@react-navigation/native';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import cloneDeep from 'lodash/cloneDeep.js';
import debounce from 'lodash/debounce.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import type {Account} from '../../data/account.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {useDiscardConfirmation} from '../dialogs/use-discard-confirmation.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';
import {useRootNavigation} from '../navigation/routes.ts';
import type {EditorSession} from './editor-session.ts';
import type {NoteForm} from './form/use-note-form.ts';

const AUTOSAVE_DELAY_MS = 500;
const MAX_AUTOSAVE_DELAY_MS = 3000;

interface DraftAutosave {
  /** True while the form holds input that SQLite refused to store. */
  hasWriteFailed: boolean;
  /** Writes the draft now, and returns whether the form's values are stored. */
  flushDraft(): boolean;
  /**
   * Runs the write that saves or discards the draft, and stops autosaving once it commits. Returns false when it
   * fails or when an earlier call committed.
   */
  finishDraft(write: (account: Account) => void): boolean;
}

/** Keeps the draft up to date while the user types, switches apps or leaves the screen. */
export function useDraftAutosave(form: NoteForm, session: EditorSession): DraftAutosave {
  const {t} = useTranslation('noteEditor');
  const {toasts} = usePlatform();
  const navigation = useRootNavigation();
  const runLocalWrite = useLocalWrite();
  const confirmDiscard = useDiscardConfirmation();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const storedValues = useRef(session.initialValues);
  const isFinished = useRef(false);

  function flushDraft(): boolean {
    const values = cloneDeep(form.getValues());
    const isStored =
      isFinished.current ||
      isEqual(values, storedValues.current) ||
      runLocalWrite((account) => writeDraft(account, session, values));
    if (isStored) {
      storedValues.current = values;
    }
    setHasWriteFailed(!isStored);
    return isStored;
  }

  function finishDraft(write: (account: Account) => void): boolean {
    if (isFinished.current) {
      return false;
    }
    isFinished.current = runLocalWrite(write);
    setHasWriteFailed(!isFinished.current);
    return isFinished.current;
  }

  const handleInterruption = useEffectEvent(flushDraft);
  const handleTypingPause = useEffectEvent(() => {
    // A retry at each pause would repeat the failure's toast.
    if (!hasWriteFailed) {
      flushDraft();
    }
  });
  const handleRemoval = useEffectEvent((event: {preventDefault(): void}) => {
    if (hasWriteFailed || isFinished.current) {
      return;
    }
    if (!flushDraft()) {
      event.preventDefault();
    } else if (hasEdits(storedValues.current, session)) {
      toasts.showToast(t('draft.saved'), 'info');
    }
  });

  useEffect(() => {
    const scheduleFlush = debounce(() => handleTypingPause(), AUTOSAVE_DELAY_MS, {maxWait: MAX_AUTOSAVE_DELAY_MS});
    const unsubscribeFromForm = form.subscribe({formState: {values: true}, callback: scheduleFlush});
    const unsubscribeFromNavigation = navigation.addListener('beforeRemove', (event) => handleRemoval(event));
    const appStateSubscription = AppState.addEventListener('change', () => handleInterruption());
    return () => {
      scheduleFlush.cancel();
      unsubscribeFromForm();
      unsubscribeFromNavigation();
      appStateSubscription.remove();
      // An expired session or a render error unmounts the editor without a navigation event.
      handleInterruption();
    };
  }, [form, navigation]);

  // Unlike a `beforeRemove` listener, this also stops the native swipe gesture of iOS.
  usePreventRemove(hasWriteFailed, ({data}) => {
    void confirmDiscard(!flushDraft(), () => {
      isFinished.current = true;
      navigation.dispatch(data.action);
    });
  });

  return {hasWriteFailed, flushDraft, finishDraft};
}

/** Reverting every edit deletes the draft, unless sync created it, which can also happen while the editor is open. */
function writeDraft({drafts}: Account, session: EditorSession, values: NoteFormValues): void {
  const {noteId, baseContent} = session;
  const origin = session.draftOrigin ?? 'editor';
  if (origin !== 'editor' || hasEdits(values, session)) {
    drafts.saveDraft({noteId, values, baseContent, origin});
  } else if (drafts.getDraft(noteId)?.origin === 'editor') {
    drafts.deleteDraft(noteId);
  }
}

function hasEdits(values: NoteFormValues, {pristineValues}: EditorSession): boolean {
  const ignoredFields = ['isDealTypeChosen', 'isViewingDateChosen'];
  return !isEqual(omit(values, ignoredFields), omit(pristineValues, ignoredFields));
}
