import {File, Paths} from 'expo-file-system';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretService} from '../platform/storage-services.ts';

/** The iOS Keychain outlives an uninstall and this file does not, so it marks the secrets of this installation. */
function getMarkerFile(key: string): File {
  return new File(Paths.document, 'secret-markers', key);
}

export function createSecretService(): SecretService {
  return {
    async getSecret(key) {
      if (!getMarkerFile(key).exists) {
        return null;
      }
      const credentials = await getGenericPassword({service: key});
      return credentials === false ? null : credentials.password;
    },
    async setSecret(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The keychain did not store key ${key}`);
      }
      getMarkerFile(key).create({intermediates: true, overwrite: true});
    },
    async deleteSecret(key) {
      await resetGenericPassword({service: key});
    },
  };
}
