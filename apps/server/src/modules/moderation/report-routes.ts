import {
  type ReportReceipt,
  reportReceiptSchema,
  type ReportWrite,
  reportWriteSchema,
} from '@viewing-notes/domain/api/reports';
import {idSchema} from '@viewing-notes/domain/validation/text-schemas';
import * as z from 'zod';
import type {Database, DatabaseTransaction} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {HttpError} from '../../http/http-error.ts';
import {RATE_LIMITS} from '../../http/rate-limits.ts';
import {isCommentListedFor, isNoteReadableBy, lockReadableNote} from '../notes/note-access.ts';
import {requireActiveCaller, runUserTransaction} from '../users/user-transaction.ts';

interface ReportTarget {
  noteId: string;
  commentId: string | null;
  authorId: string;
}

export function registerReportRoutes(app: App, {database}: Services): void {
  app.put(
    '/v1/reports/:reportId',
    {
      config: {rateLimit: RATE_LIMITS.report},
      schema: {
        summary: 'Report a note or a comment',
        params: z.object({reportId: idSchema}),
        body: reportWriteSchema,
        response: {200: reportReceiptSchema},
      },
    },
    ({userId, params, body}) => createReport(database, userId, params.reportId, body),
  );
}

/** A user has at most one open report on a target. */
function createReport(
  database: Database,
  reporterId: string,
  reportId: string,
  report: ReportWrite,
): Promise<ReportReceipt> {
  return runUserTransaction(database, reporterId, async (transaction, caller) => {
    const {noteId, commentId, authorId} = await lockTarget(transaction, reporterId, report);
    requireActiveCaller(caller);
    if (authorId === reporterId) {
      throw new HttpError('forbidden', `The author cannot report the ${report.targetType}`);
    }

    await transaction
      .insertInto('reports')
      .values({id: reportId, reporterId, noteId, commentId, reason: report.reason})
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const {id} = await transaction
      .selectFrom('reports')
      .select('id')
      .where('reporterId', '=', reporterId)
      .where('targetId', '=', report.targetId)
      .where((builder) => builder('id', '=', reportId).or('resolvedAt', 'is', null))
      .executeTakeFirstOrThrow(() => new HttpError('forbidden', `reportId ${reportId} belongs to another report`));
    return {id, isDuplicate: id !== reportId};
  });
}

async function lockTarget(
  transaction: DatabaseTransaction,
  userId: string,
  {targetType, targetId}: ReportWrite,
): Promise<ReportTarget> {
  if (targetType === 'note') {
    const {ownerId} = await lockReadableNote(transaction, {userId, noteId: targetId});
    return {noteId: targetId, commentId: null, authorId: ownerId};
  }
  const {noteId} = await getReadableComment(transaction, userId, targetId);
  await lockReadableNote(transaction, {userId, noteId});
  // The comment can be deleted until its note is locked.
  return getReadableComment(transaction, userId, targetId);
}

function getReadableComment(
  transaction: DatabaseTransaction,
  userId: string,
  commentId: string,
): Promise<ReportTarget> {
  return transaction
    .selectFrom('comments')
    .innerJoin('notes', 'notes.id', 'comments.noteId')
    .select(['comments.id as commentId', 'comments.noteId', 'comments.authorId'])
    .where('comments.id', '=', commentId)
    .where(isNoteReadableBy(userId))
    .where(isCommentListedFor(userId))
    .executeTakeFirstOrThrow(() => new HttpError('not_found', 'targetId names no comment that the caller may read'));
}
