import {GoogleSignin} from '@react-native-google-signin/google-signin';
import type {SessionRequest} from '@viewing-notes/domain/api/users';

export interface GoogleSettings {
  googleWebClientId: string;
  googleIosClientId: string;
}

function configureGoogle(settings: GoogleSettings): void {
  GoogleSignin.configure({webClientId: settings.googleWebClientId, iosClientId: settings.googleIosClientId});
}

export async function requestGoogleCredential(settings: GoogleSettings): Promise<SessionRequest | null> {
  configureGoogle(settings);
  await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  const {idToken, user} = response.data;
  if (idToken === null) {
    throw new Error('The Google response has no idToken; check GOOGLE_WEB_CLIENT_ID');
  }
  return {provider: 'google', identityToken: idToken, displayName: user.name ?? undefined};
}

export async function signOutOfGoogle(settings: GoogleSettings): Promise<void> {
  // The configuration does not survive a restart, and Android rejects signOut without it.
  configureGoogle(settings);
  await GoogleSignin.signOut();
}

export async function revokeGoogleAccess(settings: GoogleSettings): Promise<void> {
  configureGoogle(settings);
  await GoogleSignin.revokeAccess();
}
