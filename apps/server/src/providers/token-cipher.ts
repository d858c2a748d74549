import {createHash} from 'node:crypto';
import {compactDecrypt, CompactEncrypt, type CompactJWEHeaderParameters} from 'jose';
import type {TokenCipher} from './provider-types.ts';

export const TOKEN_KEY_BYTE_LENGTH = 32;
const KEY_ID_LENGTH = 16;

/** AES-256-GCM in JWE format. The first key encrypts; the others only decrypt tokens from before a rotation. */
export function createTokenCipher(keys: readonly Uint8Array[]): TokenCipher {
  const [currentKey] = keys;
  if (currentKey === undefined) {
    throw new RangeError('keys must not be empty');
  }

  function getDecryptionKey({kid}: CompactJWEHeaderParameters): Uint8Array {
    const key = keys.find((candidate) => calculateKeyId(candidate) === kid);
    if (key === undefined) {
      throw new Error(`TOKEN_ENCRYPTION_KEYS lacks the key with ID ${kid}`);
    }
    return key;
  }

  return {
    encryptToken(token) {
      return new CompactEncrypt(Buffer.from(token))
        .setProtectedHeader({alg: 'dir', enc: 'A256GCM', kid: calculateKeyId(currentKey)})
        .encrypt(currentKey);
    },
    async decryptToken(encryptedToken) {
      const {plaintext} = await compactDecrypt(encryptedToken, getDecryptionKey);
      return new TextDecoder().decode(plaintext);
    },
  };
}

function calculateKeyId(key: Uint8Array): string {
  return createHash('sha256').update(key).digest('hex').slice(0, KEY_ID_LENGTH);
}
