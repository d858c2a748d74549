import {userSchema} from '@viewing-notes/domain/api/users';
import type {AccountContext} from '../account-context.ts';
import {ApiError} from '../api/api-errors.ts';
import type {Database} from '../database/database.ts';
import {readNote} from '../notes/note-rows.ts';
import type {OutboxEntry, OutboxKind} from '../outbox/outbox-entry.ts';
import {deleteEntry, listEntries} from '../outbox/outbox-rows.ts';
import {writeSetting} from '../settings/setting-rows.ts';
import {pushContent} from './push-content.ts';
import {pushSave} from './push-save.ts';
import {pushSaveRemoval} from './push-save-removal.ts';
import {pushPublish, pushUnpublish} from './push-visibility.ts';
import {ignoreMissingRecord, returnRefusal} from './rejection.ts';
import {uploadPhoto} from './transfer-photos.ts';

/** An entry waits while its record has an entry of one of these kinds, even a rejected one. */
const PREREQUISITE_KINDS: Partial<Record<OutboxKind, OutboxKind[]>> = {
  content: ['unpublish'],
  upload: ['unpublish'],
  publish: ['unpublish', 'content'],
  save: ['save_removal'],
};

export function isReadyToPush(database: Database, entry: OutboxEntry): boolean {
  if (listEntries(database, entry.recordId, PREREQUISITE_KINDS[entry.kind] ?? []).length > 0) {
    return false;
  }
  switch (entry.kind) {
    case 'upload':
      return readNote(database, entry.recordId)?.serverState.photoIds.includes(entry.data.photoId) ?? false;
    case 'save':
      // The save of one's own note waits until the server has that note.
      return readNote(database, entry.recordId)?.serverState.revision !== 0;
    default:
      return true;
  }
}

/** Sends an entry and commits the outcome. Rejects, leaving the entry in the outbox, when a retry is needed. */
export function pushEntry(context: AccountContext, entry: OutboxEntry): Promise<void> {
  switch (entry.kind) {
    case 'content':
      return pushContent(context, entry);
    case 'publish':
      return pushPublish(context, entry);
    case 'unpublish':
      return pushUnpublish(context, entry);
    case 'upload':
      return uploadPhoto(context, entry);
    case 'save':
      return pushSave(context, entry);
    case 'save_removal':
      return pushSaveRemoval(context, entry);
    case 'deletion':
      return pushDeletion(context, entry);
    case 'profile':
      return pushProfile(context, entry);
  }
}

/** A deleted note has no screen that could show a rejection, so every failure is retried. */
async function pushDeletion({database, http}: AccountContext, entry: OutboxEntry<'deletion'>): Promise<void> {
  await http.requestNoContent({method: 'DELETE', path: `/v1/notes/${entry.recordId}`}).catch(ignoreMissingRecord);
  database.runTransaction(() => deleteEntry(database, entry.id));
}

async function pushProfile({database, http, rejections}: AccountContext, entry: OutboxEntry<'profile'>): Promise<void> {
  const result = await http
    .requestJson({method: 'PATCH', path: '/v1/me', json: entry.data}, userSchema)
    .catch(returnRefusal);
  if (result instanceof ApiError) {
    database.runTransaction(() => deleteEntry(database, entry.id));
    rejections.emit(result.code);
    return;
  }
  database.runTransaction(() => {
    writeSetting(database, 'user', result);
    deleteEntry(database, entry.id);
  });
}
