import type {Visibility} from '@viewing-notes/domain/notes/note-enums';
import {createId} from '../create-id.ts';
import type {Database} from '../database/database.ts';
import {SWITCH_KINDS} from '../outbox/outbox-entry.ts';
import {
  clearRejection,
  deleteEntries,
  findEntry,
  insertEntry,
  listEntries,
  updateEntry,
} from '../outbox/outbox-rows.ts';
import {getChosenVisibility, mayExistOnServer, type NoteRecord} from './note-rows.ts';

export function enqueueVisibility(database: Database, note: NoteRecord, visibility: Visibility): void {
  if (visibility === 'private') {
    enqueueUnpublish(database, note);
  } else if (getChosenVisibility(note, listEntries(database, note.id, SWITCH_KINDS)) === 'private') {
    const baseVisibilityRevision = note.serverState.visibilityRevision;
    deleteEntries(database, note.id, ['publish']);
    insertEntry(database, note.id, 'publish', {baseVisibilityRevision, isSent: false});
  }
}

/** Also applies to a note that is private here, because another device may have published it. */
function enqueueUnpublish(database: Database, note: NoteRecord): void {
  const mayBePublic =
    note.serverState.visibility === 'public' ||
    findEntry(database, note.id, 'publish')?.data.isSent === true ||
    findEntry(database, note.id, 'unpublish')?.data.mayBePublic === true;
  deleteEntries(database, note.id, SWITCH_KINDS);
  if (mayExistOnServer(database, note)) {
    const baseVisibilityRevision = note.serverState.visibilityRevision;
    insertEntry(database, note.id, 'unpublish', {baseVisibilityRevision, mutationId: createId(), mayBePublic});
    // Content that was refused as public text is acceptable in a private note.
    clearRejection(database, note.id, 'content');
  }
}

export function rejectPendingPublish(database: Database, noteId: string): void {
  const publishEntry = findEntry(database, noteId, 'publish');
  if (publishEntry) {
    updateEntry(database, {...publishEntry, rejection: {code: 'revision_conflict'}});
  }
}
