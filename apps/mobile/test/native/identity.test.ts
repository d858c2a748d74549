import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import {createIdentityService} from '../../src/native/identity.ts';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {performRequest: jest.fn(), Operation: {}, Scope: {}, Error: {CANCELED: '1001'}},
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: {},
    Scope: {},
    Error: {SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR'},
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn()},
}));

const identity = createIdentityService({
  apiBaseUrl: 'https://api.example.com',
  appleServicesId: 'com.example.sign-in',
  googleWebClientId: 'web-client',
  googleIosClientId: 'ios-client',
});

beforeEach(() => jest.clearAllMocks());

describe('Apple on iOS', () => {
  const authorization = {identityToken: 'token', authorizationCode: 'code', fullName: null};

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    appleAuth.performRequest.mockResolvedValue(authorization);
  });

  test('returns the token, the authorization code and the raw nonce', async () => {
    const credential = await identity.requestCredential('apple');

    const [{nonce}] = appleAuth.performRequest.mock.lastCall;
    expect(credential).toEqual({provider: 'apple', identityToken: 'token', authorizationCode: 'code', nonce});
  });

  test('uses a new nonce for each request', async () => {
    const firstCredential = await identity.requestCredential('apple');
    const secondCredential = await identity.requestCredential('apple');

    expect(secondCredential.nonce).not.toBe(firstCredential.nonce);
  });

  test.each([
    ['小明', '王', '王小明'],
    ['Amy', 'Chen', 'Amy Chen'],
    ['Amy', null, 'Amy'],
    [null, null, undefined],
  ])('formats given name %s and family name %s as %s', async (givenName, familyName, expected) => {
    appleAuth.performRequest.mockResolvedValue({...authorization, fullName: {givenName, familyName}});

    expect((await identity.requestCredential('apple')).displayName).toBe(expected);
  });

  test('returns null when the user cancels', async () => {
    appleAuth.performRequest.mockRejectedValue(Object.assign(new Error('Canceled'), {code: '1001'}));

    expect(await identity.requestCredential('apple')).toBeNull();
  });

  test('rejects when Apple fails', async () => {
    appleAuth.performRequest.mockRejectedValue(Object.assign(new Error('Failed'), {code: '1004'}));

    await expect(identity.requestCredential('apple')).rejects.toThrow('Failed');
  });
});

describe('Apple on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    appleAuthAndroid.signIn.mockResolvedValue({id_token: 'token', code: 'code'});
  });

  test('uses the Services ID and the return URL of the API', async () => {
    await identity.requestCredential('apple');

    expect(appleAuthAndroid.configure.mock.lastCall).toMatchObject([
      {clientId: 'com.example.sign-in', redirectUri: 'https://api.example.com/v1/auth/apple/return'},
    ]);
  });

  test('returns the token, the authorization code and the raw nonce', async () => {
    const credential = await identity.requestCredential('apple');

    const [{nonce}] = appleAuthAndroid.configure.mock.lastCall;
    expect(credential).toEqual({provider: 'apple', identityToken: 'token', authorizationCode: 'code', nonce});
  });

  test('returns null when the user cancels', async () => {
    appleAuthAndroid.signIn.mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));

    expect(await identity.requestCredential('apple')).toBeNull();
  });

  test('rejects a response without a token', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({id_token: '', code: 'code'});

    await expect(identity.requestCredential('apple')).rejects.toThrow('identityToken');
  });
});

describe('Google', () => {
  test('returns the token and the name', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'success', data: {idToken: 'token', user: {name: 'Amy Chen'}}});

    expect(await identity.requestCredential('google')).toEqual({
      provider: 'google',
      identityToken: 'token',
      displayName: 'Amy Chen',
    });
  });

  test('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

    expect(await identity.requestCredential('google')).toBeNull();
  });

  test('rejects when Google is unreachable', async () => {
    GoogleSignin.signIn.mockRejectedValue(new Error('NETWORK_ERROR'));

    await expect(identity.requestCredential('google')).rejects.toThrow('NETWORK_ERROR');
  });

  test('configures the client for a sign-out that follows a restart', async () => {
    await identity.signOut('google');

    expect(GoogleSignin.configure).toHaveBeenCalledWith({webClientId: 'web-client', iosClientId: 'ios-client'});
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });
});
