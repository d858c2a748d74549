import {randomBytes} from 'node:crypto';
import {expect, test} from 'vitest';
import {createTokenCipher} from '../../src/providers/token-cipher.ts';

const oldKey = randomBytes(32);
const newKey = randomBytes(32);

test('encrypts the same token differently each time', async () => {
  const cipher = createTokenCipher([oldKey]);

  expect(await cipher.encryptToken('refresh-token')).not.toBe(await cipher.encryptToken('refresh-token'));
});

test('decrypts a token from before a key rotation', async () => {
  const encryptedToken = await createTokenCipher([oldKey]).encryptToken('refresh-token');

  expect(await createTokenCipher([newKey, oldKey]).decryptToken(encryptedToken)).toBe('refresh-token');
});

test('encrypts with the first key', async () => {
  const encryptedToken = await createTokenCipher([newKey, oldKey]).encryptToken('refresh-token');

  expect(await createTokenCipher([newKey]).decryptToken(encryptedToken)).toBe('refresh-token');
});

test("names the setting when a token's key was removed", async () => {
  const encryptedToken = await createTokenCipher([oldKey]).encryptToken('refresh-token');

  await expect(createTokenCipher([newKey]).decryptToken(encryptedToken)).rejects.toThrow('TOKEN_ENCRYPTION_KEYS');
});

test('rejects a modified ciphertext', async () => {
  const cipher = createTokenCipher([oldKey]);
  const segments = (await cipher.encryptToken('refresh-token')).split('.');
  const modifiedToken = segments.with(3, randomBytes(13).toString('base64url')).join('.');

  await expect(cipher.decryptToken(modifiedToken)).rejects.toThrow('decryption operation failed');
});
