import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';
import {useAccount} from '../account/account-context.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';

/** The mutation's variable is `isBlocked`. A block affects every list, so all queries are refetched. */
export function useBlock(userId: string): UseMutationResult<void, unknown, boolean> {
  const {api} = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isBlocked: boolean) => api.setBlock(userId, isBlocked),
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: useErrorToast(),
  });
}
