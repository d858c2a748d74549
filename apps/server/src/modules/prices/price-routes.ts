import {priceReferenceQuerySchema, priceReferenceSchema} from '@viewing-notes/domain/api/prices';
import {getTaiwanDate} from '@viewing-notes/domain/format/format-date';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {findPriceReference} from './price-reference.ts';

export function registerPriceRoutes(app: App, {database}: Services): void {
  app.get(
    '/v1/prices/reference',
    {
      schema: {
        summary: 'Summarize the registered transactions that are most similar to a home',
        querystring: priceReferenceQuerySchema,
        response: {200: priceReferenceSchema},
      },
    },
    (request) => findPriceReference(database, request.query, getTaiwanDate()),
  );
}
