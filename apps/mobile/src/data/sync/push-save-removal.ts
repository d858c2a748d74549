import {saveConflictSchema, saveSchema} from '@viewing-notes/domain/api/saves';
import type {AccountContext} from '../account-context.ts';
import {ApiError} from '../api/api-errors.ts';
import type {OutboxEntry} from '../outbox/outbox-entry.ts';
import {deleteEntry} from '../outbox/outbox-rows.ts';
import {getPendingSaveCountChange, updateOwnSaveCount} from '../saves/own-save-count.ts';
import {applySave} from './pull-changes.ts';
import {returnRefusal} from './rejection.ts';

/** Restores the save instead when another device has changed it, since the user has not seen that memo. */
export async function pushSaveRemoval(
  {database, http}: AccountContext,
  entry: OutboxEntry<'save_removal'>,
): Promise<void> {
  const path = `/v1/notes/${entry.recordId}/save`;
  const {mutationId, unansweredWrite} = entry.data;
  let {baseRevision} = entry.data;
  if (unansweredWrite) {
    const result = await http
      .requestJson({method: 'PUT', path, json: unansweredWrite}, saveSchema)
      .catch(returnRefusal);
    // A replay returns the current save, which may include a later edit from another device.
    if (!(result instanceof ApiError) && result.memo === unansweredWrite.memo) {
      baseRevision = result.revision;
    }
  }
  const conflict = await http
    .requestNoContent({method: 'DELETE', path, query: {mutationId, baseRevision}})
    .catch(returnConflict);
  database.runTransaction(() => {
    deleteEntry(database, entry.id);
    if (conflict) {
      applySave(database, entry.recordId, saveConflictSchema.parse(conflict.body).save);
    } else {
      updateOwnSaveCount(database, entry.recordId, (saveCount) => saveCount + getPendingSaveCountChange([entry]));
    }
  });
}

/** For `catch`. A removed save has no screen that could show a rejection, so every other failure is retried. */
function returnConflict(error: unknown): ApiError {
  if (error instanceof ApiError && error.code === 'revision_conflict') {
    return error;
  }
  throw error;
}
