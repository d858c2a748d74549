import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Button} from '../../ui/button.tsx';
import {useErrorToast} from '../errors/use-error-toast.ts';

export function LoadMoreButton({query}: {query: UseInfiniteQueryResult}): ReactElement | null {
  const {t} = useTranslation('community');
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="text"
      label={t('showMore')}
      isDisabled={!isOnline}
      isBusy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage({throwOnError: true}).catch(showError)}
    />
  );
}
