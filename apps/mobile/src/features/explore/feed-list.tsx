import type {LegendListRef} from '@legendapp/list/react-native';
import {useScrollToTop} from '@react-navigation/native';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Banner} from '../../ui/banner.tsx';
import {Button} from '../../ui/button.tsx';
import {CardList} from '../../ui/card-list.tsx';
import {LoadingState} from '../../ui/loading-state.tsx';
import {OfflineBanner} from '../../ui/offline-banner.tsx';
import {spacing} from '../../ui/tokens.ts';
import {useAccount} from '../account/account-context.ts';
import {QueryPlaceholder} from '../community/query-placeholder.tsx';
import {tabContentStyle} from '../home/tab-screen.tsx';
import {FeedCard} from './feed-card.tsx';
import {useFeed, type Feed, type FeedFilters} from './use-feed.ts';

const ESTIMATED_CARD_HEIGHT = 300;

interface FeedListProps {
  filters: FeedFilters;
  excludedNoteId?: string;
  emptyState: ReactElement;
}

/** Give it a new `key` when `filters` change, so that the new results start at the top. */
export function FeedList({filters, excludedNoteId, emptyState}: FeedListProps): ReactElement {
  const {notes, query, reloadFeed} = useFeed(filters);
  if (notes === undefined) {
    return <QueryPlaceholder query={query} />;
  }
  return (
    <>
      <FeedBanner query={query} />
      <LoadedFeed
        notes={excludedNoteId === undefined ? notes : notes.filter(({id}) => id !== excludedNoteId)}
        query={query}
        reloadFeed={reloadFeed}
        isLatest={filters.sort === 'latest'}
        emptyState={emptyState}
      />
    </>
  );
}

function FeedBanner({query}: Pick<Feed, 'query'>): ReactElement | null {
  const {t} = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) {
    return null;
  }
  const retryAction = {
    label: t('common:retry'),
    onPress: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
  };
  return (
    <View style={styles.banner}>
      {isOnline ? <Banner icon={CloudOff} message={t('loadFailed')} action={retryAction} /> : <OfflineBanner />}
    </View>
  );
}

interface LoadedFeedProps extends Feed {
  notes: PublicNote[];
  isLatest: boolean;
  emptyState: ReactElement;
}

function LoadedFeed({notes, query, reloadFeed, isLatest, emptyState}: LoadedFeedProps): ReactElement {
  const {t} = useTranslation('community');
  const {sync} = useAccount();
  const isOnline = useIsOnline();
  const listRef = useRef<LegendListRef>(null);
  const newestPublishedAt = notes[0]?.publishedAt ?? '';
  const [seenPublishedAt, setSeenPublishedAt] = useState(newestPublishedAt);
  // A list that is too short to scroll shows an inserted note at once, without reporting it as visible.
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(listRef);

  function markSeen(publishedAt: string): void {
    setSeenPublishedAt((previous) => (publishedAt > previous ? publishedAt : previous));
  }

  function scrollToNewest(): void {
    markSeen(newestPublishedAt);
    void listRef.current?.scrollToOffset({offset: 0, animated: true});
  }

  async function refreshFeed(): Promise<void> {
    if (isOnline) {
      void sync.syncNow();
      await reloadFeed();
      scrollToNewest();
    }
  }

  async function loadNextPage(): Promise<void> {
    // Canceling a running refetch would keep the notes that have left the feed, so paging waits for it.
    if (query.isRefetching) {
      await query.refetch({cancelRefetch: false});
    }
    if (query.hasNextPage) {
      await query.fetchNextPage({cancelRefetch: false});
    }
  }

  return (
    <View style={styles.container}>
      <CardList
        ref={listRef}
        items={notes}
        getKey={({id}) => id}
        renderCard={(note) => <FeedCard listedNote={note} />}
        estimatedCardHeight={ESTIMATED_CARD_HEIGHT}
        keepsScrollAnchor={isLatest}
        onFirstItemVisible={(note) => markSeen(note.publishedAt ?? '')}
        onScroll={(offset) => setIsScrolled(offset > 0)}
        footer={query.isFetchingNextPage ? <LoadingState /> : undefined}
        emptyState={emptyState}
        onRefresh={refreshFeed}
        onEndReached={loadNextPage}
        contentStyle={tabContentStyle}
      />
      {isLatest && isScrolled && newestPublishedAt > seenPublishedAt && (
        <Button
          variant="floating"
          icon={ArrowUp}
          label={t('newNote', {title: notes[0]?.title})}
          onPress={scrollToNewest}
          style={styles.newNoteButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  banner: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  newNoteButton: {position: 'absolute', top: spacing.sm, alignSelf: 'center', maxWidth: '86%'},
});
