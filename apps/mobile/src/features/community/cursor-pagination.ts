import type {Page} from '@viewing-notes/domain/api/pagination';

/** The infinite-query options for every list of the API. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};
