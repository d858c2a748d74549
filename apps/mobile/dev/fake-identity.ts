import type {IdentityService} from '../src/platform/device-services.ts';

/** Issues the tokens that the dev server's fake verifier accepts. Each provider signs in as a different user. */
export function createFakeIdentityService(subject = 'developer'): IdentityService {
  return {
    requestCredential: async (provider) => ({provider, identityToken: `test-token:${subject}`}),
    signOut: async () => {},
    revokeAccess: async () => {},
  };
}
