import {noteConflictSchema, ownNoteSchema, type NoteWrite, type OwnNote} from '@viewing-notes/domain/api/notes';
import {isSafeToPublish, mergeNoteContent} from '@viewing-notes/domain/notes/merge-note-content';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import isEqual from 'lodash/isEqual.js';
import type {AccountContext} from '../account-context.ts';
import {ApiError} from '../api/api-errors.ts';
import {createId} from '../create-id.ts';
import type {Database} from '../database/database.ts';
import {saveConflictDraft} from '../drafts/recovery-drafts.ts';
import {rejectPendingPublish} from '../notes/enqueue-visibility.ts';
import {readNote, writeNote, type NoteRecord} from '../notes/note-rows.ts';
import type {OutboxEntry} from '../outbox/outbox-entry.ts';
import {deleteEntry, updateEntry} from '../outbox/outbox-rows.ts';
import {applyNoteTombstone, toNoteContent, toServerState} from './apply-server-note.ts';
import {returnRefusal, toRejection} from './rejection.ts';
import {isRestoredFromBackup} from './restored-backup.ts';

export async function pushContent({database, http}: AccountContext, entry: OutboxEntry<'content'>): Promise<void> {
  const noteId = entry.recordId;
  const sent = entry.data.sent ?? recordPayload(database, entry);
  const json: NoteWrite = {...sent.value, mutationId: sent.mutationId, baseRevision: entry.data.baseRevision};
  const result = await http
    .requestJson({method: 'PUT', path: `/v1/notes/${noteId}`, json}, ownNoteSchema)
    .catch(returnRefusal);

  // The user may have edited or deleted the note during the request.
  const note = readNote(database, noteId);
  if (!note) {
    return;
  }
  database.runTransaction(() => {
    if (!(result instanceof ApiError)) {
      rebaseNote(database, entry, {note, baseContent: sent.value, serverNote: result});
    } else if (result.code === 'revision_conflict') {
      const serverNote = noteConflictSchema.parse(result.body).note;
      rebaseNote(database, entry, {note, baseContent: entry.data.baseValue, serverNote});
    } else if (result.code === 'note_deleted') {
      applyNoteTombstone(database, noteId);
    } else if (result.code === 'not_found' && entry.data.baseRevision > 0) {
      // The server has neither the note nor a tombstone, so it was restored from an earlier backup.
      updateEntry(database, {...entry, data: {...entry.data, baseRevision: 0, sent: null}});
    } else {
      const rejection = isEqual(note.content, sent.value) ? toRejection(result) : null;
      updateEntry(database, {...entry, data: {...entry.data, sent: null}, rejection});
    }
  });
}

/** Commits the payload before it is sent, so that a retry or a restart resends exactly the same mutation. */
function recordPayload(database: Database, entry: OutboxEntry<'content'>): {mutationId: string; value: NoteContent} {
  const note = readNote(database, entry.recordId);
  if (!note) {
    throw new Error(`outbox entry ${entry.id} has no note row`);
  }
  const sent = {mutationId: createId(), value: note.content};
  database.runTransaction(() => updateEntry(database, {...entry, data: {...entry.data, sent}}));
  return sent;
}

/** Reapplies the local changes since `baseContent` to `serverNote`. The entry stays only if some are left to send. */
function rebaseNote(
  database: Database,
  entry: OutboxEntry<'content'>,
  {note, baseContent, serverNote}: {note: NoteRecord; baseContent: NoteContent; serverNote: OwnNote},
): void {
  const serverContent = toNoteContent(serverNote);
  const versions = {base: baseContent, local: note.content, remote: serverContent};
  // A restored backup does not descend from baseContent, so a merge would revert every edit since the backup.
  const mergedContent = isRestoredFromBackup(serverNote, entry.data.baseRevision) ? null : mergeNoteContent(versions);
  const content = mergedContent ?? serverContent;
  const rebasedNote = {...note, content, serverState: toServerState(serverNote, note.serverState)};
  if (isEqual(content, serverContent)) {
    deleteEntry(database, entry.id);
  } else {
    updateEntry(database, {...entry, data: {baseRevision: serverNote.revision, baseValue: serverContent, sent: null}});
  }
  if (!mergedContent) {
    saveConflictDraft(database, rebasedNote, note.content);
  }
  if (!isSafeToPublish(versions, mergedContent)) {
    rejectPendingPublish(database, note.id);
  }
  writeNote(database, rebasedNote);
}
