import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {createAppleTokenClient} from '../../src/providers/apple-token-client.ts';
import {InvalidCredentialError, ProviderUnavailableError} from '../../src/providers/provider-types.ts';
import {APPLE_ACCOUNT, startIdentityProviderServer} from '../support/identity-provider-server.ts';

let appleServer;

beforeAll(async () => {
  appleServer = await startIdentityProviderServer();
});
afterAll(() => appleServer.stop());
beforeEach(() => appleServer.setAvailable(true));

function createClient(overrides) {
  const {baseUrl, developerPrivateKey} = appleServer;
  return createAppleTokenClient({...APPLE_ACCOUNT, baseUrl, privateKey: developerPrivateKey, ...overrides});
}

function authorizeUser(clientId = APPLE_ACCOUNT.bundleId) {
  const identity = {subject: randomUUID(), email: null, clientId};
  return {identity, code: appleServer.issueAuthorizationCode(identity)};
}

test.each([APPLE_ACCOUNT.bundleId, APPLE_ACCOUNT.servicesId])('exchanges a code of client %s', async (clientId) => {
  const {code, identity} = authorizeUser(clientId);

  const refreshToken = await createClient().exchangeAuthorizationCode(code, identity);

  expect(appleServer.listActiveRefreshTokens(identity.subject)).toEqual([refreshToken]);
});

test('rejects a code that was already used', async () => {
  const {code, identity} = authorizeUser();
  await createClient().exchangeAuthorizationCode(code, identity);

  await expect(createClient().exchangeAuthorizationCode(code, identity)).rejects.toThrow(InvalidCredentialError);
});

test("rejects another user's code", async () => {
  const exchange = createClient().exchangeAuthorizationCode(authorizeUser().code, authorizeUser().identity);

  await expect(exchange).rejects.toThrow(InvalidCredentialError);
});

test("names Apple's error when the server's own credentials are wrong", async () => {
  const {code, identity} = authorizeUser();

  await expect(createClient({teamId: 'OTHERTEAM1'}).exchangeAuthorizationCode(code, identity)).rejects.toThrow(
    new ProviderUnavailableError('Apple answered POST /auth/token with status 400 and error invalid_client'),
  );
});

test('reports an outage during the exchange as unavailable', async () => {
  const {code, identity} = authorizeUser();
  appleServer.setAvailable(false);

  await expect(createClient().exchangeAuthorizationCode(code, identity)).rejects.toThrow(ProviderUnavailableError);
});

test('revokes a refresh token', async () => {
  const {code, identity} = authorizeUser(APPLE_ACCOUNT.servicesId);
  const refreshToken = await createClient().exchangeAuthorizationCode(code, identity);

  await createClient().revokeRefreshToken(refreshToken, identity.clientId);

  expect(appleServer.listActiveRefreshTokens(identity.subject)).toEqual([]);
});

test('reports an outage during the revocation as unavailable', async () => {
  appleServer.setAvailable(false);

  await expect(createClient().revokeRefreshToken('token', APPLE_ACCOUNT.bundleId)).rejects.toThrow(
    ProviderUnavailableError,
  );
});

test('reports a refused connection as unavailable', async () => {
  const stoppedServer = await startIdentityProviderServer();
  await stoppedServer.stop();

  const revocation = createClient({baseUrl: stoppedServer.baseUrl}).revokeRefreshToken('token', APPLE_ACCOUNT.bundleId);

  await expect(revocation).rejects.toThrow(ProviderUnavailableError);
});
