import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalNote} from '../../data/local-records.ts';
import {Button} from '../../ui/button.tsx';
import {IconButton} from '../../ui/icon-button.tsx';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {spacing} from '../../ui/tokens.ts';
import {useSyncOnFocus} from '../account/use-sync-on-focus.ts';
import {useRefreshNote} from '../comments/comment-queries.ts';
import {CommentsCard} from '../comments/comments-card.tsx';
import {OwnerEngagementBar} from '../community/engagement-bar.tsx';
import {useDeleteConfirmation} from '../dialogs/use-delete-confirmation.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';
import {HeaderActions} from '../navigation/header-actions.tsx';
import {useRootNavigation} from '../navigation/routes.ts';
import {RedFlagBadges} from '../note-display/red-flag-badges.tsx';
import {SyncBadges} from '../note-display/sync-badges.tsx';
import {ChecklistCard} from './checklist-card.tsx';
import {HomeSections} from './home-sections.tsx';
import {NoteHeading} from './note-heading.tsx';
import {NoteProblems} from './note-problems.tsx';
import {StatusSelector, VisibilityToggle} from './owner-controls.tsx';
import {PhotoCarousel} from './photo-carousel.tsx';
import {PrivateDetailsCard} from './private-details-card.tsx';
import {SavedMemo} from './saved-memo.tsx';
import {useOwnerComments} from './use-owner-comments.ts';
import {useShareNote} from './use-share-note.ts';

export function OwnNoteDetail({note}: {note: LocalNote}): ReactElement {
  const {id: noteId, content} = note;
  const {t} = useTranslation(['noteDetail', 'common']);
  const navigation = useRootNavigation();
  const runLocalWrite = useLocalWrite();
  const confirmDeletion = useDeleteConfirmation();
  const shareNote = useShareNote(content);
  const refreshNote = useRefreshNote(noteId);
  const {showsComments, commentInputProps, startComment} = useOwnerComments(note);
  useSyncOnFocus();

  async function deleteNote(): Promise<void> {
    if (
      (await confirmDeletion(t('deletion.title'), t('deletion.message'))) &&
      runLocalWrite(({notes}) => notes.deleteNote(noteId))
    ) {
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen onRefresh={refreshNote}>
      <HeaderActions>
        <IconButton icon={Share} label={t('common:share')} onPress={shareNote} />
        <IconButton
          icon={Pencil}
          label={t('common:edit')}
          onPress={() => navigation.navigate('NoteEditor', {noteId})}
        />
      </HeaderActions>
      <PhotoCarousel noteId={noteId} photos={note.photos} />
      <NoteProblems note={note} />
      <View style={styles.heading}>
        <NoteHeading home={content} accessory={<VisibilityToggle note={note} />} />
        <View style={styles.row}>
          <RedFlagBadges content={content} />
          <SyncBadges note={note} />
        </View>
        <View style={styles.row}>
          <StatusSelector note={note} />
          <OwnerEngagementBar note={note} onComment={startComment} />
        </View>
      </View>
      <SavedMemo noteId={noteId} />
      <HomeSections noteId={noteId} home={content} isPublic={note.visibility === 'public'} />
      <ChecklistCard content={content} />
      <PrivateDetailsCard content={content} />
      {showsComments && <CommentsCard noteId={noteId} isNoteOwner inputProps={commentInputProps} />}
      <Button variant="danger" icon={Trash} label={t('common:delete')} onPress={deleteNote} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
