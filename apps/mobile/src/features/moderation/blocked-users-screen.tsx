import {useInfiniteQuery} from '@tanstack/react-query';
import type {Author} from '@viewing-notes/domain/api/users';
import Ban from 'lucide-react-native/icons/ban';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Button} from '../../ui/button.tsx';
import {Card} from '../../ui/card.tsx';
import {EmptyState} from '../../ui/empty-state.tsx';
import {OfflineBanner} from '../../ui/offline-banner.tsx';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {Text} from '../../ui/text.tsx';
import {useAccount} from '../account/account-context.ts';
import {Avatar} from '../account/avatar.tsx';
import {CURSOR_PAGINATION} from '../community/cursor-pagination.ts';
import {LoadMoreButton} from '../community/load-more-button.tsx';
import {QueryPlaceholder} from '../community/query-placeholder.tsx';
import {useBlock} from './use-block.ts';

export function BlockedUsersScreen(): ReactElement {
  const {t} = useTranslation('community');
  const {api} = useAccount();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: ['blockedUsers'],
    queryFn: ({pageParam}) => api.fetchBlockedUsers(pageParam),
    ...CURSOR_PAGINATION,
  });
  const blockedUsers = query.data?.pages.flatMap((page) => page.items);
  if (blockedUsers === undefined) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <ScrollScreen>
      {!isOnline && <OfflineBanner />}
      {blockedUsers.length === 0 && (
        <EmptyState icon={Ban} title={t('block.emptyTitle')} message={t('block.emptyMessage')} />
      )}
      {blockedUsers.map((user) => (
        <BlockedUserRow key={user.id} user={user} />
      ))}
      <LoadMoreButton query={query} />
    </ScrollScreen>
  );
}

function BlockedUserRow({user}: {user: Author}): ReactElement {
  const {t} = useTranslation(['community', 'profile']);
  const isOnline = useIsOnline();
  const block = useBlock(user.id);
  return (
    <Card style={styles.row}>
      <Avatar displayName={user.displayName} avatarUrl={user.avatarUrl} size={36} />
      <Text style={styles.name}>{user.displayName ?? t('profile:anonymous')}</Text>
      <Button
        variant="text"
        label={t('block.unblock')}
        isDisabled={!isOnline}
        isBusy={block.isPending}
        onPress={() => block.mutate(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1},
});
