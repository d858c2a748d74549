import {useQuery, type QueryClient, type UseQueryResult} from '@tanstack/react-query';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {Account} from '../../data/account.ts';
import {ApiError} from '../../data/api/api-errors.ts';
import {useAccount} from '../account/account-context.ts';

/** Each note has one cache entry, which every screen reads, so that its counts agree. Null means unavailable. */
export function getPublicNoteKey(noteId: string): string[] {
  return ['publicNote', noteId];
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

/** Fetches another user's note. */
export function usePublicNoteQuery(noteId: string): UseQueryResult<PublicNote | null> {
  const account = useAccount();
  return useQuery({
    queryKey: getPublicNoteKey(noteId),
    queryFn: ({signal}) => fetchPublicNote(account, noteId, signal),
  });
}

/** Observes the cache entry of a note that came in a list, without a request of its own. */
export function useListedNote(listedNote: PublicNote): PublicNote | null {
  const account = useAccount();
  return useQuery({
    queryKey: getPublicNoteKey(listedNote.id),
    queryFn: ({signal}) => fetchPublicNote(account, listedNote.id, signal),
    initialData: listedNote,
    enabled: false,
  }).data;
}

async function fetchPublicNote(
  {api, saves, sync}: Account,
  noteId: string,
  signal: AbortSignal,
): Promise<PublicNote | null> {
  const response = await api.fetchNote(noteId, signal).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'not_found') {
      return null;
    }
    throw error;
  });
  if (response !== null && 'privateDetails' in response) {
    // The user's own note from another device: once synced, the screens read it from SQLite.
    await sync.syncNow();
    return null;
  }
  saves.refreshSavedNote(noteId, response);
  return response;
}
