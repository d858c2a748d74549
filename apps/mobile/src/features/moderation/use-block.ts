import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {useAccount} from '../account/account-context.ts';
import {evictNotesOfOwner} from '../community/public-note-cache.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';

/** The mutation's variable is `isBlocked`. A block affects every list, so all queries are refetched. */
export function useBlock(userId: string): UseMutationResult<void, unknown, boolean> {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isBlocked: boolean) => account.api.setBlock(userId, isBlocked),
    onSuccess: (_response, isBlocked) => {
      if (isBlocked) {
        evictNotesOfOwner(queryClient, account, userId);
      }
      void queryClient.invalidateQueries();
    },
    onError: useErrorToast(),
  });
}
