import {useState, type ReactElement} from 'react';
import type {LocalSave} from '../../data/local-records.ts';
import {useLocalQuery} from '../account/account-context.ts';
import {MemoPreview} from '../saved/memo-preview.tsx';
import {MemoSheet} from '../saved/memo-sheet.tsx';

/** The user's memo on a note that they have saved. */
export function SavedMemo({noteId}: {noteId: string}): ReactElement {
  const save = useLocalQuery(({saves}) => saves.getSave(noteId));
  const [editedSave, setEditedSave] = useState<LocalSave | null>(null);
  return (
    <>
      {save !== null && <MemoPreview memo={save.memo} onPress={() => setEditedSave(save)} />}
      {editedSave !== null && <MemoSheet save={editedSave} onClose={() => setEditedSave(null)} />}
    </>
  );
}
