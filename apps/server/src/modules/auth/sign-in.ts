import {MAX_DISPLAY_NAME_LENGTH, type Session, type SessionRequest} from '@viewing-notes/domain/api/users';
import {sql} from 'kysely';
import type {DatabaseTransaction} from '../../database/connection.ts';
import type {Services} from '../../dependencies.ts';
import type {VerifiedIdentity} from '../../providers/provider-types.ts';
import {getUser} from '../users/user-queries.ts';
import {createSession} from './sessions.ts';

export async function signIn(services: Services, request: SessionRequest): Promise<Session> {
  const identity = await services.identityVerifier.verifyIdentity(request);
  const encryptedToken = await fetchEncryptedRefreshToken(services, request, identity);

  return services.database.transaction().execute(async (transaction) => {
    const userId = await upsertUser(transaction, request, identity);
    if (encryptedToken !== null) {
      await transaction
        .insertInto('appleRefreshTokens')
        .values({userId, clientId: identity.clientId, encryptedToken})
        .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doUpdateSet({encryptedToken}))
        .execute();
    }
    return {sessionToken: await createSession(transaction, userId), user: await getUser(transaction, userId)};
  });
}

/** Account deletion needs Apple's refresh token to revoke the sign-in. */
async function fetchEncryptedRefreshToken(
  {appleTokenClient, tokenCipher}: Services,
  {provider, authorizationCode}: SessionRequest,
  identity: VerifiedIdentity,
): Promise<string | null> {
  if (provider !== 'apple' || !authorizationCode) {
    return null;
  }
  return tokenCipher.encryptToken(await appleTokenClient.exchangeAuthorizationCode(authorizationCode, identity));
}

async function upsertUser(
  transaction: DatabaseTransaction,
  {provider, displayName = ''}: SessionRequest,
  {subject, email}: VerifiedIdentity,
): Promise<string> {
  const truncatedName = [...displayName].slice(0, MAX_DISPLAY_NAME_LENGTH).join('').trim();
  const {id} = await transaction
    .insertInto('users')
    .values({authProvider: provider, providerSubject: subject, email, displayName: truncatedName})
    .onConflict((conflict) =>
      conflict
        .columns(['authProvider', 'providerSubject'])
        .where('providerSubject', 'is not', null)
        // Apple sends the name only once, and a later token may lack the email.
        .doUpdateSet({
          email: sql`coalesce(excluded.email, users.email)`,
          displayName: sql`coalesce(nullif(users.display_name, ''), excluded.display_name)`,
        }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
