import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Button} from '../../ui/button.tsx';
import {EmptyState} from '../../ui/empty-state.tsx';
import {LoadingState} from '../../ui/loading-state.tsx';

/** Displayed while a query has no data: it is offline, has failed or is loading. */
export function QueryPlaceholder({query}: {query: {isError: boolean; refetch(): unknown}}): ReactElement {
  const {t} = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <EmptyState icon={CloudOff} title={t('noConnection.title')} message={t('noConnection.message')} />;
  }
  if (query.isError) {
    return (
      <EmptyState icon={CloudOff} title={t('loadFailed')}>
        <Button variant="secondary" label={t('common:retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return <LoadingState />;
}
