import {generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {createIdentityVerifier} from '../../src/providers/identity-verifier.ts';
import {InvalidCredentialError, ProviderUnavailableError} from '../../src/providers/provider-types.ts';
import {
  APPLE_ACCOUNT,
  buildClaims,
  GOOGLE_CLIENT_ID,
  NONCE,
  startIdentityProviderServer,
} from '../support/identity-provider-server.ts';

let providerServer;
let verifier;

beforeAll(async () => {
  providerServer = await startIdentityProviderServer();
});
afterAll(() => providerServer.stop());
beforeEach(() => {
  providerServer.setAvailable(true);
  verifier = createIdentityVerifier({
    apple: {keysUrl: providerServer.keysUrl, clientIds: [APPLE_ACCOUNT.bundleId, APPLE_ACCOUNT.servicesId]},
    google: {keysUrl: providerServer.keysUrl, clientIds: [GOOGLE_CLIENT_ID]},
  });
});

function verifyToken(provider, identityToken) {
  return verifier.verifyIdentity({provider, identityToken, nonce: NONCE});
}

async function verifyClaims(provider, claims) {
  return verifyToken(provider, await providerServer.signToken(provider, claims));
}

describe.each(['apple', 'google'])('%s', (provider) => {
  test('returns the subject, verified email and client ID', async () => {
    const identity = await verifyClaims(provider, {sub: 'user-7', email: 'mei@example.com', email_verified: true});

    expect(identity).toEqual({subject: 'user-7', email: 'mei@example.com', clientId: buildClaims(provider).aud});
  });

  test.each([
    ['missing', {}],
    ['unverified', {email: 'mei@example.com', email_verified: false}],
    ['marked unverified by a string', {email: 'mei@example.com', email_verified: 'false'}],
  ])('returns no email when it is %s', async (_description, claims) => {
    expect(await verifyClaims(provider, claims)).toMatchObject({email: null});
  });

  test.each([
    ['another issuer', {iss: 'https://issuer.example'}],
    ['another audience', {aud: 'com.example.other'}],
    ['an expiry in the past', {exp: Math.floor(Date.now() / 1000) - 60}],
    ['no expiry', {exp: undefined}],
    ['no subject', {sub: undefined}],
  ])('rejects a token with %s', async (_description, claims) => {
    await expect(verifyClaims(provider, claims)).rejects.toThrow(InvalidCredentialError);
  });

  test('rejects a token signed by another key under a known key ID', async () => {
    const {privateKey} = await generateKeyPair('RS256');
    const token = await new SignJWT(buildClaims(provider))
      .setProtectedHeader({alg: 'RS256', kid: providerServer.getKeyId()})
      .sign(privateKey);

    await expect(verifyToken(provider, token)).rejects.toThrow(InvalidCredentialError);
  });

  test('rejects the HS256 algorithm', async () => {
    const token = await new SignJWT(buildClaims(provider))
      .setProtectedHeader({alg: 'HS256', kid: providerServer.getKeyId()})
      .sign(Buffer.alloc(32));

    await expect(verifyToken(provider, token)).rejects.toThrow(InvalidCredentialError);
  });

  test('rejects an unsigned token', async () => {
    const token = new UnsecuredJWT(buildClaims(provider)).encode();

    await expect(verifyToken(provider, token)).rejects.toThrow(InvalidCredentialError);
  });

  test("rejects the dev verifier's token", async () => {
    await expect(verifyToken(provider, 'test-token:mei')).rejects.toThrow(InvalidCredentialError);
  });

  test('distinguishes an unavailable key server from an invalid token', async () => {
    providerServer.setAvailable(false);

    await expect(verifyClaims(provider)).rejects.toThrow(ProviderUnavailableError);
  });

  test('verifies with cached keys during an outage', async () => {
    await verifyClaims(provider);
    providerServer.setAvailable(false);

    expect(await verifyClaims(provider, {sub: 'user-7'})).toMatchObject({subject: 'user-7'});
  });
});

describe('key rotation', () => {
  async function rotateKeyAfter(delayMs) {
    await verifyClaims('apple');
    await providerServer.rotateSigningKey();
    vi.setSystemTime(Date.now() + delayMs);
    onTestFinished(() => vi.useRealTimers());
  }

  test('accepts a new key before the cached key set expires', async () => {
    await rotateKeyAfter(31_000);

    expect(await verifyClaims('apple', {sub: 'user-7'})).toMatchObject({subject: 'user-7'});
  });

  test('rejects a withdrawn key after the cached key set expires', async () => {
    const token = await providerServer.signToken('apple', {exp: Math.floor(Date.now() / 1000) + 3600});

    await rotateKeyAfter(11 * 60_000);

    await expect(verifyToken('apple', token)).rejects.toThrow(InvalidCredentialError);
  });
});

test.each([
  ['another nonce', 'other-nonce'],
  ['no nonce', undefined],
  ['the hashed nonce copied from the token', buildClaims('apple').nonce],
])('rejects an Apple token sent with %s', async (_description, nonce) => {
  const identityToken = await providerServer.signToken('apple');

  await expect(verifier.verifyIdentity({provider: 'apple', identityToken, nonce})).rejects.toThrow(
    InvalidCredentialError,
  );
});

test('rejects an Apple token without a nonce claim, also when the request has no nonce', async () => {
  const identityToken = await providerServer.signToken('apple', {nonce: undefined});

  await expect(verifier.verifyIdentity({provider: 'apple', identityToken})).rejects.toThrow(InvalidCredentialError);
});

test("accepts Apple's Services ID as the audience", async () => {
  const identity = await verifyClaims('apple', {aud: APPLE_ACCOUNT.servicesId});

  expect(identity.clientId).toBe(APPLE_ACCOUNT.servicesId);
});

test("accepts Google's issuer without the scheme", async () => {
  expect(await verifyClaims('google', {iss: 'accounts.google.com', sub: 'user-7'})).toMatchObject({subject: 'user-7'});
});

test('rejects an Apple token sent as a Google token', async () => {
  await expect(verifyToken('google', await providerServer.signToken('apple'))).rejects.toThrow(InvalidCredentialError);
});
