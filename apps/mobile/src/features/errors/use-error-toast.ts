import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError, NetworkError} from '../../data/api/api-errors.ts';
import {usePlatform} from '../../platform/platform-context.ts';

/** Returns a function that shows a failed request as a translated toast, and reports any other error as a fault. */
export function useErrorToast(): (error: unknown) => void {
  const {t} = useTranslation('errors');
  const {toasts, crashReports} = usePlatform();
  return useCallback(
    (error) => {
      if (error instanceof ApiError) {
        toasts.showToast(t([`api.${error.code}`, 'unexpected']), 'error');
      } else if (error instanceof NetworkError) {
        toasts.showToast(t('network'), 'error');
      } else {
        crashReports.reportError(error);
        toasts.showToast(t('unexpected'), 'error');
      }
    },
    [crashReports, t, toasts],
  );
}
