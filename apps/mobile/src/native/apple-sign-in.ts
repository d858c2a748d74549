import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import type {SessionRequest} from '@viewing-notes/domain/api/users';
import {APPLE_RETURN_PATH} from '@viewing-notes/domain/api/web-pages';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

export interface AppleSettings {
  apiBaseUrl: string;
  appleServicesId: string;
}

interface AppleAuthorization {
  identityToken: string | undefined;
  authorizationCode: string | undefined;
  displayName: string | undefined;
}

const HAN_CHARACTERS_ONLY = /^\p{Script=Han}+$/u;

/** Apple supplies the name only with the first authorization. */
function formatFullName(givenName?: string | null, familyName?: string | null): string | undefined {
  const chineseName = [familyName, givenName].join('');
  const fullName = HAN_CHARACTERS_ONLY.test(chineseName) ? chineseName : [givenName, familyName].join(' ');
  return fullName.trim() || undefined;
}

async function authorizeNatively(nonce: string): Promise<AppleAuthorization | null> {
  try {
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce,
    });
    return {
      identityToken: response.identityToken ?? undefined,
      authorizationCode: response.authorizationCode ?? undefined,
      displayName: formatFullName(response.fullName?.givenName, response.fullName?.familyName),
    };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function authorizeInWebView(nonce: string, settings: AppleSettings): Promise<AppleAuthorization | null> {
  appleAuthAndroid.configure({
    clientId: settings.appleServicesId,
    redirectUri: settings.apiBaseUrl + APPLE_RETURN_PATH,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
    nonce,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    return {
      identityToken: response.id_token,
      authorizationCode: response.code,
      displayName: formatFullName(response.user?.name?.firstName, response.user?.name?.lastName),
    };
  } catch (error) {
    // The Android module reports a cancellation in `message`, not in `code`.
    if (error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}

export async function requestAppleCredential(settings: AppleSettings): Promise<SessionRequest | null> {
  // On both platforms the library sends the nonce's SHA-256 to Apple. The server receives the raw value.
  const nonce = createUuid();
  const authorization = await (Platform.OS === 'ios' ? authorizeNatively(nonce) : authorizeInWebView(nonce, settings));
  if (authorization === null) {
    return null;
  }
  const {identityToken, authorizationCode, displayName} = authorization;
  if (!identityToken) {
    throw new Error('The Apple authorization has no identityToken');
  }
  return {provider: 'apple', identityToken, nonce, authorizationCode, displayName};
}
