import {changesPageSchema, type Change} from '@viewing-notes/domain/api/changes';
import type {OwnNote} from '@viewing-notes/domain/api/notes';
import type {Save} from '@viewing-notes/domain/api/saves';
import isEqual from 'lodash/isEqual.js';
import type {AccountContext} from '../account-context.ts';
import type {Database} from '../database/database.ts';
import {saveConflictDraft} from '../drafts/recovery-drafts.ts';
import {INITIAL_SERVER_STATE, readNote, writeNote} from '../notes/note-rows.ts';
import {deleteEntry, findEntry, insertEntry} from '../outbox/outbox-rows.ts';
import {deleteSaveRow, readSave, writeSave} from '../saves/save-rows.ts';
import {readSetting, writeSetting} from '../settings/setting-rows.ts';
import {applyNoteTombstone, toNoteContent, toServerState} from './apply-server-note.ts';
import {isRestoredFromBackup} from './restored-backup.ts';

/** A full page can be several hundred kilobytes, which a weak connection cannot deliver within the default timeout. */
const PULL_TIMEOUT_MS = 60_000;

/** Each page is committed together with its cursor, so an interrupted pull resumes without a gap. */
export async function pullChanges({database, http}: AccountContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const cursor = readSetting(database, 'changeCursor');
    const page = await http.requestJson(
      {method: 'GET', path: '/v1/me/changes', query: {cursor}, timeoutMs: PULL_TIMEOUT_MS},
      changesPageSchema,
    );
    if (page.nextCursor !== cursor) {
      database.runTransaction(() => {
        page.items.forEach((change) => applyChange(database, change));
        writeSetting(database, 'changeCursor', page.nextCursor);
      });
    }
    hasMore = page.hasMore;
  }
}

/** A pull never overwrites or merges a pending edit. The response to that edit's push does the merging. */
function applyChange(database: Database, change: Change): void {
  switch (change.type) {
    case 'note':
      return change.note ? applyNote(database, change.note) : applyNoteTombstone(database, change.noteId);
    case 'save':
      return applySave(database, change.noteId, change.save);
    case 'user':
      return writeSetting(database, 'user', change.user);
  }
}

function applyNote(database: Database, serverNote: OwnNote): void {
  if (findEntry(database, serverNote.id, 'deletion')) {
    return;
  }
  const note = readNote(database, serverNote.id);
  const pulledNote = {
    id: serverNote.id,
    // A note recorded offline keeps the time of its recording, so that My Notes does not reorder while it syncs.
    createdAt: note?.createdAt ?? serverNote.createdAt,
    content: note && findEntry(database, note.id, 'content') ? note.content : toNoteContent(serverNote),
    serverState: toServerState(serverNote, note?.serverState ?? INITIAL_SERVER_STATE),
  };
  const isRestored = note && isRestoredFromBackup(serverNote, note.serverState.revision);
  if (isRestored && !isEqual(pulledNote.content, note.content)) {
    saveConflictDraft(database, pulledNote, note.content);
  }
  writeNote(database, pulledNote);
}

export function applySave(database: Database, noteId: string, serverSave: Save | null): void {
  const removal = findEntry(database, noteId, 'save_removal');
  if (removal) {
    // The pulled save count already excludes the save, and a later acknowledgement would subtract it again.
    if (!serverSave && removal.data.baseRevision > 0) {
      deleteEntry(database, removal.id);
    }
    return;
  }
  if (serverSave) {
    enqueueMemoLostInRestore(database, serverSave);
  }
  const editedSave = findEntry(database, noteId, 'save') && readSave(database, noteId);
  if (serverSave) {
    writeSave(database, {...serverSave, memo: (editedSave ?? serverSave).memo});
  } else if (!editedSave) {
    deleteSaveRow(database, noteId);
  }
}

/** Sends the memo again when its revision is ahead of the server's. The resulting conflict merges the two versions. */
function enqueueMemoLostInRestore(database: Database, serverSave: Save): void {
  const {noteId} = serverSave;
  const save = readSave(database, noteId);
  if (save && isRestoredFromBackup(serverSave, save.revision) && !findEntry(database, noteId, 'save')) {
    insertEntry(database, noteId, 'save', {baseRevision: save.revision, baseValue: save.memo, sent: null});
  }
}
