import type {KeyObject} from 'node:crypto';
import {decodeJwt, SignJWT} from 'jose';
import * as z from 'zod';
import {APPLE_ISSUER} from './identity-verifier.ts';
import {InvalidCredentialError, ProviderUnavailableError, type AppleTokenClient} from './provider-types.ts';

const REQUEST_TIMEOUT_MS = 8000;
const CLIENT_SECRET_LIFETIME = '5 minutes';

const tokenResponseSchema = z.object({refresh_token: z.string(), id_token: z.jwt()});
const errorResponseSchema = z.object({error: z.string().regex(/^[a-z_]+$/)});

interface AppleTokenClientOptions {
  baseUrl: string;
  teamId: string;
  keyId: string;
  /** The P-256 key from the developer account's .p8 file. */
  privateKey: KeyObject;
  /** The client ID of the web flow, which Android uses. */
  servicesId: string;
  /** The `redirect_uri` of the web flow's authorization request. */
  returnUrl: string;
}

interface AppleResponse {
  status: number;
  body: unknown;
  errorCode: string | undefined;
}

export function createAppleTokenClient(options: AppleTokenClientOptions): AppleTokenClient {
  return {
    async exchangeAuthorizationCode(authorizationCode, {subject, clientId}) {
      const response = await postForm(options, '/auth/token', {
        client_id: clientId,
        grant_type: 'authorization_code',
        code: authorizationCode,
        ...(clientId === options.servicesId && {redirect_uri: options.returnUrl}),
      });
      if (response.errorCode === 'invalid_grant') {
        throw new InvalidCredentialError('authorizationCode is invalid, expired or already used');
      }
      const {data: tokens} = tokenResponseSchema.safeParse(response.body);
      if (tokens === undefined) {
        throw createResponseError('/auth/token', response);
      }
      // The ID token comes straight from Apple over TLS, so its signature needs no verification.
      if (decodeJwt(tokens.id_token).sub !== subject) {
        throw new InvalidCredentialError('authorizationCode and identityToken have different subjects');
      }
      return tokens.refresh_token;
    },

    async revokeRefreshToken(refreshToken, clientId) {
      const response = await postForm(options, '/auth/revoke', {
        client_id: clientId,
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      if (response.status !== 200) {
        throw createResponseError('/auth/revoke', response);
      }
    },
  };
}

async function postForm(
  options: AppleTokenClientOptions,
  path: string,
  fields: {client_id: string} & Record<string, string>,
): Promise<AppleResponse> {
  const response = await fetch(`${options.baseUrl}${path}`, {
    method: 'POST',
    body: new URLSearchParams({...fields, client_secret: await createClientSecret(options, fields.client_id)}),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error: unknown) => {
    throw new ProviderUnavailableError(`POST ${path} did not reach Apple`, {cause: error});
  });
  // A successful revocation has no body, and a gateway error has an HTML one.
  const body = await response.json().catch(() => null);
  return {status: response.status, body, errorCode: errorResponseSchema.safeParse(body).data?.error};
}

function createClientSecret({teamId, keyId, privateKey}: AppleTokenClientOptions, clientId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({alg: 'ES256', kid: keyId})
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime(CLIENT_SECRET_LIFETIME)
    .sign(privateKey);
}

function createResponseError(path: string, {status, errorCode}: AppleResponse): ProviderUnavailableError {
  return new ProviderUnavailableError(`Apple answered POST ${path} with status ${status} and error ${errorCode}`);
}
