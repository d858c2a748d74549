import {hash} from 'node:crypto';
import {expect, onTestFinished, test, vi} from 'vitest';
import {DELETE_EXPIRED_SESSIONS_JOB} from '../../src/modules/auth/sessions.ts';
import {ProviderUnavailableError} from '../../src/providers/provider-types.ts';
import {describeError, useTestServer} from '../support/use-test-server.ts';

const {server, owner, reader} = useTestServer({serverOptions: {logger: false}});

function advanceIdleTime(user, dayCount) {
  return server.runSql(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $1) WHERE user_id = $2',
    [dayCount, user.id],
  );
}

test('signs one identity in to the same account on a second device', async () => {
  const secondDevice = await server.signIn('owner');

  expect(secondDevice.id).toBe(owner.id);
  expect(secondDevice.sessionToken).not.toBe(owner.sessionToken);
});

test('keeps the same subject of two providers apart', async () => {
  expect((await server.signIn('owner', {provider: 'apple'})).id).not.toBe(owner.id);
});

test('creates one account for concurrent first sign-ins', async () => {
  const devices = await Promise.all([1, 2, 3, 4].map(() => server.signIn('new-user')));

  expect(new Set(devices.map(({id}) => id)).size).toBe(1);
});

test('stores only the hash of a 256-bit session token', async () => {
  const rows = await server.runSql('SELECT token_hash FROM sessions WHERE user_id = $1', [owner.id]);

  expect(Buffer.from(owner.sessionToken, 'base64url')).toHaveLength(32);
  expect(rows).toEqual([{token_hash: hash('sha256', owner.sessionToken, 'buffer')}]);
});

test('refuses an identity token that the verifier rejects', async () => {
  const response = await server.request('POST', '/v1/sessions', {provider: 'apple', identityToken: 'other'});

  expect(response).toMatchObject(describeError(401, 'unauthenticated'));
});

test('answers 503 and creates no account when the code exchange is unavailable', async () => {
  const exchange = vi.spyOn(server.services.appleTokenClient, 'exchangeAuthorizationCode');
  exchange.mockRejectedValue(new ProviderUnavailableError('Expected by the test'));
  onTestFinished(() => exchange.mockRestore());

  const response = await server.request('POST', '/v1/sessions', {
    provider: 'apple',
    identityToken: 'test-token:new-user',
    authorizationCode: 'code',
  });

  expect(response).toMatchObject(describeError(503, 'service_unavailable'));
  expect(await server.runSql(`SELECT id FROM users WHERE auth_provider = 'apple'`)).toEqual([]);
});

test("stores Apple's newest refresh token encrypted", async () => {
  await server.signIn('new-user', {provider: 'apple', authorizationCode: 'first-code'});
  await server.signIn('new-user', {provider: 'apple', authorizationCode: 'second-code'});

  const [{encrypted_token: encryptedToken}] = await server.runSql('SELECT encrypted_token FROM apple_refresh_tokens');

  expect(encryptedToken).not.toContain('second-code');
  expect(await server.services.tokenCipher.decryptToken(encryptedToken)).toBe('refresh-token:second-code');
});

test("truncates the provider's name without splitting a character", async () => {
  const user = await server.signIn('new-user', {displayName: '𠮷'.repeat(40)});

  expect(await user.getProfile()).toMatchObject({displayName: '𠮷'.repeat(30), isDisplayNameConfirmed: false});
});

test('keeps a chosen name at the next sign-in', async () => {
  await owner.fetchBody('PATCH', '/v1/me', {displayName: '採光控'});

  await server.signIn('owner', {displayName: 'Legal Name'});

  expect((await owner.getProfile()).displayName).toBe('採光控');
});

test('signs out the current device only', async () => {
  const secondDevice = await server.signIn('owner');

  await owner.fetchBody('DELETE', '/v1/sessions/current');

  expect(await owner.request('GET', '/v1/me')).toMatchObject(describeError(401, 'unauthenticated'));
  expect((await secondDevice.getProfile()).id).toBe(owner.id);
});

test('expires a session after 90 unused days', async () => {
  await advanceIdleTime(owner, 91);

  expect(await owner.request('GET', '/v1/me')).toMatchObject(describeError(401, 'unauthenticated'));
});

test('renews a session that is used', async () => {
  await advanceIdleTime(owner, 89);
  await owner.getProfile();
  await advanceIdleTime(owner, 89);

  expect((await owner.request('GET', '/v1/me')).status).toBe(200);
});

test('the cleanup job deletes expired sessions only', async () => {
  await advanceIdleTime(owner, 91);

  await server.runJob(DELETE_EXPIRED_SESSIONS_JOB);

  expect(await server.runSql('SELECT user_id FROM sessions')).toEqual([{user_id: reader.id}]);
});

test('tells a device that returns after a year that its account is deleted', async () => {
  await advanceIdleTime(owner, 365);
  await server.runSql('DELETE FROM users WHERE id = $1', [owner.id]);

  await server.runJob(DELETE_EXPIRED_SESSIONS_JOB);

  expect(await owner.request('GET', '/v1/me')).toMatchObject(describeError(401, 'account_deleted'));
});
