import {remoteConfigSchema} from '@viewing-notes/domain/api/config';
import {sql} from 'kysely';
import * as z from 'zod';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {HttpError} from '../../http/http-error.ts';

const healthSchema = z.object({status: z.literal('ok')});

export function registerStatusRoutes(app: App, {database, config}: Services): void {
  app.get(
    '/health',
    // Phones probe this route for connectivity, and would take a 429 to mean that they are offline.
    {config: {rateLimit: false}, schema: {summary: 'Check the server and its database', response: {200: healthSchema}}},
    async () => {
      await sql`select 1`.execute(database).catch((cause: unknown) => {
        throw new HttpError('service_unavailable', 'The database is unavailable', {cause});
      });
      return {status: 'ok' as const};
    },
  );

  app.get(
    '/v1/config',
    {schema: {summary: 'Get the feature flags', response: {200: remoteConfigSchema}}},
    () => config,
  );
}
