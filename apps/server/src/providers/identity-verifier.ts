import {createHash} from 'node:crypto';
import {createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey, type JWTVerifyOptions} from 'jose';
import * as z from 'zod';
import {
  InvalidCredentialError,
  ProviderUnavailableError,
  type IdentityCredential,
  type IdentityVerifier,
} from './provider-types.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  exp: z.number(),
  nonce: z.string().optional(),
  email: z.string().optional(),
  /** Apple sends a boolean or a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

type Claims = z.infer<typeof claimsSchema>;

interface ProviderOptions {
  /** The provider's JSON Web Key Set. */
  keysUrl: string;
  /** The accepted values of the `aud` claim. */
  clientIds: string[];
}

export function createIdentityVerifier({apple, google}: Record<'apple' | 'google', ProviderOptions>): IdentityVerifier {
  const getAppleKey = createKeyResolver(apple.keysUrl);
  const getGoogleKey = createKeyResolver(google.keysUrl);

  /** The sign-in library sends Apple the SHA-256 of the nonce, so the token alone does not reveal `nonce`. */
  async function verifyAppleToken({identityToken, nonce}: IdentityCredential): Promise<Claims> {
    const claims = await verifyToken(identityToken, getAppleKey, {issuer: APPLE_ISSUER, audience: apple.clientIds});
    if (!nonce || claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
      throw new InvalidCredentialError('the nonce claim of identityToken is not the SHA-256 of nonce');
    }
    return claims;
  }

  /** Google's sign-in library has no nonce option. */
  function verifyGoogleToken({identityToken}: IdentityCredential): Promise<Claims> {
    return verifyToken(identityToken, getGoogleKey, {issuer: GOOGLE_ISSUERS, audience: google.clientIds});
  }

  return {
    async verifyIdentity(credential) {
      const verifyProviderToken = credential.provider === 'apple' ? verifyAppleToken : verifyGoogleToken;
      const {sub, aud, email, email_verified} = await verifyProviderToken(credential);
      return {subject: sub, clientId: aud, email: email && email_verified ? email : null};
    },
  };
}

/** jose caches the key set, and fetches it again for an unknown `kid` at most every 30 s, which covers key rotation. */
function createKeyResolver(keysUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(keysUrl));
  return async (header, token) => {
    try {
      return await getRemoteKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) {
        throw error;
      }
      throw new ProviderUnavailableError(`loading the key set at ${keysUrl} failed`, {cause: error});
    }
  };
}

async function verifyToken(identityToken: string, getKey: JWTVerifyGetKey, options: JWTVerifyOptions): Promise<Claims> {
  try {
    const {payload} = await jwtVerify(identityToken, getKey, {
      ...options,
      algorithms: ['RS256'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof ProviderUnavailableError) {
      throw error;
    }
    throw new InvalidCredentialError('identityToken failed verification', {cause: error});
  }
}
