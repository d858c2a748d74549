import {noteParamsSchema} from '@viewing-notes/domain/api/notes';
import {createPageSchema, pageQuerySchema} from '@viewing-notes/domain/api/pagination';
import {saveConflictSchema, saveRemovalSchema, saveSchema, saveWriteSchema} from '@viewing-notes/domain/api/saves';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {NO_CONTENT_RESPONSE} from '../../http/schema-compilers.ts';
import {getSavePage} from './save-queries.ts';
import {removeSave, writeSave} from './save-writes.ts';

export function registerSaveRoutes(app: App, {database}: Services): void {
  app.get(
    '/v1/me/saves',
    {schema: {summary: 'List the saves', querystring: pageQuerySchema, response: {200: createPageSchema(saveSchema)}}},
    ({userId, query}) => getSavePage(database, userId, query),
  );

  app.put(
    '/v1/notes/:noteId/save',
    {
      schema: {
        summary: 'Save a note or edit the memo',
        params: noteParamsSchema,
        body: saveWriteSchema,
        response: {200: saveSchema, 409: saveConflictSchema},
      },
    },
    ({userId, params: {noteId}, body}) => writeSave(database, {userId, noteId}, body),
  );

  app.delete(
    '/v1/notes/:noteId/save',
    {
      schema: {
        summary: 'Remove a save',
        params: noteParamsSchema,
        querystring: saveRemovalSchema,
        response: {...NO_CONTENT_RESPONSE, 409: saveConflictSchema},
      },
    },
    async ({userId, params: {noteId}, query}, reply) => {
      await removeSave(database, {userId, noteId}, query);
      return reply.code(204).send(null);
    },
  );
}
