import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import {toNoteFormValues} from '@viewing-notes/domain/notes/note-form';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import isEqual from 'lodash/isEqual.js';
import {createId} from '../create-id.ts';
import type {Database} from '../database/database.ts';
import type {Draft} from '../local-records.ts';
import type {NoteRecord} from '../notes/note-rows.ts';
import {omitUnavailablePhotos} from '../photos/photo-file-rows.ts';
import {readDraft, writeDraft} from './draft-rows.ts';

/** Keeps an edit that could not be merged into `note`. It never replaces the note's existing draft. */
export function saveConflictDraft(database: Database, note: NoteRecord, editedContent: NoteContent): void {
  const values = toNoteFormValues(editedContent);
  if (readDraft(database, note.id)) {
    saveNewNoteDraft(database, values, 'conflict');
    return;
  }
  writeDraft(database, {
    noteId: note.id,
    values: omitUnavailablePhotos(database, values, note.content.photos),
    baseContent: note.content,
    origin: 'conflict',
  });
}

export function saveDeletedNoteDraft(database: Database, editedContent: NoteContent): void {
  saveNewNoteDraft(database, toNoteFormValues(editedContent), 'deleted_elsewhere');
}

/**
 * Call before an editor replaces or deletes a note's draft. If sync wrote a conflict draft after that editor opened,
 * the two have different base contents, and the conflict draft is copied to a new note ID.
 */
export function detachUnseenConflictDraft(
  database: Database,
  noteId: string,
  editorBaseContent: NoteContent | null,
): void {
  const draft = readDraft(database, noteId);
  if (draft?.origin === 'conflict' && !isEqual(draft.baseContent, editorBaseContent)) {
    saveNewNoteDraft(database, draft.values, 'conflict');
  }
}

function saveNewNoteDraft(database: Database, values: NoteFormValues, origin: Draft['origin']): void {
  writeDraft(database, {
    noteId: createId(),
    values: {...omitUnavailablePhotos(database, values, []), visibility: 'private'},
    baseContent: null,
    origin,
  });
}
