import compact from 'lodash/compact.js';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../platform/platform-context.ts';
import {useAccount, useSessionManager} from '../account/account-context.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';

/** Returns a function that signs out after a confirmation, which counts the data that exists only on this phone. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation(['profile', 'common']);
  const {dialogs} = usePlatform();
  const {sync, drafts} = useAccount();
  const sessionManager = useSessionManager();
  const showError = useErrorToast();
  return async () => {
    const {pendingCount} = sync.getStatus();
    const draftCount = drafts.listDrafts().length;
    const warnings = compact([
      pendingCount > 0 && t('signOut.pendingWarning', {pendingCount}),
      draftCount > 0 && t('signOut.draftWarning', {draftCount}),
    ]);
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('signOut.title'),
      message: warnings.length > 0 ? warnings.join('\n') : t('signOut.message'),
      confirmLabel: t('signOut.label'),
      cancelLabel: t('common:cancel'),
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) {
      await sessionManager.signOut().catch(showError);
    }
  };
}
