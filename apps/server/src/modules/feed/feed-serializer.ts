import type {FeedQuery} from '@viewing-notes/domain/api/feed';
import {type PublicNote, publicNoteSchema} from '@viewing-notes/domain/api/notes';
import {LruMap} from 'toad-cache';
import {buildPage} from '../../http/pagination.ts';
import {buildAllowlistSerializer} from '../../http/schema-compilers.ts';
import type {FeedRow} from './feed-query.ts';

const MAX_MEMOIZED_ROW_COUNT = 2000;
const ITEM_SEPARATOR = Buffer.from(',');

interface SerializedNote {
  id: string;
  sortKeys: Record<FeedQuery['sort'], number>;
  bytes: Buffer;
}

/**
 * Returns a function that writes the rows as a page, each note through the allowlist of `publicNoteSchema`.
 *
 * Most readers request the same first pages, so the result for a row is memoized. The key is the row's whole text as
 * the current request read it from PostgreSQL, so a memoized result cannot be stale or reach the wrong reader.
 */
export function createFeedSerializer(): (rows: FeedRow[], query: FeedQuery) => Buffer {
  const stringifyNote = buildAllowlistSerializer(publicNoteSchema);
  const serializedNoteByJson = new LruMap<SerializedNote>(MAX_MEMOIZED_ROW_COUNT);

  function serializeRow({noteJson}: FeedRow): SerializedNote {
    let serializedNote = serializedNoteByJson.get(noteJson);
    if (serializedNote === undefined) {
      const note: PublicNote = JSON.parse(noteJson);
      const sortKeys = {popular: note.popularity, latest: Date.parse(note.publishedAt ?? '')};
      serializedNote = {id: note.id, sortKeys, bytes: Buffer.from(stringifyNote(note))};
      serializedNoteByJson.set(noteJson, serializedNote);
    }
    return serializedNote;
  }

  return (rows, {sort, limit}) => {
    const pageRows = rows
      .map(serializeRow)
      .map(({id, sortKeys, bytes}) => ({id, sortKey: sortKeys[sort], item: bytes}));
    const {items, nextCursor} = buildPage(pageRows, limit);
    return Buffer.concat([
      Buffer.from('{"items":['),
      ...items.flatMap((item, index) => (index === 0 ? [item] : [ITEM_SEPARATOR, item])),
      Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`),
    ]);
  };
}
