import type {PublicNote} from '@viewing-notes/domain/api/notes';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import {useRef, useState, type ComponentRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useIsOnline} from '../../platform/platform-context.ts';
import {IconButton} from '../../ui/icon-button.tsx';
import {OfflineBanner} from '../../ui/offline-banner.tsx';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {useRefreshNote} from '../comments/comment-queries.ts';
import {CommentsCard} from '../comments/comments-card.tsx';
import {AuthorLine} from '../community/author-line.tsx';
import {ReaderEngagementBar} from '../community/engagement-bar.tsx';
import {ReportSheet} from '../moderation/report-sheet.tsx';
import {HeaderActions} from '../navigation/header-actions.tsx';
import {HomeSections} from './home-sections.tsx';
import {NoteHeading} from './note-heading.tsx';
import {PhotoCarousel} from './photo-carousel.tsx';
import {SavedMemo} from './saved-memo.tsx';
import {useShareNote} from './use-share-note.ts';

export function PublicNoteDetail({note}: {note: PublicNote}): ReactElement {
  const {t} = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();
  const shareNote = useShareNote(note);
  const refreshNote = useRefreshNote(note.id);
  const commentInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isReporting, setIsReporting] = useState(false);
  return (
    <ScrollScreen onRefresh={refreshNote}>
      <HeaderActions>
        <IconButton icon={Share} label={t('common:share')} onPress={shareNote} />
        <IconButton icon={Flag} label={t('report.label')} isDisabled={!isOnline} onPress={() => setIsReporting(true)} />
      </HeaderActions>
      <PhotoCarousel noteId={note.id} photos={note.photos} />
      {!isOnline && <OfflineBanner />}
      <NoteHeading home={note} />
      <View style={styles.row}>
        <AuthorLine author={note.owner} postedAt={note.publishedAt ?? note.updatedAt} />
        <ReaderEngagementBar note={note} onComment={() => commentInputRef.current?.focus()} />
      </View>
      <SavedMemo noteId={note.id} />
      <HomeSections noteId={note.id} home={note} isPublic />
      <CommentsCard noteId={note.id} isNoteOwner={false} inputProps={{ref: commentInputRef}} />
      {isReporting && (
        <ReportSheet
          target={{targetType: 'note', targetId: note.id}}
          author={note.owner}
          onClose={() => setIsReporting(false)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
