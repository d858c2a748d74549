import type {NoteWrite, OwnNote, VisibilityWrite} from '@viewing-notes/domain/api/notes';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import {sql} from 'kysely';
import differenceBy from 'lodash/differenceBy.js';
import type {DatabaseTransaction} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import {HttpError} from '../../http/http-error.ts';
import {rejectBlockedTerms} from '../moderation/blocked-terms.ts';
import {PRUNE_PHOTO_FILES_JOB} from '../photos/photo-jobs.ts';
import {type Caller, requireActiveCaller, runUserTransaction} from '../users/user-transaction.ts';
import {checkWriteAccess, createNoteNotFoundError, type NoteRequest, requireWriteAccess} from './note-access.ts';
import {getPublicTexts, toContentColumns} from './note-columns.ts';
import {getOwnNote} from './own-notes.ts';

/** Creates or updates a note. A replay of an applied mutation changes nothing and resolves with the current note. */
export function writeNote(services: Services, request: NoteRequest, write: NoteWrite): Promise<OwnNote> {
  const {mutationId, baseRevision, ...content} = write;
  return runUserTransaction(services.database, request.userId, async (transaction, caller) => {
    await lockNoteId(transaction, request.noteId);
    if (await checkWriteAccess(transaction, request)) {
      const note = await getOwnNote(transaction, request);
      if (!(await recordMutation(transaction, note.id, mutationId))) {
        return note;
      }
      if (baseRevision !== note.revision) {
        throw createConflictError(note, `baseRevision ${baseRevision} differs from revision ${note.revision}`);
      }
      await updateContent(services, transaction, note, content);
    } else if (baseRevision === 0) {
      requirePhotoCount(content, services.config.max_photos);
      await insertNote(transaction, caller, request.noteId, content);
      await recordMutation(transaction, request.noteId, mutationId);
    }
    return getOwnNote(transaction, request);
  });
}

/**
 * A switch to private always applies and increments `visibilityRevision`, even on a private note, so that any switch
 * to public that is still in transit becomes stale.
 */
export function setVisibility({database}: Services, request: NoteRequest, write: VisibilityWrite): Promise<OwnNote> {
  const {visibility, baseVisibilityRevision, mutationId} = write;
  return runUserTransaction(database, request.userId, async (transaction, caller) => {
    await requireWriteAccess(transaction, request);
    const note = await getOwnNote(transaction, request);
    if (mutationId !== undefined && !(await recordMutation(transaction, note.id, mutationId))) {
      return note;
    }

    if (visibility === 'public') {
      const isRepeatedRequest = note.visibility === 'public' && note.visibilityRevision === baseVisibilityRevision + 1;
      if (isRepeatedRequest) {
        return note;
      }
      if (baseVisibilityRevision !== note.visibilityRevision) {
        throw createConflictError(
          note,
          `baseVisibilityRevision ${baseVisibilityRevision} differs from visibilityRevision ${note.visibilityRevision}`,
        );
      }
      requireActiveCaller(caller);
      await rejectBlockedTerms(transaction, getPublicTexts(note));
    }

    await transaction
      .updateTable('notes')
      .set({visibility, visibilityRevision: note.visibilityRevision + 1})
      .$if(visibility === 'public' && note.publishedAt === null, (update) =>
        update.set({publishedAt: sql`clock_timestamp()`}),
      )
      .where('id', '=', note.id)
      .execute();
    return getOwnNote(transaction, request);
  });
}

/** Also leaves a tombstone for an ID that has no note, because the note's first write may still be in transit. */
export async function deleteNote({database, jobQueue}: Services, request: NoteRequest): Promise<void> {
  const {userId, noteId} = request;
  const wasStored = await runUserTransaction(database, userId, async (transaction) => {
    await lockNoteId(transaction, noteId);
    const tombstone = await transaction
      .selectFrom('noteTombstones')
      .select('wasStored')
      .where('noteId', '=', noteId)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (tombstone) {
      return tombstone.wasStored;
    }

    const isOwnNote = await checkWriteAccess(transaction, request);
    if (isOwnNote) {
      await transaction.deleteFrom('notes').where('id', '=', noteId).execute();
      await jobQueue.enqueueJob(transaction, PRUNE_PHOTO_FILES_JOB, {ownerId: userId, noteId});
    }
    const otherUsersNote = await transaction
      .selectFrom('notes')
      .select('id')
      .where('id', '=', noteId)
      .executeTakeFirst();
    if (!otherUsersNote) {
      await transaction.insertInto('noteTombstones').values({noteId, userId, wasStored: isOwnNote}).execute();
    }
    return isOwnNote;
  });
  if (!wasStored) {
    throw createNoteNotFoundError();
  }
}

async function insertNote(
  transaction: DatabaseTransaction,
  caller: Caller,
  noteId: string,
  content: NoteContent,
): Promise<void> {
  await transaction
    .insertInto('notes')
    .values({...toContentColumns(content, []), id: noteId, ownerId: caller.id, isOwnerActive: caller.isActive})
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createNoteNotFoundError());
}

async function updateContent(
  {config, jobQueue}: Services,
  transaction: DatabaseTransaction,
  note: OwnNote,
  content: NoteContent,
): Promise<void> {
  // A note stays editable after max_photos is lowered below its photo count.
  requirePhotoCount(content, Math.max(config.max_photos, note.photos.length));
  if (note.visibility === 'public') {
    await rejectBlockedTerms(transaction, getPublicTexts(content));
  }
  await transaction
    .updateTable('notes')
    .set({...toContentColumns(content, note.photos), revision: note.revision + 1, updatedAt: sql`clock_timestamp()`})
    .where('id', '=', note.id)
    .execute();
  if (differenceBy(note.photos, content.photos, 'id').length > 0) {
    await jobQueue.enqueueJob(transaction, PRUNE_PHOTO_FILES_JOB, {ownerId: note.ownerId, noteId: note.id});
  }
}

/** Serializes the creation and deletion of one note ID, for which there may be no row to lock. */
async function lockNoteId(transaction: DatabaseTransaction, noteId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${noteId}, 0))`.execute(transaction);
}

/** Resolves with false when the mutation was applied before. A refused write rolls its record back. */
async function recordMutation(transaction: DatabaseTransaction, noteId: string, mutationId: string): Promise<boolean> {
  const result = await transaction
    .insertInto('noteMutations')
    .values({noteId, mutationId})
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

function requirePhotoCount({photos}: NoteContent, maxPhotoCount: number): void {
  if (photos.length > maxPhotoCount) {
    throw new HttpError('invalid_request', `photos.length ${photos.length} exceeds maxPhotoCount ${maxPhotoCount}`, {
      fieldErrors: {photos: 'too_long'},
    });
  }
}

function createConflictError(note: OwnNote, message: string): HttpError {
  return new HttpError('revision_conflict', message, {currentRecord: {note}});
}
