import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../platform/platform-context.ts';

/** Returns a function that calls `onDiscard`, after a confirmation when `hasChanges` is true. */
export function useDiscardConfirmation(): (hasChanges: boolean, onDiscard: () => void) => Promise<void> {
  const {t} = useTranslation();
  const {dialogs} = usePlatform();
  return async (hasChanges, onDiscard) => {
    const request = {
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
    };
    if (!hasChanges || (await dialogs.requestConfirmation(request))) {
      onDiscard();
    }
  };
}
