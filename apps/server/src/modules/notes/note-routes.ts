import {
  noteConflictSchema,
  noteParamsSchema,
  noteResponseSchema,
  noteWriteSchema,
  ownNoteSchema,
  visibilityWriteSchema,
} from '@viewing-notes/domain/api/notes';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {NO_CONTENT_RESPONSE} from '../../http/schema-compilers.ts';
import {deleteNote, setVisibility, writeNote} from './note-writes.ts';
import {getOwnNote} from './own-notes.ts';
import {getPublicNote} from './public-notes.ts';

const WRITE_RESPONSE = {200: ownNoteSchema, 409: noteConflictSchema};

export function registerNoteRoutes(app: App, services: Services): void {
  const {database} = services;

  app.get(
    '/v1/notes/:noteId',
    {schema: {summary: 'Get a note', params: noteParamsSchema, response: {200: noteResponseSchema}}},
    async ({userId, params: {noteId}}) => {
      const note = await getPublicNote(database, {userId, noteId});
      return note.ownerId === userId ? getOwnNote(database, {userId, noteId}) : note;
    },
  );

  app.put(
    '/v1/notes/:noteId',
    {
      schema: {
        summary: 'Create or update a note',
        params: noteParamsSchema,
        body: noteWriteSchema,
        response: WRITE_RESPONSE,
      },
    },
    ({userId, params: {noteId}, body}) => writeNote(services, {userId, noteId}, body),
  );

  app.put(
    '/v1/notes/:noteId/visibility',
    {
      schema: {
        summary: 'Make a note public or private',
        params: noteParamsSchema,
        body: visibilityWriteSchema,
        response: WRITE_RESPONSE,
      },
    },
    ({userId, params: {noteId}, body}) => setVisibility(services, {userId, noteId}, body),
  );

  app.delete(
    '/v1/notes/:noteId',
    {schema: {summary: 'Delete a note', params: noteParamsSchema, response: NO_CONTENT_RESPONSE}},
    async ({userId, params: {noteId}}, reply) => {
      await deleteNote(services, {userId, noteId});
      return reply.code(204).send(null);
    },
  );
}
