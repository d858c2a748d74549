import {noteConflictSchema, ownNoteSchema, type OwnNote, type VisibilityWrite} from '@viewing-notes/domain/api/notes';
import type {AccountContext} from '../account-context.ts';
import {ApiError} from '../api/api-errors.ts';
import type {HttpClient} from '../api/http-client.ts';
import type {Database} from '../database/database.ts';
import {readNote, writeNote} from '../notes/note-rows.ts';
import {SWITCH_KINDS, type OutboxEntry} from '../outbox/outbox-entry.ts';
import {deleteEntry, listEntries, updateEntry} from '../outbox/outbox-rows.ts';
import {ignoreMissingRecord, returnRefusal, toRejection} from './rejection.ts';

type SwitchEntry = OutboxEntry<'publish' | 'unpublish'>;

/** A switch to private is never rejected: it is retried until the server confirms it or lacks the note. */
export async function pushUnpublish({database, http}: AccountContext, entry: OutboxEntry<'unpublish'>): Promise<void> {
  const {baseVisibilityRevision, mutationId} = entry.data;
  const write: VisibilityWrite = {visibility: 'private', baseVisibilityRevision, mutationId};
  const serverNote = await putVisibility(http, entry.recordId, write).catch(ignoreMissingRecord);
  database.runTransaction(() => acknowledgeSwitch(database, entry, serverNote));
}

export async function pushPublish({database, http}: AccountContext, entry: OutboxEntry<'publish'>): Promise<void> {
  const noteId = entry.recordId;
  const {baseVisibilityRevision} = entry.data;
  database.runTransaction(() => updateEntry(database, {...entry, data: {baseVisibilityRevision, isSent: true}}));
  const result = await putVisibility(http, noteId, {visibility: 'public', baseVisibilityRevision}).catch(returnRefusal);

  database.runTransaction(() => {
    if (!(result instanceof ApiError)) {
      acknowledgeSwitch(database, entry, result);
      return;
    }
    const serverNote = result.code === 'revision_conflict' ? noteConflictSchema.parse(result.body).note : null;
    if (serverNote?.visibility === 'public') {
      deleteEntry(database, entry.id);
    } else {
      updateEntry(database, {...entry, rejection: toRejection(result)});
    }
    storeVisibility(database, noteId, serverNote);
  });
}

function putVisibility(http: HttpClient, noteId: string, json: VisibilityWrite): Promise<OwnNote> {
  return http.requestJson({method: 'PUT', path: `/v1/notes/${noteId}/visibility`, json}, ownNoteSchema);
}

function acknowledgeSwitch(database: Database, entry: SwitchEntry, serverNote: OwnNote | null): void {
  deleteEntry(database, entry.id);
  // This device's own switch must not make its next one stale. A larger step includes another device's switch.
  if (serverNote?.visibilityRevision === entry.data.baseVisibilityRevision + 1) {
    for (const nextSwitch of listEntries(database, entry.recordId, SWITCH_KINDS)) {
      nextSwitch.data.baseVisibilityRevision = serverNote.visibilityRevision;
      updateEntry(database, nextSwitch);
    }
  }
  storeVisibility(database, entry.recordId, serverNote);
}

/** Ignores the response's content, which may be older than what a concurrent pull has stored. */
function storeVisibility(database: Database, noteId: string, serverNote: OwnNote | null): void {
  const note = readNote(database, noteId);
  if (!note) {
    return;
  }
  const {visibility, visibilityRevision} =
    serverNote && serverNote.visibilityRevision > note.serverState.visibilityRevision ? serverNote : note.serverState;
  const serverState = {...note.serverState, visibility, visibilityRevision, isVisibilityFromSwitch: true};
  writeNote(database, {...note, serverState});
}
