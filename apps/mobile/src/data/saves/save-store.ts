import type {PublicNote} from '@viewing-notes/domain/api/notes';
import {memoSchema, type Save} from '@viewing-notes/domain/api/saves';
import {mergeText} from '@viewing-notes/domain/notes/merge-text';
import isEqual from 'lodash/isEqual.js';
import type {SaveStore} from '../account.ts';
import type {AccountContext} from '../account-context.ts';
import {createId} from '../create-id.ts';
import type {Database} from '../database/database.ts';
import type {LocalSave} from '../local-records.ts';
import {readNote} from '../notes/note-rows.ts';
import {deleteEntries, findEntry, insertEntry, updateEntry} from '../outbox/outbox-rows.ts';
import {countAvailableSaves, deleteSaveRow, listSavedNoteIds, readSave, writeSave} from './save-rows.ts';

export function createSaveStore(context: AccountContext, requestSync: () => void): SaveStore {
  const {database} = context;

  function commitSaveChange(applyChange: () => void): void {
    database.runTransaction(applyChange);
    requestSync();
  }

  return {
    listSavedNoteIds: () => listSavedNoteIds(database),
    countAvailableSaves: () => countAvailableSaves(database),
    getSave: (noteId) => getLocalSave(context, noteId),
    addSave(noteId, note) {
      if (!readSave(database, noteId)) {
        commitSaveChange(() => writeMemo(database, buildNewSave(noteId, note), ''));
      }
    },
    setMemo(noteId, memo, baseMemo) {
      // Sync may have removed the save while its memo sheet was open; the typed text recreates it.
      const save = readSave(database, noteId);
      const local = memoSchema.parse(memo);
      const mergedMemo = save ? mergeText({base: baseMemo ?? save.memo, local, remote: save.memo}) : local;
      commitSaveChange(() => writeMemo(database, save ?? buildNewSave(noteId, null), mergedMemo));
    },
    removeSave: (noteId) => commitSaveChange(() => removeSave(database, noteId)),
    refreshSavedNote(noteId, note) {
      const save = readSave(database, noteId);
      if (!save || isEqual(save.note, note)) {
        return;
      }
      const isAvailableAgain = save.note === null && findEntry(database, noteId, 'save')?.rejection;
      try {
        if (isAvailableAgain) {
          commitSaveChange(() => writeMemo(database, {...save, note}, save.memo));
        } else {
          database.runTransaction(() => writeSave(database, {...save, note}));
        }
      } catch {
        // A full disk must not fail the request that fetched `note`; a later pull stores the same change.
      }
    },
  };
}

function getLocalSave({database, userId}: AccountContext, noteId: string): LocalSave | null {
  const save = readSave(database, noteId);
  if (!save) {
    return null;
  }
  const entry = findEntry(database, noteId, 'save');
  return {
    noteId,
    memo: save.memo,
    createdAt: save.createdAt,
    note: save.note?.ownerId === userId ? null : save.note,
    isOwnNote: readNote(database, noteId) !== null,
    isPending: entry !== null && entry.rejection === null,
    rejection: entry?.rejection ?? null,
  };
}

function buildNewSave(noteId: string, note: PublicNote | null): Save {
  return {noteId, note, memo: '', revision: 0, createdAt: new Date().toISOString()};
}

function writeMemo(database: Database, save: Save, memo: string): void {
  const entry = findEntry(database, save.noteId, 'save');
  if (entry) {
    updateEntry(database, {...entry, rejection: null});
  } else if (save.revision === 0 || memo !== save.memo) {
    insertEntry(database, save.noteId, 'save', {baseRevision: save.revision, baseValue: save.memo, sent: null});
  }
  writeSave(database, {...save, memo});
}

function removeSave(database: Database, noteId: string): void {
  const save = readSave(database, noteId);
  const edit = findEntry(database, noteId, 'save')?.data;
  const unansweredWrite = edit?.sent
    ? {mutationId: edit.sent.mutationId, baseRevision: edit.baseRevision, memo: edit.sent.value}
    : null;
  if (save && (save.revision > 0 || unansweredWrite)) {
    const baseRevision = edit?.baseRevision ?? save.revision;
    insertEntry(database, noteId, 'save_removal', {mutationId: createId(), baseRevision, unansweredWrite});
  }
  deleteEntries(database, noteId, ['save']);
  deleteSaveRow(database, noteId);
}
