import * as z from 'zod';
import {idSchema} from '../validation/text-schemas.ts';
import {ownNoteSchema} from './notes.ts';
import {cursorSchema} from './pagination.ts';
import {saveSchema} from './saves.ts';
import {userSchema} from './users.ts';

/** The phone validates and stores a page in one synchronous step, so a larger page would stall its UI. */
export const CHANGE_PAGE_SIZE = 50;

/** The current state of one changed record. A null `note` or `save` is a tombstone. */
const changeSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('note'), noteId: idSchema, note: ownNoteSchema.nullable()}),
  z.object({type: z.literal('save'), noteId: idSchema, save: saveSchema.nullable()}),
  z.object({type: z.literal('user'), user: userSchema}),
]);

/** Query of GET /v1/me/changes. A missing or empty `cursor` starts at the first change. */
export const changesQuerySchema = z.object({cursor: cursorSchema});

/** `nextCursor` is never null: the client stores it and resumes from it at the next sync. */
export const changesPageSchema = z.object({
  items: z.array(changeSchema),
  nextCursor: z.string(),
  hasMore: z.boolean(),
});

export type Change = z.infer<typeof changeSchema>;
export type ChangesPage = z.infer<typeof changesPageSchema>;
