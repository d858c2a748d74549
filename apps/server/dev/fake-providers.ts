import type {Dependencies} from '../src/dependencies.ts';
import {InvalidCredentialError} from '../src/providers/provider-types.ts';
import {createTokenCipher} from '../src/providers/token-cipher.ts';

const TEST_TOKEN_PATTERN = /^test-token:(.{1,255})$/;

type Providers = Pick<
  Dependencies,
  'identityVerifier' | 'appleTokenClient' | 'tokenCipher' | 'mailer' | 'errorReporter' | 'operator'
>;

/** Replaces Apple, Google, SMTP and Bugsnag. The verifier accepts `test-token:<subject>` for either provider. */
export function createFakeProviders(logEvent: (message: string) => void): Providers {
  return {
    identityVerifier: {
      async verifyIdentity({identityToken}) {
        const subject = TEST_TOKEN_PATTERN.exec(identityToken)?.[1];
        if (subject === undefined) {
          throw new InvalidCredentialError('identityToken must be test-token:<subject>');
        }
        return {subject, email: `${subject}@example.com`, clientId: 'fake-client'};
      },
    },
    appleTokenClient: {
      exchangeAuthorizationCode: async (authorizationCode) => `refresh-token:${authorizationCode}`,
      revokeRefreshToken: async (refreshToken) => logEvent(`Apple token revoked: ${refreshToken}`),
    },
    tokenCipher: createTokenCipher([Buffer.alloc(32)]),
    mailer: {sendMail: async ({recipient, subject}) => logEvent(`Mail to ${recipient}: ${subject}`)},
    errorReporter: {reportError: (_error, {operation}) => logEvent(`Error reported for ${operation}`)},
    operator: {name: 'Example Operator', email: 'support@example.com'},
  };
}
