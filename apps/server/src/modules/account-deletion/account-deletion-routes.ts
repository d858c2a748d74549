import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {NO_CONTENT_RESPONSE} from '../../http/schema-compilers.ts';
import {requestAccountDeletion} from './request-account-deletion.ts';

export function registerAccountDeletionRoutes(app: App, services: Services): void {
  app.delete(
    '/v1/me',
    {schema: {summary: 'Delete the account and all of its data', response: NO_CONTENT_RESPONSE}},
    async ({userId, log}, reply) => {
      await requestAccountDeletion(services, userId);
      // After a restore from backup, the operator repeats the deletions that this line records.
      log.warn({deletedUserId: userId}, 'Account deleted');
      return reply.code(204).send(null);
    },
  );
}
