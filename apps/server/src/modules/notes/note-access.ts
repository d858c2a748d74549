// Decides who may read or write a note. Every route and list query takes its conditions from this file.
import {type Expression, type SelectQueryBuilder, sql, type SqlBool} from 'kysely';
import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import type {Tables} from '../../database/tables.ts';
import {HttpError} from '../../http/http-error.ts';

/** A user ID, or the parameter of a query template that stands for one. */
export type ViewerId = string | Expression<string>;

/** A caller, and the note that their request names. */
export interface NoteRequest {
  userId: string;
  noteId: string;
}

interface NoteAccess {
  ownerId: string;
}

/** A block hides each of the two users from the other. */
export function hasNoBlockBetween(viewerId: ViewerId, otherUserId: Expression<string>): Expression<SqlBool> {
  return sql`${otherUserId} <> all(array(
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  ))`;
}

/** The condition on `notes` for appearing in the viewer's feed. */
export function isNoteListedFor(viewerId: ViewerId): Expression<SqlBool> {
  return sql`(notes.is_listed and ${hasNoBlockBetween(viewerId, sql.ref('notes.ownerId'))})`;
}

export function isNoteReadableBy(viewerId: ViewerId): Expression<SqlBool> {
  return sql`(notes.owner_id = ${viewerId} or ${isNoteListedFor(viewerId)})`;
}

/** The condition on `comments`, given that the viewer may read their note. */
export function isCommentListedFor(viewerId: ViewerId): Expression<SqlBool> {
  return sql`(comments.is_listed and ${hasNoBlockBetween(viewerId, sql.ref('comments.authorId'))})`;
}

export function requireReadAccess(database: Database, request: NoteRequest): Promise<NoteAccess> {
  return selectReadableNote(database, request).executeTakeFirstOrThrow(() => createNoteNotFoundError());
}

/** The lock keeps the note readable until the transaction ends. */
export function lockReadableNote(transaction: DatabaseTransaction, request: NoteRequest): Promise<NoteAccess> {
  return selectReadableNote(transaction, request)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNoteNotFoundError());
}

/** In a transaction, this also locks the note. */
export async function requireWriteAccess(database: Database, request: NoteRequest): Promise<void> {
  if (!(await checkWriteAccess(database, request))) {
    throw createNoteNotFoundError();
  }
}

/** Like `requireWriteAccess`, but resolves with false when the note is missing or unreadable and has no tombstone. */
export async function checkWriteAccess(database: Database, request: NoteRequest): Promise<boolean> {
  const note = await selectReadableNote(database, request).forNoKeyUpdate().executeTakeFirst();
  if (!note) {
    await rejectDeletedNote(database, request);
    return false;
  }
  if (note.ownerId !== request.userId) {
    throw new HttpError('forbidden', 'Only the owner may change the note');
  }
  return true;
}

/** An unreadable note gets exactly the response of a missing one. */
export function createNoteNotFoundError(): HttpError {
  return new HttpError('not_found', 'noteId names no note that the caller may read');
}

async function rejectDeletedNote(database: Database, {userId, noteId}: NoteRequest): Promise<void> {
  const tombstone = await database
    .selectFrom('noteTombstones')
    .select(['userId', 'wasStored'])
    .where('noteId', '=', noteId)
    .executeTakeFirst();
  if (tombstone) {
    // Without `wasStored`, deleting an ID and then writing to it would reveal whether another user has such a note.
    throw tombstone.userId === userId && tombstone.wasStored
      ? new HttpError('note_deleted', 'The note is deleted')
      : createNoteNotFoundError();
  }
}

function selectReadableNote(
  database: Database,
  {userId, noteId}: NoteRequest,
): SelectQueryBuilder<Tables, 'notes', NoteAccess> {
  return database.selectFrom('notes').select('ownerId').where('id', '=', noteId).where(isNoteReadableBy(userId));
}
