import {useState, type ReactElement} from 'react';
import type {ScreenProps} from '../navigation/routes.ts';
import {NoteEditor} from './note-editor.tsx';

export function NoteEditorScreen({route}: ScreenProps<'NoteEditor'>): ReactElement {
  const [reloadCount, setReloadCount] = useState(0);
  // A new key remounts the editor, which then loads the stored draft or note again.
  return (
    <NoteEditor
      key={`${route.params.noteId}/${reloadCount}`}
      {...route.params}
      onReload={() => setReloadCount(reloadCount + 1)}
    />
  );
}
