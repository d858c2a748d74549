import {useMutation} from '@tanstack/react-query';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/button.tsx';
import {Card} from '../../ui/card.tsx';
import {LoadingState} from '../../ui/loading-state.tsx';
import {Text} from '../../ui/text.tsx';
import {useAccount, useLocalQuery} from '../account/account-context.ts';
import {LoadMoreButton} from '../community/load-more-button.tsx';
import {CommentComposer, type CommentInputProps} from './comment-composer.tsx';
import {useComments} from './comment-queries.ts';
import {CommentRow} from './comment-row.tsx';

interface CommentsCardProps {
  noteId: string;
  isNoteOwner: boolean;
  inputProps: CommentInputProps;
}

export function CommentsCard({noteId, isNoteOwner, inputProps}: CommentsCardProps): ReactElement {
  const {t} = useTranslation('community');
  const query = useComments(noteId);
  const comments = query.data?.pages.flatMap((page) => page.items);
  useUnreadComments(noteId, comments?.[0]?.id, query.refetch);
  return (
    <Card title={t('comments.title')}>
      <CommentComposer noteId={noteId} inputProps={inputProps} />
      {comments?.map((comment) => (
        <CommentRow key={comment.id} comment={comment} isNoteOwner={isNoteOwner} />
      ))}
      {comments?.length === 0 && !query.hasNextPage && <Text color="textSecondary">{t('comments.empty')}</Text>}
      {query.isLoading && <LoadingState />}
      {query.isLoadingError && <Button variant="text" label={t('comments.retry')} onPress={query.refetch} />}
      <LoadMoreButton query={query} />
    </Card>
  );
}

/**
 * Loads the comments that sync reports as unread, and marks the loaded ones as read. A failure leaves the note marked
 * as unread, so the next visit tries again.
 */
function useUnreadComments(noteId: string, newestCommentId: string | undefined, refetchComments: () => unknown): void {
  const {api} = useAccount();
  const hasUnreadComments = useLocalQuery(({notes}) => (notes.getNote(noteId)?.unreadCommentCount ?? 0) > 0);
  const {mutate: markRead} = useMutation({
    mutationFn: (commentId: string) => api.markCommentsRead(noteId, commentId),
  });
  useEffect(() => {
    if (hasUnreadComments) {
      refetchComments();
    }
  }, [hasUnreadComments, refetchComments]);
  useEffect(() => {
    if (hasUnreadComments && newestCommentId !== undefined) {
      markRead(newestCommentId);
    }
  }, [hasUnreadComments, markRead, newestCommentId]);
}
