import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createId} from '../../data/create-id.ts';
import {useIsOnline} from '../../platform/platform-context.ts';
import {Button} from '../../ui/button.tsx';
import {TextField, type TextFieldProps} from '../../ui/text-field.tsx';
import {useAccount, useLocalQuery} from '../account/account-context.ts';
import {DisplayNameSheet} from '../publishing/display-name-sheet.tsx';
import {useCommentDraft} from './comment-draft.tsx';
import {usePostComment} from './comment-queries.ts';

const INPUT_HEIGHT = 88;

export type CommentInputProps = Pick<TextFieldProps, 'ref' | 'autoFocus'>;

export function CommentComposer({noteId, inputProps}: {noteId: string; inputProps: CommentInputProps}): ReactElement {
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
        {...inputProps}
        label={t('comments.write')}
        hint={isOnline ? visibilityHint : t('common:offline')}
        readOnly={post.isPending}
        multiline
        multilineHeight={INPUT_HEIGHT}
        action={
          <Button
            variant="text"
            label={t('comments.send')}
            isDisabled={!isOnline}
            isBusy={post.isPending}
            onPress={sendComment}
          />
        }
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
