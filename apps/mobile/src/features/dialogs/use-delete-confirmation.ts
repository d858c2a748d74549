import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../platform/platform-context.ts';

export function useDeleteConfirmation(): (title: string, message?: string) => Promise<boolean> {
  const {t} = useTranslation();
  const {dialogs} = usePlatform();
  return (title, message) =>
    dialogs.requestConfirmation({
      title,
      message,
      confirmLabel: t('delete'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    });
}
