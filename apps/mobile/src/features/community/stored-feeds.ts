// The first page of each recently used feed, kept in SQLite for offline use.
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import union from 'lodash/union.js';
import type {ResponseCache} from '../../data/account.ts';

const INDEX_KEY = 'storedFeedKeys';
const MAX_STORED_FEED_COUNT = 20;

export function readStoredFeed(responseCache: ResponseCache, key: string): PublicNote[] | undefined {
  return listFeedKeys(responseCache).includes(key) ? responseCache.getResponse(key) : undefined;
}

export function storeFeed(responseCache: ResponseCache, key: string, notes: PublicNote[]): void {
  responseCache.setResponse(key, notes);
  responseCache.setResponse(INDEX_KEY, union([key], listFeedKeys(responseCache)).slice(0, MAX_STORED_FEED_COUNT));
}

export function removeStoredNotes(responseCache: ResponseCache, shouldRemove: (note: PublicNote) => boolean): void {
  for (const key of listFeedKeys(responseCache)) {
    const remainingNotes = responseCache.getResponse<PublicNote[]>(key)?.filter((note) => !shouldRemove(note));
    if (remainingNotes !== undefined) {
      responseCache.setResponse(key, remainingNotes);
    }
  }
}

/** Most recently stored first. */
function listFeedKeys(responseCache: ResponseCache): string[] {
  return responseCache.getResponse(INDEX_KEY) ?? [];
}
