import {useIsFocused} from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {FeedQuery} from '@viewing-notes/domain/api/feed';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {Page} from '@viewing-notes/domain/api/pagination';
import uniqBy from 'lodash/uniqBy.js';
import {useMemo} from 'react';
import {useAccount} from '../account/account-context.ts';
import {CURSOR_PAGINATION} from '../community/cursor-pagination.ts';
import {cachePublicNotes} from '../community/public-note-cache.ts';
import {mergeNewestPage} from './merge-newest-page.ts';

export const POLL_INTERVAL_MS = 3000;
const STALE_TIME_MS = 30_000;

export type FeedFilters = Partial<Omit<FeedQuery, 'cursor' | 'limit'>>;

export interface Feed {
  /** Undefined until a page has loaded, unless the stored page applies. */
  notes: PublicNote[] | undefined;
  query: UseInfiniteQueryResult;
}

/** Pages through the feed. Without a connection it returns the stored first page. Latest is polled while visible. */
export function useFeed(filters: FeedFilters): Feed {
  const {api, responseCache} = useAccount();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = ['feed', filters];
  const storageKey = hashKey(queryKey);

  async function fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<PublicNote>> {
    const requestTime = Date.now();
    const page = await api.fetchFeed({...filters, cursor}, signal);
    cachePublicNotes(queryClient, page.items, requestTime);
    if (cursor === undefined) {
      responseCache.setResponse(storageKey, page);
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

  useQuery({
    queryKey: ['feedPoll', filters],
    queryFn: async ({signal}) => {
      const newestPage = await fetchPage(undefined, signal);
      queryClient.setQueryData<InfiniteData<Page<PublicNote>>>(
        queryKey,
        (data) => data && mergeNewestPage(data, newestPage),
      );
      return null;
    },
    initialData: null,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
    enabled: filters.sort === 'latest' && isFocused && query.data !== undefined && !query.isFetching,
  });

  const pages = query.data?.pages;
  const isUnreachable = query.isPaused || query.failureCount > 0;
  const notes = useMemo(() => {
    if (pages !== undefined) {
      // A note can repeat when its popularity changes between two pages.
      return uniqBy(
        pages.flatMap((page) => page.items),
        'id',
      );
    }
    return isUnreachable ? responseCache.getResponse<Page<PublicNote>>(storageKey)?.items : undefined;
  }, [isUnreachable, pages, responseCache, storageKey]);

  return {notes, query};
}
