import {useIsFocused} from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {FeedQuery} from '@viewing-notes/domain/api/feed';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {Page} from '@viewing-notes/domain/api/pagination';
import uniqBy from 'lodash/uniqBy.js';
import {useCallback, useMemo} from 'react';
import type {Account} from '../../data/account.ts';
import {useAccount, useLocalQuery} from '../account/account-context.ts';
import {CURSOR_PAGINATION, reloadFirstPage} from '../community/cursor-pagination.ts';
import {cachePublicNotes} from '../community/public-note-cache.ts';
import {readStoredFeed, storeFeed} from '../community/stored-feeds.ts';
import {mergeNewestPage, type FeedData} from './merge-newest-page.ts';

export const POLL_INTERVAL_MS = 3000;
const STALE_TIME_MS = 30_000;

export type FeedFilters = Partial<Omit<FeedQuery, 'cursor' | 'limit'>>;

export interface Feed {
  /** Undefined until a page has loaded, unless the stored page applies. */
  notes: PublicNote[] | undefined;
  query: UseInfiniteQueryResult;
  reloadFeed(): Promise<void>;
}

/** Pages through the feed. Without a connection it returns the stored first page. Latest is polled while visible. */
export function useFeed(filters: FeedFilters): Feed {
  const account = useAccount();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = ['feed', filters];
  const storageKey = hashKey(queryKey);

  async function fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<PublicNote>> {
    const requestTime = Date.now();
    const page = await account.api.fetchFeed({...filters, cursor}, signal);
    cachePublicNotes(queryClient, page.items, requestTime);
    if (cursor === undefined) {
      storeFeed(account.responseCache, storageKey, page.items);
    }
    if (page.items.some((note) => isUnlistedLocally(account, note))) {
      // The note may have been published since the last sync.
      void account.sync.syncNow();
    }
    return page;
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam, signal),
    ...CURSOR_PAGINATION,
    staleTime: STALE_TIME_MS,
    enabled: isFocused,
  });
  const pages = query.data?.pages;
  const isPolling = filters.sort === 'latest' && isFocused && pages !== undefined && !query.isFetching;
  useNewestPagePoll(queryKey, (signal) => fetchPage(undefined, signal), isPolling);

  const isUnreachable = query.isPaused || query.failureCount > 0;
  const loadedNotes = useMemo(() => {
    if (pages === undefined) {
      return isUnreachable ? readStoredFeed(account.responseCache, storageKey) : undefined;
    }
    const pageNotes = pages.flatMap((page) => page.items);
    // A note can repeat when its popularity changes between two pages.
    return uniqBy(pageNotes, 'id');
  }, [account, isUnreachable, pages, storageKey]);
  const notes = useLocalQuery(
    useCallback(() => loadedNotes?.filter((note) => !isUnlistedLocally(account, note)), [account, loadedNotes]),
  );

  return {notes, query, reloadFeed: () => reloadFirstPage(queryClient, queryKey)};
}

function useNewestPagePoll(
  feedKey: QueryKey,
  fetchNewestPage: (signal: AbortSignal) => Promise<Page<PublicNote>>,
  isEnabled: boolean,
): void {
  useQuery({
    queryKey: ['poll', feedKey],
    queryFn: async ({client, signal}) => {
      const previousUpdateTime = client.getQueryState(feedKey)?.dataUpdatedAt;
      const newestPage = await fetchNewestPage(signal);
      const feedState = client.getQueryState(feedKey);
      // A running fetch would overwrite the merge, and a fetch that has finished meanwhile may be newer.
      if (feedState?.fetchStatus === 'idle' && feedState.dataUpdatedAt === previousUpdateTime) {
        client.setQueryData<FeedData>(feedKey, (data) => data && mergeNewestPage(data, newestPage));
      }
      return null;
    },
    initialData: null,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
    enabled: isEnabled,
  });
}

/** SQLite records that an own or saved note has left the feed before a loaded page is fetched again. */
function isUnlistedLocally({userId, notes, saves}: Account, note: PublicNote): boolean {
  if (note.ownerId !== userId) {
    return saves.getSave(note.id)?.note === null;
  }
  const ownNote = notes.getNote(note.id);
  return ownNote === null || ownNote.visibility === 'private' || ownNote.hidden;
}
