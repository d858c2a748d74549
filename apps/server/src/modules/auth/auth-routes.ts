import {sessionRequestSchema, sessionSchema} from '@viewing-notes/domain/api/users';
import type {FastifyRequest} from 'fastify';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {HttpError} from '../../http/http-error.ts';
import {SESSION_SECURITY} from '../../http/openapi.ts';
import {RATE_LIMITS} from '../../http/rate-limits.ts';
import {NO_CONTENT_RESPONSE} from '../../http/schema-compilers.ts';
import {authenticateSession, deleteSession} from './sessions.ts';
import {signIn} from './sign-in.ts';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Makes every route of the plugin scope `app` require a session, and sets `request.userId`. */
export function requireSession(app: App, {database}: Services): void {
  // preParsing precedes reading the body, and follows the onRequest hooks that an entry point adds later.
  app.addHook('preParsing', async (request, reply) => {
    // A phone's HTTP cache would keep a response after a sign-out or a switch to private.
    reply.header('cache-control', 'private, no-store');
    request.userId = await authenticateSession(database, getSessionToken(request));
  });
  app.addHook('onRoute', (route) => {
    route.schema = {...route.schema, security: SESSION_SECURITY};
  });
}

export function registerSignInRoute(app: App, services: Services): void {
  app.post(
    '/v1/sessions',
    {
      config: {rateLimit: RATE_LIMITS.signIn},
      schema: {summary: 'Sign in', body: sessionRequestSchema, response: {200: sessionSchema}},
    },
    (request) => signIn(services, request.body),
  );
}

export function registerSignOutRoute(app: App, {database}: Services): void {
  app.delete(
    '/v1/sessions/current',
    {schema: {summary: 'Sign out', response: NO_CONTENT_RESPONSE}},
    async (request, reply) => {
      await deleteSession(database, getSessionToken(request));
      return reply.code(204).send(null);
    },
  );
}

function getSessionToken(request: FastifyRequest): string {
  const sessionToken = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
  if (sessionToken === undefined) {
    throw new HttpError('unauthenticated', 'The Authorization header must be "Bearer <sessionToken>"');
  }
  return sessionToken;
}
