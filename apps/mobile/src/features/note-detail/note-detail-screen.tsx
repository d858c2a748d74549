import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../ui/empty-state.tsx';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {CommentDraftProvider, UnsentComment} from '../comments/comment-draft.tsx';
import {usePublicNoteQuery} from '../community/public-note-cache.ts';
import {QueryPlaceholder} from '../community/query-placeholder.tsx';
import type {ScreenProps} from '../navigation/routes.ts';
import {MemoSheetProvider} from '../saved/memo-sheet.tsx';
import {OwnNoteDetail} from './own-note-detail.tsx';
import {PublicNoteDetail} from './public-note-detail.tsx';
import {SavedMemo} from './saved-memo.tsx';

export function NoteDetailScreen({route}: ScreenProps<'NoteDetail'>): ReactElement {
  return (
    <CommentDraftProvider>
      <MemoSheetProvider>
        <NoteDetail noteId={route.params.noteId} />
      </MemoSheetProvider>
    </CommentDraftProvider>
  );
}

function NoteDetail({noteId}: {noteId: string}): ReactElement {
  const ownNote = useLocalQuery(({notes}) => notes.getNote(noteId));
  const [wasOwnNote] = useState(ownNote !== null);
  if (ownNote !== null) {
    return <OwnNoteDetail note={ownNote} />;
  }
  return wasOwnNote ? <UnavailableNote noteId={noteId} /> : <RemoteNote noteId={noteId} />;
}

function RemoteNote({noteId}: {noteId: string}): ReactElement {
  const query = usePublicNoteQuery(noteId);
  const savedNote = useLocalQuery(({saves}) => saves.getSave(noteId)?.note);
  const note = query.data === undefined ? savedNote : query.data;
  if (note === undefined) {
    return <QueryPlaceholder query={query} />;
  }
  return note === null ? <UnavailableNote noteId={noteId} /> : <PublicNoteDetail note={note} />;
}

function UnavailableNote({noteId}: {noteId: string}): ReactElement {
  const {t} = useTranslation('note');
  return (
    <ScrollScreen>
      <EmptyState icon={EyeOff} title={t('unavailable')}>
        <SavedMemo noteId={noteId} />
      </EmptyState>
      <UnsentComment />
    </ScrollScreen>
  );
}
