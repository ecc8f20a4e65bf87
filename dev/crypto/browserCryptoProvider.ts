import { scryptAsync } from '@noble/hashes/scrypt.js';
import { forEachChunk } from '../../src/backup/forEachChunk';
import {
  KEY_BYTE_COUNT,
  SCRYPT_PARAMETERS,
  type CryptoProvider,
} from '../../src/services/CryptoProvider';

/** A multiple of 4, so that each chunk of base64 decodes on its own. */
const CHUNK_LENGTH = 128 * 1024;

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

async function decodeLargeBase64(text: string): Promise<ArrayBuffer> {
  const chunks: BlobPart[] = [];
  await forEachChunk(text.length, CHUNK_LENGTH, (start, end) =>
    chunks.push(decodeBase64(text.slice(start, end))),
  );
  return new Blob(chunks).arrayBuffer();
}

/** For salts, nonces and keys. Large values go through `encodeLargeBase64`. */
function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

/** FileReader encodes off the main thread. */
function encodeLargeBase64(bytes: ArrayBuffer): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([bytes]));
  });
}

function importKey(key: string, usage: 'encrypt' | 'decrypt') {
  const bytes = decodeBase64(key);
  return crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, [usage]);
}

function createAlgorithm(nonce: string) {
  return { name: 'AES-GCM', iv: decodeBase64(nonce) };
}

/** Real scrypt and AES-GCM, so the preview's backup files open on a phone. */
export const browserCryptoProvider: CryptoProvider = {
  generateRandomBytes(byteCount) {
    return encodeBase64(crypto.getRandomValues(new Uint8Array(byteCount)));
  },

  async deriveKey(passphrase, salt) {
    const saltBytes = decodeBase64(salt);
    const options = { ...SCRYPT_PARAMETERS, dkLen: KEY_BYTE_COUNT };
    return encodeBase64(await scryptAsync(passphrase, saltBytes, options));
  },

  async encrypt(plaintextChunks, key, nonce) {
    const ciphertext = await crypto.subtle.encrypt(
      createAlgorithm(nonce),
      await importKey(key, 'encrypt'),
      await new Blob([...plaintextChunks]).arrayBuffer(),
    );
    return encodeLargeBase64(ciphertext);
  },

  async decrypt(ciphertext, key, nonce) {
    const algorithm = createAlgorithm(nonce);
    const cryptoKey = await importKey(key, 'decrypt');
    const bytes = await decodeLargeBase64(ciphertext);
    return crypto.subtle.decrypt(algorithm, cryptoKey, bytes).then(
      plaintext => new TextDecoder().decode(plaintext),
      () => null,
    );
  },
};
