import {type Profile, profileSchema, type ProfileUpdate, profileUpdateSchema} from '@viewing-notes/domain/api/users';
import type {Database} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {App} from '../../http/app-type.ts';
import {RATE_LIMITS} from '../../http/rate-limits.ts';
import {rejectBlockedTerms} from '../moderation/blocked-terms.ts';
import {getProfile} from './user-queries.ts';
import {lockCaller, requireActiveCaller} from './user-transaction.ts';

export function registerProfileRoutes(app: App, {database}: Services): void {
  app.get('/v1/me', {schema: {summary: 'Get the profile', response: {200: profileSchema}}}, (request) =>
    getProfile(database, request.userId),
  );

  app.patch(
    '/v1/me',
    {
      config: {rateLimit: RATE_LIMITS.profileUpdate},
      schema: {summary: 'Update the profile', body: profileUpdateSchema, response: {200: profileSchema}},
    },
    (request) => updateProfile(database, request.userId, request.body),
  );
}

function updateProfile(
  database: Database,
  userId: string,
  {displayName, defaultVisibility}: ProfileUpdate,
): Promise<Profile> {
  return database.transaction().execute(async (transaction) => {
    const caller = await lockCaller(transaction, userId, 'exclusive');
    const userUpdate = transaction.updateTable('users').where('id', '=', userId);
    if (displayName !== undefined) {
      requireActiveCaller(caller);
      await rejectBlockedTerms(transaction, {displayName});
      await userUpdate.set({displayName, isDisplayNameConfirmed: true}).execute();
    }
    if (defaultVisibility !== undefined) {
      await userUpdate.set({defaultVisibility}).execute();
    }
    return getProfile(transaction, userId);
  });
}
