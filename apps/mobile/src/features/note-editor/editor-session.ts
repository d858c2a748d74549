import {getTaiwanDate} from '@viewing-notes/domain/format/format-date';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import {createEmptyNoteFormValues, toNoteFormValues} from '@viewing-notes/domain/notes/note-form';
import {refreshDefaultViewingDate} from '@viewing-notes/domain/notes/note-form-changes';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {Account} from '../../data/account.ts';
import type {Draft, Rejection} from '../../data/local-records.ts';

/** The stored state when the editor opened. Sync does not change it while the user types. */
export interface EditorSession {
  noteId: string;
  /** Null for a new note. */
  baseContent: NoteContent | null;
  /** The values without any edit, which need no draft. */
  pristineValues: NoteFormValues;
  initialValues: NoteFormValues;
  /** Null unless `initialValues` come from a draft. */
  draftOrigin: Draft['origin'] | null;
  rejection: Rejection | null;
}

export function loadEditorSession(account: Account, noteId: string): EditorSession {
  const draft = account.drafts.getDraft(noteId);
  const note = account.notes.getNote(noteId);
  const baseContent = draft === null ? (note?.content ?? null) : draft.baseContent;
  const pristineValues = baseContent === null ? createNewNoteValues(account) : toNoteFormValues(baseContent);
  return {
    noteId,
    baseContent,
    pristineValues,
    initialValues: draft === null ? pristineValues : refreshDefaultViewingDate(draft.values, getTaiwanDate()),
    draftOrigin: draft?.origin ?? null,
    rejection: note?.rejection ?? null,
  };
}

export function createNewNoteValues({settings}: Account): NoteFormValues {
  return createEmptyNoteFormValues({
    dealType: settings.getPreferences().lastDealType,
    viewedOn: getTaiwanDate(),
    visibility: settings.getProfile().defaultVisibility,
  });
}
