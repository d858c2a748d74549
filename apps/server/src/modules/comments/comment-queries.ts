import type {Comment} from '@viewing-notes/domain/api/comments';
import type {Page, PageQuery} from '@viewing-notes/domain/api/pagination';
import type {SelectQueryBuilder} from 'kysely';
import type {Database} from '../../database/connection.ts';
import type {Tables} from '../../database/tables.ts';
import {buildPage, parseCursor} from '../../http/pagination.ts';
import {isCommentListedFor, type NoteRequest, requireReadAccess} from '../notes/note-access.ts';
import {authorJson} from '../users/user-queries.ts';

type CommentRow = Omit<Comment, 'createdAt'> & {createdAt: Date; commentNumber: number};

/** Lists the newest first. */
export async function getCommentPage(
  database: Database,
  request: NoteRequest,
  {cursor, limit}: PageQuery,
): Promise<Page<Comment>> {
  const after = parseCursor(cursor);
  await requireReadAccess(database, request);
  let query = selectComments(database).where('noteId', '=', request.noteId).where(isCommentListedFor(request.userId));
  if (after) {
    query = query.where('commentNumber', '<', Math.ceil(after.sortKey));
  }
  const rows = await query
    .orderBy('commentNumber', 'desc')
    .limit(limit + 1)
    .execute();
  const pageRows = rows.map((row) => ({item: toComment(row), id: row.id, sortKey: row.commentNumber}));
  return buildPage(pageRows, limit);
}

/** Finds a comment that the caller wrote on the note. */
export async function findOwnComment(
  database: Database,
  {userId, noteId}: NoteRequest,
  commentId: string,
): Promise<Comment | null> {
  const row = await selectComments(database)
    .where('comments.id', '=', commentId)
    .where('noteId', '=', noteId)
    .where('authorId', '=', userId)
    .executeTakeFirst();
  return row ? toComment(row) : null;
}

function selectComments(database: Database): SelectQueryBuilder<Tables, 'comments' | 'users', CommentRow> {
  return database
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .select([
      'comments.id',
      'noteId',
      'authorId',
      'text',
      'comments.createdAt',
      'commentNumber',
      authorJson.as('author'),
    ]);
}

function toComment({commentNumber, ...row}: CommentRow): Comment {
  return {...row, createdAt: row.createdAt.toISOString()};
}
