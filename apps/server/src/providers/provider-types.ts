import type {SessionRequest} from '@viewing-notes/domain/api/users';

/** The provider refuses the identity token or authorization code. Repeating the request cannot succeed. */
export class InvalidCredentialError extends Error {
  override name = 'InvalidCredentialError';
}

/** The provider is unreachable, fails, or refuses this server's own credentials. A later attempt can succeed. */
export class ProviderUnavailableError extends Error {
  override name = 'ProviderUnavailableError';
}

/** The mail server permanently refuses the recipient's address. */
export class RecipientRejectedError extends Error {
  override name = 'RecipientRejectedError';
}

export type IdentityCredential = Pick<SessionRequest, 'provider' | 'identityToken' | 'nonce'>;

export interface VerifiedIdentity {
  /** The token's `sub` claim. With the provider, it identifies the user. */
  subject: string;
  /** Null unless the provider supplies a verified address. */
  email: string | null;
  /** The token's `aud` claim. For Apple, the bundle ID on iOS and the Services ID on Android. */
  clientId: string;
}

export interface IdentityVerifier {
  /** Rejects with InvalidCredentialError or ProviderUnavailableError. */
  verifyIdentity(credential: IdentityCredential): Promise<VerifiedIdentity>;
}

export interface AppleTokenClient {
  /**
   * Resolves with the refresh token of `identity`. Rejects with InvalidCredentialError, also for another subject's
   * code, or with ProviderUnavailableError.
   */
  exchangeAuthorizationCode(authorizationCode: string, identity: VerifiedIdentity): Promise<string>;
  /** Also succeeds for a token that is already revoked. Rejects with ProviderUnavailableError. */
  revokeRefreshToken(refreshToken: string, clientId: string): Promise<void>;
}

/** Encrypts Apple refresh tokens for storage. */
export interface TokenCipher {
  encryptToken(token: string): Promise<string>;
  decryptToken(encryptedToken: string): Promise<string>;
}

export interface MailMessage {
  recipient: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with RecipientRejectedError or ProviderUnavailableError. Neither contains the recipient. */
  sendMail(message: MailMessage): Promise<void>;
}

export interface ErrorContext {
  /** A route pattern such as `GET /v1/notes/:noteId`, or a job name. Never a URL. */
  operation: string;
  userId?: string;
}

export interface ErrorReporter {
  /** Never throws. */
  reportError(error: unknown, context: ErrorContext): void;
}
