import {useMutation, useMutationState, useQueryClient} from '@tanstack/react-query';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import {usePlatform} from '../../platform/platform-context.ts';
import {useAccount} from '../account/account-context.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';
import {evictNote, getPublicNoteKey, isNotFoundError} from './public-note-cache.ts';

interface Like {
  isLiked: boolean;
  likeCount: number;
  toggleLike(): void;
}

/**
 * The newest unanswered tap overlays the cached note, so a tap shows at once and a refusal rolls back by itself.
 * A note's requests are serialized, so the last tap wins.
 */
export function useLike(note: PublicNote): Like {
  const account = useAccount();
  const {haptics} = usePlatform();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const mutationKey = ['like', note.id];
  const {mutate: setLike} = useMutation({
    mutationKey,
    scope: {id: mutationKey.join(':')},
    mutationFn: (isLiked: boolean) => account.api.setLike(note.id, isLiked),
    // The response's saveCount is ignored: without the matching isSaved, the user's own save would count twice.
    onSuccess: ({isLiked, likeCount}) => {
      const queryKey = getPublicNoteKey(note.id);
      queryClient.setQueryData<PublicNote | null>(
        queryKey,
        (cachedNote = note) => cachedNote && {...cachedNote, isLiked, likeCount},
      );
      // A running fetch may have read the note before the like, so it restarts.
      void queryClient.refetchQueries({queryKey, fetchStatus: 'fetching'});
    },
    onError: (error) => {
      showError(error);
      if (isNotFoundError(error)) {
        evictNote(queryClient, account, note.id);
      }
    },
  });
  const pendingValues = useMutationState({
    filters: {mutationKey, status: 'pending'},
    select: (mutation) => mutation.state.variables === true,
  });
  const isLiked = pendingValues.at(-1) ?? note.isLiked;

  function toggleLike(): void {
    haptics.triggerImpact();
    setLike(!isLiked);
  }

  return {isLiked, likeCount: note.likeCount - Number(note.isLiked) + Number(isLiked), toggleLike};
}
