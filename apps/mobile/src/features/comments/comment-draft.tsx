import {usePreventRemove} from '@react-navigation/native';
import {commentWriteSchema} from '@viewing-notes/domain/api/comments';
import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../ui/card.tsx';
import {Text} from '../../ui/text.tsx';
import {useDiscardConfirmation} from '../dialogs/use-discard-confirmation.ts';
import {useValidatedText} from '../errors/use-validated-text.ts';
import {useRootNavigation} from '../navigation/routes.ts';

type CommentDraft = ReturnType<typeof useValidatedText>;

const CommentDraftContext = createContext<CommentDraft | null>(null);

/** Holds the typed comment for a whole screen, because the composer unmounts when its note becomes unavailable. */
export function CommentDraftProvider({children}: {children: ReactNode}): ReactElement {
  const navigation = useRootNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const draft = useValidatedText(commentWriteSchema.shape.text, '');
  usePreventRemove(draft.isChanged, ({data}) => confirmDiscard(true, () => navigation.dispatch(data.action)));
  return <CommentDraftContext value={draft}>{children}</CommentDraftContext>;
}

export function useCommentDraft(): CommentDraft {
  const draft = useContext(CommentDraftContext);
  if (draft === null) {
    throw new Error('useCommentDraft requires a CommentDraftProvider');
  }
  return draft;
}

/** Lets the user copy a comment that can no longer be sent. */
export function UnsentComment(): ReactElement | null {
  const {t} = useTranslation('community');
  const {isChanged, fieldProps} = useCommentDraft();
  if (!isChanged) {
    return null;
  }
  return (
    <Card title={t('comments.unsent')}>
      <Text selectable>{fieldProps.value}</Text>
    </Card>
  );
}
