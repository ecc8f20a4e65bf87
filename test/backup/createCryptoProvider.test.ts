import nodeCrypto from 'node:crypto';
import { createCryptoProvider } from '../../src/backup/createCryptoProvider';

const provider = createCryptoProvider(nodeCrypto, Buffer);
const key = provider.generateRandomBytes(32);
const nonce = provider.generateRandomBytes(12);

test('decrypts multi-byte characters that span decryption chunks', async () => {
  const plaintext = '€'.repeat(200_000);

  const ciphertext = await provider.encrypt([plaintext, '😀'], key, nonce);

  expect(await provider.decrypt(ciphertext, key, nonce)).toBe(`${plaintext}😀`);
});

test('returns null for another key', async () => {
  const ciphertext = await provider.encrypt(['{}'], key, nonce);
  const otherKey = provider.generateRandomBytes(32);

  expect(await provider.decrypt(ciphertext, otherKey, nonce)).toBeNull();
});

test('returns null for a tag shorter than 16 bytes', async () => {
  const tag = Buffer.from(await provider.encrypt([], key, nonce), 'base64');
  const shortTag = tag.subarray(0, 12).toString('base64');

  expect(await provider.decrypt(shortTag, key, nonce)).toBeNull();
});
