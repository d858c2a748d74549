import {useRef, useState, type ComponentRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {LocalNote} from '../../data/local-records.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import type {CommentInputProps} from '../comments/comment-composer.tsx';

interface OwnerComments {
  showsComments: boolean;
  commentInputProps: CommentInputProps;
  /** Shows the comments section and focuses its input. */
  startComment(): void;
}

/** A private note without comments shows the section only on request. Once shown, it stays, to keep typed text. */
export function useOwnerComments(note: LocalNote): OwnerComments {
  const {t} = useTranslation('community');
  const {toasts} = usePlatform();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [showsComments, setShowsComments] = useState(false);
  const [isRequested, setIsRequested] = useState(false);
  if (!showsComments && note.isOnServer && (isRequested || note.visibility === 'public' || note.commentCount > 0)) {
    setShowsComments(true);
  }

  function startComment(): void {
    if (note.isOnServer) {
      setIsRequested(true);
      inputRef.current?.focus();
    } else {
      toasts.showToast(t('comments.unsyncedNote'), 'info');
    }
  }

  return {showsComments, commentInputProps: {ref: inputRef, autoFocus: isRequested}, startComment};
}
