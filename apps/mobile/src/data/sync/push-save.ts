import {saveConflictSchema, saveSchema, type Save, type SaveWrite} from '@viewing-notes/domain/api/saves';
import {mergeText} from '@viewing-notes/domain/notes/merge-text';
import type {AccountContext} from '../account-context.ts';
import {ApiError} from '../api/api-errors.ts';
import {createId} from '../create-id.ts';
import type {Database} from '../database/database.ts';
import type {OutboxEntry} from '../outbox/outbox-entry.ts';
import {deleteEntry, getEntry, updateEntry} from '../outbox/outbox-rows.ts';
import {updateOwnSaveCount} from '../saves/own-save-count.ts';
import {deleteSaveRow, readSave, writeSave} from '../saves/save-rows.ts';
import {isMissingRecord, returnRefusal, toRejection} from './rejection.ts';
import {isRestoredFromBackup} from './restored-backup.ts';

type SaveEntry = OutboxEntry<'save'>;

const NEW_SAVE_DATA: SaveEntry['data'] = {baseRevision: 0, baseValue: '', sent: null};

export async function pushSave({database, http, rejections}: AccountContext, entry: SaveEntry): Promise<void> {
  const noteId = entry.recordId;
  const sent = entry.data.sent ?? {mutationId: createId(), value: readSave(database, noteId)?.memo ?? ''};
  database.runTransaction(() => updateEntry(database, {...entry, data: {...entry.data, sent}}));
  const json: SaveWrite = {memo: sent.value, mutationId: sent.mutationId, baseRevision: entry.data.baseRevision};
  const result = await http
    .requestJson({method: 'PUT', path: `/v1/notes/${noteId}/save`, json}, saveSchema)
    .catch(returnRefusal);

  // The user may have edited the memo, or removed the save and added it again, during the request.
  const save = readSave(database, noteId);
  if (!save || !getEntry(database, entry.id)) {
    return;
  }
  if (!(result instanceof ApiError)) {
    database.runTransaction(() => rebaseSave(database, entry, {save, baseMemo: sent.value, serverSave: result}));
  } else if (result.code === 'revision_conflict') {
    const serverSave = saveConflictSchema.parse(result.body).save;
    database.runTransaction(() => rebaseSave(database, entry, {save, baseMemo: entry.data.baseValue, serverSave}));
  } else if (save.memo !== sent.value) {
    database.runTransaction(() => updateEntry(database, {...entry, data: {...entry.data, sent: null}}));
  } else {
    database.runTransaction(() => rejectSave(database, entry, save, result));
    rejections.emit(result.code);
  }
}

/** `serverSave` is null when another device removed the save. An unsent memo then creates it again. */
function rebaseSave(
  database: Database,
  entry: SaveEntry,
  {save, baseMemo, serverSave}: {save: Save; baseMemo: string; serverSave: Save | null},
): void {
  if (!serverSave) {
    keepSaveWithMemo(database, {...entry, data: NEW_SAVE_DATA}, {...save, revision: 0});
    return;
  }
  // A restored backup does not descend from baseMemo. An empty base keeps the lines of both versions.
  const base = isRestoredFromBackup(serverSave, entry.data.baseRevision) ? '' : baseMemo;
  const memo = mergeText({base, local: save.memo, remote: serverSave.memo});
  if (memo === serverSave.memo) {
    deleteEntry(database, entry.id);
  } else {
    const data = {baseRevision: serverSave.revision, baseValue: serverSave.memo, sent: null};
    updateEntry(database, {...entry, data});
  }
  writeSave(database, {...serverSave, memo});
  updateOwnSaveCount(database, save.noteId, (saveCount) => serverSave.note?.saveCount ?? saveCount);
}

function rejectSave(database: Database, entry: SaveEntry, save: Save, error: ApiError): void {
  const rejectedEntry = {...entry, data: {...entry.data, sent: null}, rejection: toRejection(error)};
  if (isMissingRecord(error)) {
    keepSaveWithMemo(database, rejectedEntry, {...save, note: null});
  } else if (save.revision === 0) {
    keepSaveWithMemo(database, rejectedEntry, save);
  } else {
    updateEntry(database, rejectedEntry);
  }
}

/** Rolls back a save that the server does not have, unless its memo would be lost. */
function keepSaveWithMemo(database: Database, entry: SaveEntry, save: Save): void {
  if (save.memo === '') {
    deleteEntry(database, entry.id);
    deleteSaveRow(database, save.noteId);
  } else {
    updateEntry(database, entry);
    writeSave(database, save);
  }
}
