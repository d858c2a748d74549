import {useMutation, useMutationState, useQueryClient} from '@tanstack/react-query';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import {usePlatform} from '../../platform/platform-context.ts';
import {useAccount} from '../account/account-context.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';
import {getPublicNoteKey} from './public-note-cache.ts';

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
  const {api} = useAccount();
  const {haptics} = usePlatform();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const mutationKey = ['like', note.id];
  const {mutate: setLike} = useMutation({
    mutationKey,
    scope: {id: mutationKey.join(':')},
    mutationFn: (isLiked: boolean) => api.setLike(note.id, isLiked),
    onSuccess: async (likeState) => {
      const queryKey = getPublicNoteKey(note.id);
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData<PublicNote | null>(queryKey, (cachedNote) => ({...(cachedNote ?? note), ...likeState}));
    },
    onError: showError,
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
