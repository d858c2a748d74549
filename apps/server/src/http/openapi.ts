import swagger from '@fastify/swagger';
import {errorResponseSchema} from '@viewing-notes/domain/api/errors';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type {App} from './app-type.ts';

/** The OpenAPI security requirement of a route that needs a session. */
export const SESSION_SECURITY = [{sessionToken: []}];

/** Describes every route that is registered after this call. None can opt out, as the route tests read this list. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Apartment Viewing Notes API', version: '1'},
      components: {securitySchemes: {sessionToken: {type: 'http', scheme: 'bearer'}}},
    },
    transform: (route) => {
      const response = {default: errorResponseSchema, ...(route.schema?.response as object | undefined)};
      return jsonSchemaTransform({...route, schema: {...route.schema, response, hide: false}});
    },
  });
  app.get('/v1/openapi.json', {schema: {summary: 'Get this document'}}, () => app.swagger());
}
