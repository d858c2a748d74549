import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalNote} from '../../data/local-records.ts';
import {Badge} from '../../ui/badge.tsx';
import {Icon} from '../../ui/icon.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {NoteCard, type SelectableCardProps} from '../note-display/note-card.tsx';
import {RedFlagBadges} from '../note-display/red-flag-badges.tsx';
import {SyncBadges} from '../note-display/sync-badges.tsx';

export const MyNoteCard = memo(function MyNoteCard(
  props: SelectableCardProps & {footer?: ReactElement},
): ReactElement | null {
  const {t} = useTranslation('note');
  const note = useLocalQuery(({notes}) => notes.getNote(props.noteId));
  if (note === null) {
    return null;
  }
  const visibility = note.isStillPublic ? 'public' : note.visibility;
  return (
    <NoteCard
      {...props}
      home={note.content}
      coverPhotoId={note.photos[0]?.id}
      titleAccessory={
        <Icon
          icon={visibility === 'private' ? Lock : Globe}
          size={16}
          color="textSecondary"
          label={t(`visibility.${visibility}`)}
        />
      }
      badges={<NoteBadges note={note} />}
    />
  );
});

function NoteBadges({note}: {note: LocalNote}): ReactElement {
  const {t} = useTranslation('note');
  const {likeCount, commentCount, unreadCommentCount} = note;
  const {decisionStatus} = note.content.privateDetails;
  const isStatusInactive = decisionStatus === 'viewed' || decisionStatus === 'rejected';
  return (
    <>
      {decisionStatus !== null && (
        <Badge tone={isStatusInactive ? 'neutral' : 'primary'} label={t(`decisionStatus.${decisionStatus}`)} />
      )}
      <RedFlagBadges content={note.content} />
      <SyncBadges note={note} />
      {likeCount > 0 && (
        <Badge icon={Heart} label={String(likeCount)} accessibilityLabel={t('likeCount', {likeCount})} />
      )}
      {commentCount > 0 && (
        <Badge
          icon={MessageCircle}
          label={String(commentCount)}
          accessibilityLabel={t('commentCount', {commentCount})}
        />
      )}
      {unreadCommentCount > 0 && (
        <Badge
          tone="primary"
          label={t('unreadCommentCount', {unreadCommentCount})}
          accessibilityLabel={t('unreadCommentCountLabel', {unreadCommentCount})}
        />
      )}
    </>
  );
}
