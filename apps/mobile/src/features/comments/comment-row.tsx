import type {Comment} from '@viewing-notes/domain/api/comments';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../platform/platform-context.ts';
import {IconButton} from '../../ui/icon-button.tsx';
import {Text} from '../../ui/text.tsx';
import {createThemedStyles} from '../../ui/theme.ts';
import {spacing} from '../../ui/tokens.ts';
import {useAccount} from '../account/account-context.ts';
import {AuthorLine} from '../community/author-line.tsx';
import {useDeleteConfirmation} from '../dialogs/use-delete-confirmation.ts';
import {ReportSheet} from '../moderation/report-sheet.tsx';
import {useDeleteComment} from './comment-queries.ts';

interface CommentRowProps {
  comment: Comment;
  isNoteOwner: boolean;
}

export const CommentRow = memo(function CommentRow({comment, isNoteOwner}: CommentRowProps): ReactElement {
  const {t} = useTranslation('community');
  const {userId} = useAccount();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const confirmDeletion = useDeleteConfirmation();
  const deletion = useDeleteComment(comment.noteId);
  const [isReporting, setIsReporting] = useState(false);
  const isAuthor = comment.authorId === userId;

  async function deleteComment(): Promise<void> {
    if (await confirmDeletion(t('comments.deleteTitle'))) {
      deletion.mutate(comment.id);
    }
  }

  return (
    <View style={styles.comment}>
      <View style={styles.header}>
        <AuthorLine author={comment.author} postedAt={comment.createdAt} />
        {(isAuthor || isNoteOwner) && (
          <IconButton
            icon={Trash}
            size={18}
            color="textSecondary"
            label={t('comments.delete')}
            isDisabled={!isOnline || deletion.isPending}
            onPress={deleteComment}
          />
        )}
        {!isAuthor && (
          <IconButton
            icon={Flag}
            size={18}
            color="textSecondary"
            label={t('report.title.comment')}
            isDisabled={!isOnline}
            onPress={() => setIsReporting(true)}
          />
        )}
      </View>
      <Text selectable>{comment.text}</Text>
      {isReporting && (
        <ReportSheet
          target={{targetType: 'comment', targetId: comment.id}}
          author={comment.author}
          onClose={() => setIsReporting(false)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  comment: {paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border},
  header: {flexDirection: 'row', alignItems: 'center'},
}));
