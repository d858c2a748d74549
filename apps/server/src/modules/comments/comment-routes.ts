import {commentReadMarkerSchema, commentSchema, commentWriteSchema} from '@viewing-notes/domain/api/comments';
import {noteParamsSchema} from '@viewing-notes/domain/api/notes';
import {createPageSchema, pageQuerySchema} from '@viewing-notes/domain/api/pagination';
import {idSchema} from '@viewing-notes/domain/validation/text-schemas';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {RATE_LIMITS} from '../../http/rate-limits.ts';
import {NO_CONTENT_RESPONSE} from '../../http/schema-compilers.ts';
import {getCommentPage} from './comment-queries.ts';
import {createComment, deleteComment, markCommentsRead} from './comment-writes.ts';

const commentParamsSchema = noteParamsSchema.extend({commentId: idSchema});

export function registerCommentRoutes(app: App, {database}: Services): void {
  app.get(
    '/v1/notes/:noteId/comments',
    {
      schema: {
        summary: 'List the comments of a note',
        params: noteParamsSchema,
        querystring: pageQuerySchema,
        response: {200: createPageSchema(commentSchema)},
      },
    },
    ({userId, params, query}) => getCommentPage(database, {userId, ...params}, query),
  );

  app.put(
    '/v1/notes/:noteId/comments/:commentId',
    {
      config: {rateLimit: RATE_LIMITS.comment},
      schema: {
        summary: 'Post a comment',
        params: commentParamsSchema,
        body: commentWriteSchema,
        response: {200: commentSchema},
      },
    },
    ({userId, params, body}) => createComment(database, {userId, ...params}, body.text),
  );

  app.delete(
    '/v1/notes/:noteId/comments/:commentId',
    {schema: {summary: 'Delete a comment', params: commentParamsSchema, response: NO_CONTENT_RESPONSE}},
    async ({userId, params}, reply) => {
      await deleteComment(database, {userId, ...params});
      return reply.code(204).send(null);
    },
  );

  app.put(
    '/v1/notes/:noteId/comment-read-marker',
    {
      schema: {
        summary: 'Mark a comment and all earlier ones as read',
        params: noteParamsSchema,
        body: commentReadMarkerSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({userId, params, body}, reply) => {
      await markCommentsRead(database, {userId, noteId: params.noteId, commentId: body.commentId});
      return reply.code(204).send(null);
    },
  );
}
