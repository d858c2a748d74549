import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Account} from '../../data/account.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {useAccount} from '../account/account-context.ts';

/** Returns a function that runs a SQLite write and returns whether it committed. A failure shows a toast. */
export function useLocalWrite(): (write: (account: Account) => void) => boolean {
  const {t} = useTranslation('errors');
  const {toasts, crashReports} = usePlatform();
  const account = useAccount();
  return useCallback(
    (write) => {
      try {
        write(account);
        return true;
      } catch (error) {
        crashReports.reportError(error);
        toasts.showToast(t('deviceStorage'), 'error');
        return false;
      }
    },
    [account, crashReports, t, toasts],
  );
}
