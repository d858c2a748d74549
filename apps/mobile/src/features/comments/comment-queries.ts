import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {Comment} from '@viewing-notes/domain/api/comments';
import type {Page} from '@viewing-notes/domain/api/pagination';
import {useEffect} from 'react';
import {useAccount} from '../account/account-context.ts';
import {CURSOR_PAGINATION, discardLaterPages, reloadFirstPage} from '../community/cursor-pagination.ts';
import {getPublicNoteKey, isNotFoundError} from '../community/public-note-cache.ts';
import {useErrorToast} from '../errors/use-error-toast.ts';

type CommentPages = InfiniteData<Page<Comment>>;

function getCommentsKey(noteId: string): string[] {
  return ['comments', noteId];
}

export function useComments(noteId: string): UseInfiniteQueryResult<CommentPages> {
  const {api} = useAccount();
  const queryClient = useQueryClient();
  // The next visit would otherwise mount every cached page at once, and request each of them again.
  useEffect(() => () => discardLaterPages(queryClient, getCommentsKey(noteId)), [noteId, queryClient]);
  return useInfiniteQuery({
    queryKey: getCommentsKey(noteId),
    queryFn: ({pageParam}) => api.fetchComments(noteId, pageParam),
    ...CURSOR_PAGINATION,
  });
}

/** Returns a function that reloads a note's comments and its counts, whoever owns it. */
export function useRefreshNote(noteId: string): () => Promise<unknown> {
  const {sync} = useAccount();
  const queryClient = useQueryClient();
  return () => {
    void sync.syncNow();
    return Promise.all([
      reloadFirstPage(queryClient, getCommentsKey(noteId)),
      queryClient.invalidateQueries({queryKey: getPublicNoteKey(noteId)}),
    ]);
  };
}

export function usePostComment(noteId: string): UseMutationResult<Comment, unknown, {commentId: string; text: string}> {
  const {api} = useAccount();
  const refreshNote = useRefreshNote(noteId);
  const showError = useErrorToast();
  return useMutation({
    mutationFn: ({commentId, text}) => api.putComment(noteId, commentId, text),
    onSuccess: refreshNote,
    onError: (error) => {
      showError(error);
      if (isNotFoundError(error)) {
        void refreshNote();
      }
    },
  });
}

export function useDeleteComment(noteId: string): UseMutationResult<void, unknown, string> {
  const {api} = useAccount();
  const queryClient = useQueryClient();
  const queryKey = getCommentsKey(noteId);
  return useMutation({
    mutationFn: (commentId) => api.deleteComment(noteId, commentId),
    onSuccess: async (_response, commentId) => {
      queryClient.setQueryData<CommentPages>(queryKey, (data) => data && omitComment(data, commentId));
      // A running fetch may have read the comment before its deletion, so it restarts.
      void queryClient.refetchQueries({queryKey, fetchStatus: 'fetching'});
      await queryClient.invalidateQueries({queryKey: getPublicNoteKey(noteId)});
    },
    onError: useErrorToast(),
  });
}

function omitComment(data: CommentPages, commentId: string): CommentPages {
  const pages = data.pages.map((page) => ({...page, items: page.items.filter(({id}) => id !== commentId)}));
  return {...data, pages};
}
