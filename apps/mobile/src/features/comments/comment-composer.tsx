import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {createId} from '../../data/create-id.ts';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Button} from '../../ui/button.tsx';
import {TextField, type TextFieldProps} from '../../ui/text-field.tsx';
import {useAccount, useLocalQuery} from '../account/account-context.ts';
import {DisplayNameSheet} from '../publishing/display-name-sheet.tsx';
import {useCommentDraft} from './comment-draft.tsx';
import {usePostComment} from './comment-queries.ts';

export function CommentComposer({noteId, inputRef}: {noteId: string; inputRef?: TextFieldProps['ref']}): ReactElement {
  const {t} = useTranslation(['community', 'common']);
  const {settings} = useAccount();
  const isOnline = useIsOnline();
  const isPrivateNote = useLocalQuery(({notes}) => notes.getNote(noteId)?.visibility === 'private');
  const post = usePostComment(noteId);
  const {fieldProps, validateText} = useCommentDraft();
  const [isConfirmingName, setIsConfirmingName] = useState(false);
  const visibilityHint = isPrivateNote ? t('comments.privateNoteHint') : undefined;

  function sendComment(): void {
    const text = validateText();
    if (text === null) {
      return;
    }
    const {isDisplayNameConfirmed} = settings.getProfile();
    setIsConfirmingName(!isDisplayNameConfirmed);
    if (isDisplayNameConfirmed) {
      // Resending the same text reuses its ID, because the failed request may have been applied.
      const commentId = post.isError && post.variables.text === text ? post.variables.commentId : createId();
      post.mutate({commentId, text}, {onSuccess: () => fieldProps.onChangeText('')});
    }
  }

  return (
    <>
      <TextField
        {...fieldProps}
        ref={inputRef}
        label={t('comments.write')}
        hint={isOnline ? visibilityHint : t('common:offline')}
        readOnly={post.isPending}
        multiline
      />
      <Button
        variant="secondary"
        label={t('comments.send')}
        isDisabled={!isOnline}
        isBusy={post.isPending}
        onPress={sendComment}
        style={styles.sendButton}
      />
      {isConfirmingName && (
        <DisplayNameSheet
          title={t('comments.confirmName')}
          onConfirm={sendComment}
          onClose={() => setIsConfirmingName(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sendButton: {alignSelf: 'flex-end'},
});
