import formBody from '@fastify/formbody';
import {APPLE_RETURN_PATH, WEB_PAGE_NAMES} from '@viewing-notes/domain/api/web-pages';
import {LANGUAGES} from '@viewing-notes/domain/language';
import * as z from 'zod';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {NO_CONTENT_RESPONSE} from '../../http/schema-compilers.ts';
import {renderPage} from './render-page.ts';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

const pageQuerySchema = z.object({language: z.enum(LANGUAGES).catch('zh-TW')});

export function registerWebPageRoutes(app: App, {operator}: Services): void {
  for (const pageName of WEB_PAGE_NAMES) {
    app.get(
      `/${pageName}`,
      {schema: {summary: `Get the ${pageName} page as HTML`, querystring: pageQuerySchema}},
      (request, reply) =>
        reply
          .type('text/html; charset=utf-8')
          .header('content-security-policy', CONTENT_SECURITY_POLICY)
          .send(renderPage(pageName, request.query.language, operator)),
    );
  }

  // The Android sign-in library cancels this request and reads the credentials from the form on Apple's page.
  // If the request completes first, status 204 keeps that page in the WebView.
  app.register(async (formScope: App) => {
    await formScope.register(formBody);
    formScope.post(
      APPLE_RETURN_PATH,
      {schema: {summary: 'End Sign in with Apple on Android', response: NO_CONTENT_RESPONSE}},
      async (_request, reply) => reply.code(204).send(null),
    );
  });
}
