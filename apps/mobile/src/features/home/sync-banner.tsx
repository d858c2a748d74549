import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Banner} from '../../ui/banner.tsx';
import {useLocalQuery} from '../account/account-context.ts';

/** Says why sync has stopped. */
export function SyncBanner(): ReactElement | null {
  const {t} = useTranslation('myNotes');
  const isOnline = useIsOnline();
  const failure = useLocalQuery(({sync}) => sync.getStatus().failure);
  const cause = isOnline ? failure : 'offline';
  if (cause === null) {
    return null;
  }
  return cause === 'device_storage' ? (
    <Banner icon={HardDrive} tone="danger" message={t('syncFailure.device_storage')} />
  ) : (
    <Banner icon={CloudOff} message={t(`syncFailure.${cause}`)} />
  );
}
