import type {Save, SaveRemoval, SaveWrite} from '@viewing-notes/domain/api/saves';
import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import {HttpError} from '../../http/http-error.ts';
import {type NoteRequest, requireReadAccess} from '../notes/note-access.ts';
import {requireActiveCaller, runUserTransaction} from '../users/user-transaction.ts';
import {listSavesByNoteId} from './save-queries.ts';

/** Saves a readable note, or edits the memo of an existing save whether or not its note is still readable. */
export function writeSave(
  database: Database,
  request: NoteRequest,
  {mutationId, baseRevision, memo}: SaveWrite,
): Promise<Save> {
  return runUserTransaction(database, request.userId, async (transaction, caller) => {
    await lockNote(transaction, request.noteId);
    let save = await findSave(transaction, request);
    if (!save) {
      const {ownerId} = await requireReadAccess(transaction, request);
      if (ownerId !== caller.id) {
        requireActiveCaller(caller);
      }
    }

    if (await recordMutation(transaction, request, mutationId)) {
      requireRevision(save, baseRevision);
      await upsertSave(transaction, request, memo);
      save = await findSave(transaction, request);
    }
    if (!save) {
      throw createConflictError(null, `The save was removed after mutationId ${mutationId} was applied`);
    }
    return save;
  });
}

export function removeSave(
  database: Database,
  request: NoteRequest,
  {mutationId, baseRevision}: SaveRemoval,
): Promise<void> {
  const {userId, noteId} = request;
  return runUserTransaction(database, userId, async (transaction) => {
    if (!(await lockNote(transaction, noteId))) {
      return;
    }
    // This applies to a replay too: the conflict is how the client learns of a later save.
    const save = await findSave(transaction, request);
    if (save && baseRevision !== undefined) {
      requireRevision(save, baseRevision);
    }
    if (mutationId !== undefined && !(await recordMutation(transaction, request, mutationId))) {
      return;
    }
    await transaction.deleteFrom('saves').where('userId', '=', userId).where('noteId', '=', noteId).execute();
  });
}

function requireRevision(save: Save | null, baseRevision: number): void {
  const revision = save?.revision ?? 0;
  if (baseRevision !== revision) {
    throw createConflictError(save, `baseRevision ${baseRevision} differs from revision ${revision}`);
  }
}

async function upsertSave(
  transaction: DatabaseTransaction,
  {userId, noteId}: NoteRequest,
  memo: string,
): Promise<void> {
  // A new save starts above every revision of a removed one, so that a device that missed the removal gets a conflict.
  const mutationCount = transaction
    .selectFrom('saveMutations')
    .select(({fn}) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('noteId', '=', noteId);
  await transaction
    .insertInto('saves')
    .values({userId, noteId, memo, revision: mutationCount})
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'noteId'])
        .doUpdateSet((builder) => ({memo, revision: builder('saves.revision', '+', 1)})),
    )
    .execute();
}

async function findSave(transaction: DatabaseTransaction, {userId, noteId}: NoteRequest): Promise<Save | null> {
  const [save] = await listSavesByNoteId(transaction, userId, [noteId]);
  return save ?? null;
}

/** Locks the note even when the caller may no longer read it. Resolves with whether it exists. */
async function lockNote(transaction: DatabaseTransaction, noteId: string): Promise<boolean> {
  const rows = await transaction.selectFrom('notes').select('id').where('id', '=', noteId).forNoKeyUpdate().execute();
  return rows.length > 0;
}

/** Resolves with false when the mutation was applied before. */
async function recordMutation(
  transaction: DatabaseTransaction,
  {userId, noteId}: NoteRequest,
  mutationId: string,
): Promise<boolean> {
  const result = await transaction
    .insertInto('saveMutations')
    .values({userId, noteId, mutationId})
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

function createConflictError(save: Save | null, message: string): HttpError {
  return new HttpError('revision_conflict', message, {currentRecord: {save}});
}
