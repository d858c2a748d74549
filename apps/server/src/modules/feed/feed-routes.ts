import {feedPageSchema, type FeedQuery, feedQuerySchema} from '@viewing-notes/domain/api/feed';
import {searchDistricts} from '@viewing-notes/domain/geography/district-search';
import type {FastifyReply} from 'fastify';
import type {Database} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {parseCursor} from '../../http/pagination.ts';
import {toComplexKey} from '../notes/note-columns.ts';
import {type FeedRow, type FeedSelection, queryFeed} from './feed-query.ts';
import {createFeedSerializer} from './feed-serializer.ts';

export function registerFeedRoutes(app: App, {database}: Services): void {
  const serializePage = createFeedSerializer();
  app.get(
    '/v1/feed',
    {schema: {summary: 'List public notes', querystring: feedQuerySchema, response: {200: feedPageSchema}}},
    async ({userId, query}, reply) => {
      const rows = await listFeedRows(database, userId, query);
      return sendJsonBytes(reply, serializePage(rows, query));
    },
  );
}

/** Fastify sends a Buffer as it is, without the route's serializer. */
function sendJsonBytes(reply: FastifyReply, jsonBytes: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(jsonBytes);
}

export function listFeedRows(database: Database, viewerId: string, query: FeedQuery): Promise<FeedRow[]> {
  return queryFeed(database, {
    viewerId,
    sort: query.sort,
    limit: query.limit,
    ...resolveArea(query),
    dealType: query.dealType || null,
    complexKey: toComplexKey(query.complexName),
    after: parseCursor(query.cursor),
  });
}

function resolveArea({city, district}: FeedQuery): Pick<FeedSelection, 'city' | 'districts'> {
  if (district === null) {
    return {city, districts: null};
  }
  return {city: null, districts: searchDistricts(district).filter((key) => city === null || key.city === city)};
}
