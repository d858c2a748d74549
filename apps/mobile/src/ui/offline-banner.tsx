import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './banner.tsx';

export function OfflineBanner(): ReactElement {
  const {t} = useTranslation();
  return <Banner icon={CloudOff} message={t('offline')} />;
}
