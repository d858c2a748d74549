import type {ReactElement} from 'react';
import {useLocalQuery} from '../account/account-context.ts';
import {MemoPreview} from '../saved/memo-preview.tsx';

/** The user's memo on a note that they have saved. */
export function SavedMemo({noteId}: {noteId: string}): ReactElement | null {
  const save = useLocalQuery(({saves}) => saves.getSave(noteId));
  return save && <MemoPreview save={save} />;
}
