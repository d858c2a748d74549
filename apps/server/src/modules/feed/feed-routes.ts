import {transcode} from 'node:buffer';
import {feedPageSchema, type FeedQuery, feedQuerySchema, type FeedSort} from '@viewing-notes/domain/api/feed';
import type {PublicNote} from '@viewing-notes/domain/api/notes';
import type {Page} from '@viewing-notes/domain/api/pagination';
import {searchDistricts} from '@viewing-notes/domain/geography/district-search';
import type {Database} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {buildPage, parseCursor} from '../../http/pagination.ts';
import {toComplexKey} from '../notes/note-columns.ts';
import {type FeedSelection, queryFeed} from './feed-query.ts';

export function registerFeedRoutes(app: App, {database}: Services): void {
  app.get(
    '/v1/feed',
    {
      schema: {summary: 'List public notes', querystring: feedQuerySchema, response: {200: feedPageSchema}},
      onSend: async (_request, _reply, payload) => encodeUtf8(payload as string),
    },
    ({userId, query}) => getFeedPage(database, userId, query),
  );
}

export async function getFeedPage(database: Database, viewerId: string, query: FeedQuery): Promise<Page<PublicNote>> {
  const rows = await queryFeed(database, {
    viewerId,
    sort: query.sort,
    limit: query.limit,
    ...resolveArea(query),
    dealType: query.dealType || null,
    complexKey: toComplexKey(query.complexName),
    after: parseCursor(query.cursor),
  });
  const pageRows = rows.map(({note}) => ({item: note, id: note.id, sortKey: getSortKey(note, query.sort)}));
  return buildPage(pageRows, query.limit);
}

function resolveArea({city, district}: FeedQuery): Pick<FeedSelection, 'city' | 'districts'> {
  if (district === null) {
    return {city, districts: null};
  }
  return {city: null, districts: searchDistricts(district).filter((key) => city === null || key.city === city)};
}

function getSortKey(note: PublicNote, sort: FeedSort): number {
  return sort === 'popular' ? note.popularity : Date.parse(note.publishedAt ?? '');
}

/** On a page of Chinese text, this takes much less CPU than Node's default encoding of a string body. */
function encodeUtf8(text: string): Buffer {
  return transcode(Buffer.from(text, 'utf16le'), 'utf16le', 'utf8');
}
