import type {Page} from '@viewing-notes/domain/api/pagination';
import {idSchema} from '@viewing-notes/domain/validation/text-schemas';
import * as z from 'zod';
import {HttpError} from './http-error.ts';

// A sort key is a score, a sequence number or epoch milliseconds. This bound keeps it a valid timestamp too.
const MAX_SORT_KEY = Date.UTC(9999, 0);

const cursorPartsSchema = z.tuple([z.coerce.number().min(0).max(MAX_SORT_KEY), idSchema]);

/** The position of a row in a list that is sorted by `sortKey` and then by `id`, both descending. */
export interface Keyset {
  sortKey: number;
  id: string;
}

/** Returns null for the first page. */
export function parseCursor(cursor: string | undefined): Keyset | null {
  if (!cursor) {
    return null;
  }
  const result = cursorPartsSchema.safeParse(cursor.split('_'));
  if (!result.success) {
    throw createInvalidCursorError();
  }
  const [sortKey, id] = result.data;
  return {sortKey, id};
}

export function createInvalidCursorError(): HttpError {
  return new HttpError('invalid_request', 'cursor must be the nextCursor of an earlier page', {
    fieldErrors: {cursor: 'invalid'},
  });
}

/** `rows` holds up to `limit + 1` rows; the extra row shows that another page follows. */
export function buildPage<Item>(rows: readonly (Keyset & {item: Item})[], limit: number): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => row.item),
    nextCursor: lastRow ? `${lastRow.sortKey}_${lastRow.id}` : null,
  };
}
