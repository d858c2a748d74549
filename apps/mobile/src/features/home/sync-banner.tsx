import {useMutation} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Banner} from '../../ui/banner.tsx';
import {useAccount, useLocalQuery} from '../account/account-context.ts';

/** Says why sync has stopped. Retry skips the remaining backoff. */
export function SyncBanner(): ReactElement | null {
  const {t} = useTranslation(['myNotes', 'common']);
  const {sync} = useAccount();
  const isOnline = useIsOnline();
  const failure = useLocalQuery(() => sync.getStatus().failure);
  const retry = useMutation({mutationFn: () => sync.syncNow()});
  const cause = isOnline ? failure : 'offline';
  if (cause === null) {
    return null;
  }
  const action = isOnline ? {label: t('common:retry'), isBusy: retry.isPending, onPress: retry.mutate} : undefined;
  return cause === 'device_storage' ? (
    <Banner icon={HardDrive} tone="danger" message={t('syncFailure.device_storage')} action={action} />
  ) : (
    <Banner icon={CloudOff} message={t(`syncFailure.${cause}`)} action={action} />
  );
}
