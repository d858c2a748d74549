import * as z from 'zod';
import {createTextSchema, idSchema, timestampSchema} from '../validation/text-schemas.ts';
import {errorResponseSchema} from './errors.ts';
import {mutationShape, publicNoteSchema, revisionSchema} from './notes.ts';

export const MAX_MEMO_LENGTH = 500;

export const memoSchema = createTextSchema(MAX_MEMO_LENGTH);

/** An item of GET /v1/me/saves, and the response of PUT /v1/notes/:noteId/save. */
export const saveSchema = z.object({
  noteId: idSchema,
  memo: z.string(),
  revision: revisionSchema,
  createdAt: timestampSchema,
  /** Null when the caller may no longer read the note. The caller's own note also has the reader's shape. */
  note: publicNoteSchema.nullable(),
});

/** Body of PUT /v1/notes/:noteId/save. */
export const saveWriteSchema = z.object({...mutationShape, memo: memoSchema.default('')});

/** Query of DELETE /v1/notes/:noteId/save. */
export const saveRemovalSchema = z.object({
  /** With it, a replay cannot remove a later save. */
  mutationId: idSchema.optional(),
  /** With it, a stale device gets 409 and cannot remove a memo that it has not seen. */
  baseRevision: z.coerce.number().pipe(revisionSchema).optional(),
});

/** The 409 response of a save write. `save` is null when another device removed the save. */
export const saveConflictSchema = errorResponseSchema.extend({save: saveSchema.nullable()});

export type Save = z.infer<typeof saveSchema>;
export type SaveRemoval = z.infer<typeof saveRemovalSchema>;
export type SaveWrite = z.infer<typeof saveWriteSchema>;
