import {isSafeToPublish, mergeNoteContent} from '@viewing-notes/domain/notes/merge-note-content';
import {noteContentSchema, type NoteContent} from '@viewing-notes/domain/notes/note-content';
import type {DecisionStatus, Visibility} from '@viewing-notes/domain/notes/note-enums';
import isEqual from 'lodash/isEqual.js';
import type {NoteSave} from '../account.ts';
import {createId} from '../create-id.ts';
import type {Database} from '../database/database.ts';
import {deleteDraft} from '../drafts/draft-rows.ts';
import {detachUnseenConflictDraft, saveConflictDraft} from '../drafts/recovery-drafts.ts';
import {findEntry, insertEntry, updateEntry} from '../outbox/outbox-rows.ts';
import {omitUnavailablePhotos} from '../photos/photo-file-rows.ts';
import {enqueueVisibility, rejectPendingPublish} from './enqueue-visibility.ts';
import {INITIAL_SERVER_STATE, readNote, writeNote, type NoteRecord} from './note-rows.ts';

/** Implements `NoteStore.saveNote` inside the caller's transaction. */
export function saveNote(database: Database, save: NoteSave): string {
  const {noteId, baseContent, visibility} = save;
  const content = noteContentSchema.parse(save.content);
  detachUnseenConflictDraft(database, noteId, baseContent);
  deleteDraft(database, noteId);

  const note = readNote(database, noteId);
  if (note) {
    updateNote(database, note, {...save, content});
    return noteId;
  }
  // The server keeps a tombstone for a deleted note, so its ID cannot be used again.
  const newNoteId = baseContent === null ? noteId : createId();
  createNote(database, newNoteId, omitUnavailablePhotos(database, content, []), visibility);
  return newNoteId;
}

export function setDecisionStatus(database: Database, note: NoteRecord, decisionStatus: DecisionStatus | null): void {
  const content = {...note.content, privateDetails: {...note.content.privateDetails, decisionStatus}};
  enqueueContent(database, note, content);
  writeNote(database, {...note, content});
}

function createNote(database: Database, noteId: string, content: NoteContent, visibility: Visibility | null): void {
  const note = {id: noteId, createdAt: new Date().toISOString(), content, serverState: INITIAL_SERVER_STATE};
  insertEntry(database, noteId, 'content', {baseRevision: 0, baseValue: content, sent: null});
  enqueueVisibility(database, note, visibility ?? 'private');
  writeNote(database, note);
}

function updateNote(database: Database, note: NoteRecord, {content, baseContent, visibility}: NoteSave): void {
  const versions = {base: baseContent ?? note.content, local: content, remote: note.content};
  const mergedContent = mergeNoteContent(versions);
  if (!mergedContent) {
    saveConflictDraft(database, note, content);
  }
  const savedContent = omitUnavailablePhotos(database, mergedContent ?? note.content, note.content.photos);
  enqueueContent(database, note, savedContent);
  if (visibility) {
    enqueueVisibility(database, note, visibility);
  }
  if (!isSafeToPublish(versions, mergedContent)) {
    rejectPendingPublish(database, note.id);
  }
  writeNote(database, {...note, content: savedContent});
}

function enqueueContent(database: Database, note: NoteRecord, newContent: NoteContent): void {
  const entry = findEntry(database, note.id, 'content');
  if (entry) {
    updateEntry(database, {...entry, rejection: null});
  } else if (!isEqual(newContent, note.content)) {
    const baseRevision = note.serverState.revision;
    insertEntry(database, note.id, 'content', {baseRevision, baseValue: note.content, sent: null});
  }
}
