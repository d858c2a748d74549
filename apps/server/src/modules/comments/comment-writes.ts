import type {Comment} from '@viewing-notes/domain/api/comments';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import {HttpError} from '../../http/http-error.ts';
import {rejectBlockedTerms} from '../moderation/blocked-terms.ts';
import {isCommentListedFor, lockReadableNote, type NoteRequest, requireWriteAccess} from '../notes/note-access.ts';
import {requireActiveCaller, runUserTransaction} from '../users/user-transaction.ts';
import {findOwnComment} from './comment-queries.ts';

const DUPLICATE_INTERVAL_MINUTES = 5;

interface CommentRequest extends NoteRequest {
  commentId: string;
}

/** Comments cannot be edited: a repeated `commentId` resolves with the stored comment. */
export function createComment(database: Database, request: CommentRequest, text: string): Promise<Comment> {
  const {userId, noteId, commentId} = request;
  return runUserTransaction(database, userId, async (transaction, caller) => {
    await lockReadableNote(transaction, request);
    const storedComment = await findOwnComment(transaction, request, commentId);
    if (storedComment) {
      return storedComment;
    }

    requireActiveCaller(caller);
    await rejectDeletedComment(transaction, commentId);
    await rejectDuplicateText(transaction, request, text);
    // This applies on a private note too, because its comments become public with it.
    await rejectBlockedTerms(transaction, {text});
    await transaction
      .insertInto('comments')
      .values({id: commentId, noteId, authorId: userId, text})
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const comment = await findOwnComment(transaction, request, commentId);
    if (!comment) {
      throw new HttpError('forbidden', `commentId ${commentId} belongs to another author or note`);
    }
    return comment;
  });
}

/** The author and the note's owner may delete a comment. Deleting a missing comment succeeds. */
export function deleteComment(database: Database, request: CommentRequest): Promise<void> {
  const {userId, noteId, commentId} = request;
  return runUserTransaction(database, userId, async (transaction) => {
    const {ownerId} = await lockReadableNote(transaction, request);
    const comment = await transaction
      .selectFrom('comments')
      .select(({parens}) => ['authorId', parens(isCommentListedFor(userId)).as('isReadable')])
      .where('id', '=', commentId)
      .where('noteId', '=', noteId)
      .executeTakeFirst();

    if (comment && (userId === comment.authorId || userId === ownerId)) {
      await transaction.deleteFrom('comments').where('id', '=', commentId).execute();
      await transaction.insertInto('commentTombstones').values({commentId, noteId}).execute();
    } else if (comment?.isReadable) {
      throw new HttpError('forbidden', "Only the author and the note's owner may delete the comment");
    }
  });
}

/** The marker only advances, so a delayed request cannot make read comments unread. */
export function markCommentsRead(database: Database, request: CommentRequest): Promise<void> {
  return runUserTransaction(database, request.userId, async (transaction) => {
    await requireWriteAccess(transaction, request);
    await transaction
      .updateTable('notes')
      .from('comments')
      .set(({ref}) => ({lastReadCommentNumber: ref('comments.commentNumber')}))
      .where('notes.id', '=', request.noteId)
      .where('comments.id', '=', request.commentId)
      .whereRef('comments.noteId', '=', 'notes.id')
      .whereRef('comments.commentNumber', '>', 'notes.lastReadCommentNumber')
      .execute();
  });
}

async function rejectDeletedComment(transaction: DatabaseTransaction, commentId: string): Promise<void> {
  const tombstone = await transaction
    .selectFrom('commentTombstones')
    .select('commentId')
    .where('commentId', '=', commentId)
    .executeTakeFirst();
  if (tombstone) {
    throw new HttpError('not_found', `commentId ${commentId} names a deleted comment`);
  }
}

async function rejectDuplicateText(
  transaction: DatabaseTransaction,
  {userId, noteId}: NoteRequest,
  text: string,
): Promise<void> {
  const duplicate = await transaction
    .selectFrom('comments')
    .select('id')
    .where('authorId', '=', userId)
    .where('noteId', '=', noteId)
    .where('text', '=', text)
    .where('createdAt', '>', sql<Date>`now() - make_interval(mins => ${DUPLICATE_INTERVAL_MINUTES})`)
    .executeTakeFirst();
  if (duplicate) {
    throw new HttpError(
      'duplicate_comment',
      `The caller posted the same text on the note within ${DUPLICATE_INTERVAL_MINUTES} minutes`,
    );
  }
}
