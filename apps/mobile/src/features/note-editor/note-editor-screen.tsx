import {useState, type ReactElement} from 'react';
import type {ScreenProps} from '../navigation/routes.ts';
import {NoteEditor} from './note-editor.tsx';

export function NoteEditorScreen({route}: ScreenProps<'NoteEditor'>): ReactElement {
  const [discardCount, setDiscardCount] = useState(0);
  // A new key remounts the editor, which then loads the stored note instead of the discarded draft.
  return (
    <NoteEditor
      key={`${route.params.noteId}/${discardCount}`}
      {...route.params}
      onDraftDiscarded={() => setDiscardCount(discardCount + 1)}
    />
  );
}
