import * as z from 'zod';
import {regionNameSchema} from '../notes/note-content.ts';
import {DEAL_TYPES} from '../notes/note-enums.ts';
import {NOTE_MAX_LENGTHS} from '../notes/note-limits.ts';
import {createOptionalTextSchema} from '../validation/text-schemas.ts';
import {publicNoteSchema} from './notes.ts';
import {createPageSchema, pageQuerySchema} from './pagination.ts';

export const FEED_SORTS = ['popular', 'latest'] as const;
export type FeedSort = (typeof FEED_SORTS)[number];

export const MAX_DISTRICT_SEARCH_LENGTH = 60;

/** Query of GET /v1/feed. An empty filter equals a missing one. */
export const feedQuerySchema = pageQuerySchema.extend({
  sort: z.enum(FEED_SORTS).default('latest'),
  city: regionNameSchema,
  /** Search text, such as `大安`, `台北 大安區` or `Da'an`. */
  district: createOptionalTextSchema(MAX_DISTRICT_SEARCH_LENGTH),
  dealType: z.enum([...DEAL_TYPES, '']).optional(),
  /** Matches regardless of spaces, letter case, character width and 台 or 臺. */
  complexName: createOptionalTextSchema(NOTE_MAX_LENGTHS.complexName),
});

export const feedPageSchema = createPageSchema(publicNoteSchema);

export type FeedQuery = z.infer<typeof feedQuerySchema>;
