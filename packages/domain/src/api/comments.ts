import * as z from 'zod';
import {describeRefinement} from '../validation/field-errors.ts';
import {createTextSchema, idSchema, timestampSchema} from '../validation/text-schemas.ts';
import {authorSchema} from './users.ts';

const MAX_COMMENT_LENGTH = 500;

// Trimming keeps zero-width and direction characters, which pasted text can consist of.
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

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
export const commentWriteSchema = z.object({
  text: createTextSchema(MAX_COMMENT_LENGTH)
    .min(1)
    .refine(
      (text) => VISIBLE_CHARACTER_PATTERN.test(text),
      describeRefinement('required', 'text must contain a visible character'),
    ),
});

/** Body of the owner's PUT /v1/notes/:noteId/comment-read-marker: the newest comment that was displayed. */
export const commentReadMarkerSchema = z.object({commentId: idSchema});

export type Comment = z.infer<typeof commentSchema>;
