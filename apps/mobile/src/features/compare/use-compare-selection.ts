import {useFocusEffect} from '@react-navigation/native';
import {COMPARED_NOTE_RANGE} from '@viewing-notes/domain/notes/comparison';
import xor from 'lodash/xor.js';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import {usePlatform} from '../../platform/platform-context.ts';
import {useLocalQuery} from '../account/account-context.ts';
import {useRootNavigation} from '../navigation/routes.ts';
import {getComparedNote} from './compared-note.ts';

export interface CompareSelection {
  /** In selection order. Null outside selection mode. */
  selectedIds: string[] | null;
  startSelection(firstNoteId?: string): void;
  cancelSelection(): void;
  /** Toggles the note in selection mode, and otherwise opens it. */
  pressNote(noteId: string): void;
}

export function useCompareSelection(): CompareSelection {
  const {t} = useTranslation();
  const {toasts} = usePlatform();
  const navigation = useRootNavigation();
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  // A note that is deleted or made private while it is selected has no checkbox left to deselect it.
  const selectedIds = useLocalQuery(
    (account) => checkedIds?.filter((noteId) => getComparedNote(account, noteId) !== null) ?? null,
  );
  const isSelecting = selectedIds !== null;

  const startSelection = useCallback((firstNoteId?: string) => {
    setCheckedIds((currentIds) => currentIds ?? (firstNoteId === undefined ? [] : [firstNoteId]));
  }, []);

  const cancelSelection = useCallback(() => setCheckedIds(null), []);

  const pressNote = useCallback(
    (noteId: string) => {
      if (selectedIds === null) {
        navigation.navigate('NoteDetail', {noteId});
        return;
      }
      const toggledIds = xor(selectedIds, [noteId]);
      if (toggledIds.length > COMPARED_NOTE_RANGE.max) {
        toasts.showToast(t('selection.limit', COMPARED_NOTE_RANGE), 'info');
      } else {
        setCheckedIds(toggledIds);
      }
    },
    [navigation, selectedIds, t, toasts],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        cancelSelection();
        return true;
      });
      return () => subscription.remove();
    }, [cancelSelection, isSelecting]),
  );

  return {selectedIds, startSelection, cancelSelection, pressNote};
}
