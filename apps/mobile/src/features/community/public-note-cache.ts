import {useQuery, type QueryClient, type QueryFunction, type UseQueryResult} from '@tanstack/react-query';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {Account} from '../../data/account.ts';
import {ApiError} from '../../data/api/api-errors.ts';
import {useAccount, useLocalQuery} from '../account/account-context.ts';
import {removeStoredNotes} from './stored-feeds.ts';

const PUBLIC_NOTES_KEY = ['publicNote'];

/** Each note has one cache entry, which every screen reads, so that its counts agree. Null means unavailable. */
export function getPublicNoteKey(noteId: string): string[] {
  return [...PUBLIC_NOTES_KEY, noteId];
}

/** Caches notes from a list response, except over entries that were written after `requestTime`. */
export function cachePublicNotes(queryClient: QueryClient, notes: readonly PublicNote[], requestTime: number): void {
  for (const note of notes) {
    const queryKey = getPublicNoteKey(note.id);
    if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) <= requestTime) {
      queryClient.setQueryData(queryKey, note);
    }
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

/** Discards the cached, stored and saved copies of a note that has become unavailable. */
export function evictNote(queryClient: QueryClient, {responseCache, saves}: Account, noteId: string): void {
  queryClient.setQueryData(getPublicNoteKey(noteId), null);
  removeStoredNotes(responseCache, (note) => note.id === noteId);
  saves.refreshSavedNote(noteId, null);
}

/** Discards the cached and stored copies of a blocked user's notes. The change feed updates the saved copies. */
export function evictNotesOfOwner(queryClient: QueryClient, {responseCache}: Account, ownerId: string): void {
  for (const [queryKey, note] of queryClient.getQueriesData<PublicNote | null>({queryKey: PUBLIC_NOTES_KEY})) {
    if (note?.ownerId === ownerId) {
      queryClient.setQueryData(queryKey, null);
    }
  }
  removeStoredNotes(responseCache, (note) => note.ownerId === ownerId);
}

/** Fetches another user's note. */
export function usePublicNoteQuery(noteId: string): UseQueryResult<PublicNote | null> {
  const account = useAccount();
  const savedNote = useLocalQuery(({saves}) => saves.getSave(noteId)?.note);

  /** Both fetching and sync update a saved copy, so it determines whether the note is available. */
  function applySavedAvailability(cachedNote: PublicNote | null): PublicNote | null {
    if (savedNote === undefined) {
      return cachedNote;
    }
    return savedNote === null ? null : (cachedNote ?? savedNote);
  }

  return useQuery({...buildQueryOptions(account, noteId), select: applySavedAvailability});
}

/** Observes the cache entry of a note that came in a list, without a request of its own. */
export function useListedNote(listedNote: PublicNote): PublicNote | null {
  const account = useAccount();
  return useQuery({
    ...buildQueryOptions(account, listedNote.id),
    initialData: listedNote,
    initialDataUpdatedAt: 0,
    enabled: false,
  }).data;
}

function buildQueryOptions(
  account: Account,
  noteId: string,
): {queryKey: string[]; queryFn: QueryFunction<PublicNote | null>; gcTime: number} {
  return {
    queryKey: getPublicNoteKey(noteId),
    queryFn: ({client, signal}) => fetchPublicNote(client, account, noteId, signal),
    // Without its entry, a card that scrolls back into view would revert to the older copy in its list.
    gcTime: Infinity,
  };
}

async function fetchPublicNote(
  queryClient: QueryClient,
  account: Account,
  noteId: string,
  signal: AbortSignal,
): Promise<PublicNote | null> {
  try {
    const note = await account.api.fetchNote(noteId, signal);
    if ('privateDetails' in note) {
      // The user's own note from another device: once synced, the screens read it from SQLite.
      await account.sync.syncNow();
      return null;
    }
    account.saves.refreshSavedNote(noteId, note);
    return note;
  } catch (error) {
    if (!isNotFoundError(error)) {
      throw error;
    }
    evictNote(queryClient, account, noteId);
    return null;
  }
}
