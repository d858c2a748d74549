import {createHash, generateKeyPairSync, randomUUID} from 'node:crypto';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import {exportJWK, generateKeyPair, jwtVerify, SignJWT} from 'jose';

export const APPLE_ACCOUNT = {
  teamId: 'TEAM123456',
  keyId: 'KEY1234567',
  bundleId: 'com.example.notes',
  servicesId: 'com.example.notes.android',
  returnUrl: 'https://notes.example/v1/auth/apple/return',
};
export const GOOGLE_CLIENT_ID = 'web.apps.googleusercontent.com';
export const NONCE = 'raw-nonce';

const APPLE_ISSUER = 'https://appleid.apple.com';
const DEFAULT_CLAIMS = {
  apple: {iss: APPLE_ISSUER, aud: APPLE_ACCOUNT.bundleId, nonce: createHash('sha256').update(NONCE).digest('hex')},
  google: {iss: 'https://accounts.google.com', aud: GOOGLE_CLIENT_ID},
};

export function buildClaims(provider, overrides = {}) {
  const issuedAt = Math.floor(Date.now() / 1000);
  return {...DEFAULT_CLAIMS[provider], sub: 'subject-1', iat: issuedAt, exp: issuedAt + 600, ...overrides};
}

async function createSigningKey() {
  const {publicKey, privateKey} = await generateKeyPair('RS256');
  return {privateKey, jwk: {...(await exportJWK(publicKey)), kid: randomUUID(), alg: 'RS256', use: 'sig'}};
}

/**
 * Follows the documented Sign in with Apple REST API: /auth/keys, /auth/token and /auth/revoke. Google's key set has
 * the same format, so /auth/keys serves both providers. With `certificate` the server uses HTTPS.
 */
export async function startIdentityProviderServer(certificate) {
  const developerKey = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const grantsByCode = new Map();
  const grantsByRefreshToken = new Map();
  let signingKey = await createSigningKey();
  let isAvailable = true;

  function signToken(provider, overrides) {
    return new SignJWT(buildClaims(provider, overrides))
      .setProtectedHeader({alg: 'RS256', kid: signingKey.jwk.kid})
      .sign(signingKey.privateKey);
  }

  async function authenticateClient({body}, reply) {
    const secret = await jwtVerify(body.client_secret, developerKey.publicKey, {
      algorithms: ['ES256'],
      issuer: APPLE_ACCOUNT.teamId,
      subject: body.client_id,
      audience: APPLE_ISSUER,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    if (secret?.protectedHeader.kid !== APPLE_ACCOUNT.keyId) {
      return reply.code(400).send({error: 'invalid_client'});
    }
  }

  const server = Fastify({https: certificate, forceCloseConnections: true});
  server.removeAllContentTypeParsers();
  server.register(formBody);
  server.addHook('onRequest', async (_request, reply) => {
    if (!isAvailable) {
      return reply.code(503).type('text/html').send('<h1>Service Unavailable</h1>');
    }
  });
  server.get('/auth/keys', () => ({keys: [signingKey.jwk]}));
  server.post('/auth/token', {preHandler: authenticateClient}, async ({body}, reply) => {
    const grant = grantsByCode.get(body.code);
    grantsByCode.delete(body.code);
    const expectedRedirectUri = body.client_id === APPLE_ACCOUNT.servicesId ? APPLE_ACCOUNT.returnUrl : undefined;
    if (body.grant_type !== 'authorization_code') {
      return reply.code(400).send({error: 'unsupported_grant_type'});
    }
    if (grant?.clientId !== body.client_id || body.redirect_uri !== expectedRedirectUri) {
      return reply.code(400).send({error: 'invalid_grant'});
    }
    const refreshToken = `refresh-${randomUUID()}`;
    grantsByRefreshToken.set(refreshToken, grant);
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await signToken('apple', {sub: grant.subject, aud: grant.clientId}),
    };
  });
  server.post('/auth/revoke', {preHandler: authenticateClient}, ({body}, reply) => {
    if (body.token_type_hint === 'refresh_token' && grantsByRefreshToken.get(body.token)?.clientId === body.client_id) {
      grantsByRefreshToken.delete(body.token);
    }
    return reply.send();
  });
  const baseUrl = await server.listen({host: '127.0.0.1', port: 0});

  return {
    baseUrl,
    keysUrl: `${baseUrl}/auth/keys`,
    developerPrivateKey: developerKey.privateKey,
    signToken,
    getKeyId: () => signingKey.jwk.kid,
    issueAuthorizationCode({subject, clientId}) {
      const code = randomUUID();
      grantsByCode.set(code, {subject, clientId});
      return code;
    },
    listActiveRefreshTokens: (subject) =>
      [...grantsByRefreshToken].filter(([, grant]) => grant.subject === subject).map(([token]) => token),
    async rotateSigningKey() {
      signingKey = await createSigningKey();
    },
    setAvailable(value) {
      isAvailable = value;
    },
    stop: () => server.close(),
  };
}
