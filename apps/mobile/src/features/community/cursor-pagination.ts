import type {InfiniteData, QueryClient, QueryKey} from '@tanstack/react-query';
import type {Page} from '@viewing-notes/domain/api/pagination';

/** The infinite-query options for every list of the API. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

export function discardLaterPages(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    (data) => data && {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)},
  );
}

/** Restarts a list with one request. A plain refetch requests every loaded page in sequence. */
export function reloadFirstPage(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  discardLaterPages(queryClient, queryKey);
  return queryClient.invalidateQueries({queryKey, exact: true});
}
