import * as z from 'zod';
import {createTextSchema, idSchema, timestampSchema} from '../validation/text-schemas.ts';
import {authorSchema} from './users.ts';

export const MAX_COMMENT_LENGTH = 500;

/** An item of GET /v1/notes/:noteId/comments, which lists the newest first. */
export const commentSchema = z.object({
  id: idSchema,
  noteId: idSchema,
  authorId: idSchema,
  author: authorSchema,
  text: z.string(),
  createdAt: timestampSchema,
});

/** Body of PUT /v1/notes/:noteId/comments/:commentId, which responds with the comment. */
export const commentWriteSchema = z.object({text: createTextSchema(MAX_COMMENT_LENGTH).min(1)});

/** Body of the owner's PUT /v1/notes/:noteId/comment-read-marker: the newest comment that was displayed. */
export const commentReadMarkerSchema = z.object({commentId: idSchema});

export type Comment = z.infer<typeof commentSchema>;
