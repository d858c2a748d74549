import {type LikeState, likeStateSchema, noteParamsSchema} from '@viewing-notes/domain/api/notes';
import type {Database} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {HttpError} from '../../http/http-error.ts';
import {lockReadableNote, type NoteRequest} from '../notes/note-access.ts';
import {requireActiveCaller, runUserTransaction} from '../users/user-transaction.ts';

const LIKE_SCHEMA = {params: noteParamsSchema, response: {200: likeStateSchema}};

export function registerLikeRoutes(app: App, {database}: Services): void {
  app.put('/v1/notes/:noteId/like', {schema: {summary: 'Like a note', ...LIKE_SCHEMA}}, ({userId, params: {noteId}}) =>
    setLike(database, {userId, noteId}, true),
  );

  app.delete(
    '/v1/notes/:noteId/like',
    {schema: {summary: 'Remove a like', ...LIKE_SCHEMA}},
    ({userId, params: {noteId}}) => setLike(database, {userId, noteId}, false),
  );
}

function setLike(database: Database, {userId, noteId}: NoteRequest, isLiked: boolean): Promise<LikeState> {
  return runUserTransaction(database, userId, async (transaction, caller) => {
    const {ownerId} = await lockReadableNote(transaction, {userId, noteId});
    if (ownerId === userId) {
      throw new HttpError('forbidden', 'The owner cannot like the note');
    }

    if (isLiked) {
      requireActiveCaller(caller);
      await transaction
        .insertInto('likes')
        .values({noteId, userId})
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await transaction.deleteFrom('likes').where('noteId', '=', noteId).where('userId', '=', userId).execute();
    }

    const counts = await transaction
      .selectFrom('notes')
      .select(['likeCount', 'saveCount', 'commentCount'])
      .where('id', '=', noteId)
      .executeTakeFirstOrThrow();
    return {...counts, isLiked};
  });
}
