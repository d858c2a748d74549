import {useTranslation} from 'react-i18next';
import type {ImageSource} from '../../platform/device-services.ts';
import {usePlatform} from '../../platform/platform-context.ts';

/** Returns a function that explains why a denied permission is needed and offers the Settings link. */
export function usePermissionExplanation(): (permission: ImageSource | 'location') => Promise<void> {
  const {t} = useTranslation();
  const {dialogs, links} = usePlatform();
  return async (permission) => {
    const shouldOpenSettings = await dialogs.requestConfirmation({
      title: t(`permissions.${permission}.title`),
      message: t(`permissions.${permission}.message`),
      confirmLabel: t('openSettings'),
      cancelLabel: t('cancel'),
    });
    if (shouldOpenSettings) {
      await links.openSettings();
    }
  };
}
