import {createSecretService} from '../../src/native/secrets.ts';
import {Paths, registerContainerHooks} from './fake-file-system.ts';

jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system.ts'));
jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    setGenericPassword: async (username, password, {service}) =>
      credentialsByService.set(service, {username, password}),
    getGenericPassword: async ({service}) => credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({service}) => credentialsByService.delete(service),
  };
});
registerContainerHooks();

beforeEach(() => createSecretService().setSecret('session', 'token'));

test('returns the latest value of a secret', async () => {
  await createSecretService().setSecret('session', 'next-token');

  expect(await createSecretService().getSecret('session')).toBe('next-token');
});

test('returns null for a deleted secret', async () => {
  await createSecretService().deleteSecret('session');

  expect(await createSecretService().getSecret('session')).toBeNull();
});

test('ignores a secret that the Keychain kept from a previous installation', async () => {
  Paths.document.delete();

  expect(await createSecretService().getSecret('session')).toBeNull();
});
