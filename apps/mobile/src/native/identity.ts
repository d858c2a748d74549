import type {IdentityService} from '../platform/device-services.ts';
import {requestAppleCredential, type AppleSettings} from './apple-sign-in.ts';
import {requestGoogleCredential, revokeGoogleAccess, signOutOfGoogle, type GoogleSettings} from './google-sign-in.ts';

export function createIdentityService(settings: AppleSettings & GoogleSettings): IdentityService {
  return {
    requestCredential(provider) {
      return provider === 'apple' ? requestAppleCredential(settings) : requestGoogleCredential(settings);
    },
    async revokeAccess(provider) {
      // The server revokes Apple's token.
      if (provider === 'google') {
        await revokeGoogleAccess(settings);
      }
    },
    async signOut(provider) {
      // Apple has no client-side sign-out.
      if (provider === 'google') {
        await signOutOfGoogle(settings);
      }
    },
  };
}
