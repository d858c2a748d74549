import type {OwnNote} from '@viewing-notes/domain/api/notes';
import {sql} from 'kysely';
import type {Database} from '../../database/connection.ts';
import {createNoteNotFoundError, isCommentListedFor, type NoteRequest} from './note-access.ts';
import {DESCRIPTION_COLUMNS} from './note-columns.ts';

/** Lists those of `noteIds` that `ownerId` owns. No other query reads a note's private columns. */
export async function listOwnNotes(database: Database, ownerId: string, noteIds: string[]): Promise<OwnNote[]> {
  const rows = await database
    .selectFrom('notes')
    .select(DESCRIPTION_COLUMNS)
    .select(['id', 'ownerId', 'photos', 'privateDetails', 'overallScore', 'revision', 'createdAt', 'updatedAt'])
    .select(['visibility', 'visibilityRevision', 'publishedAt', 'hidden', 'isOwnerActive'])
    .select(['likeCount', 'saveCount', 'commentCount', 'popularity'])
    .select(({selectFrom}) =>
      selectFrom('comments')
        .select(({fn}) => fn.countAll<number>().as('count'))
        .whereRef('comments.noteId', '=', 'notes.id')
        .whereRef('comments.commentNumber', '>', 'notes.lastReadCommentNumber')
        .whereRef('comments.authorId', '<>', 'notes.ownerId')
        .where(isCommentListedFor(ownerId))
        .$asScalar()
        .$notNull()
        .as('unreadCommentCount'),
    )
    .where('id', '=', sql<string>`any(${noteIds})`)
    .where('ownerId', '=', ownerId)
    .execute();

  return rows.map(({isOwnerActive, ...row}) => ({
    ...row,
    hidden: row.hidden || (row.visibility === 'public' && !isOwnerActive),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    publishedAt: row.publishedAt?.toISOString() ?? null,
  }));
}

export async function getOwnNote(database: Database, {userId, noteId}: NoteRequest): Promise<OwnNote> {
  const [note] = await listOwnNotes(database, userId, [noteId]);
  if (!note) {
    throw createNoteNotFoundError();
  }
  return note;
}
