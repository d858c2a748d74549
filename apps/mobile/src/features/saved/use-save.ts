import type {PublicNote} from '@viewing-notes/domain/api/notes';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../platform/platform-context.ts';
import {useLocalQuery} from '../account/account-context.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';

/** `publicNote` is null for the user's own note and for an unavailable one. */
export function useSave(
  noteId: string,
  publicNote: PublicNote | null,
): {isSaved: boolean; toggleSave(): Promise<void>} {
  const {t} = useTranslation(['community', 'common']);
  const {dialogs, haptics} = usePlatform();
  const runLocalWrite = useLocalWrite();
  const memo = useLocalQuery(({saves}) => saves.getSave(noteId)?.memo ?? null);
  const isSaved = memo !== null;

  function confirmMemoDeletion(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t('unsave.title'),
      message: t('unsave.message'),
      confirmLabel: t('unsave.label'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
  }

  async function toggleSave(): Promise<void> {
    haptics.triggerImpact();
    if (!isSaved) {
      runLocalWrite(({saves}) => saves.addSave(noteId, publicNote));
    } else if (memo === '' || (await confirmMemoDeletion())) {
      runLocalWrite(({saves}) => saves.removeSave(noteId));
    }
  }

  return {isSaved, toggleSave};
}
