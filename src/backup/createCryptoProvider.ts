import {
  KEY_BYTE_COUNT,
  SCRYPT_PARAMETERS,
  TAG_BYTE_COUNT,
  type CryptoProvider,
} from '../services/CryptoProvider';
import { forEachInSlices } from '../services/forEachInSlices';
import { forEachChunk } from './forEachChunk';

const ALGORITHM = 'aes-256-gcm';
const CIPHER_OPTIONS = { authTagLength: TAG_BYTE_COUNT };
/** The parameters need 32 MiB plus overhead, which exceeds the default limit. */
const SCRYPT_OPTIONS = { ...SCRYPT_PARAMETERS, maxmem: 64 * 1024 * 1024 };
/** A multiple of 4, so that each chunk of base64 decodes on its own. */
const CHUNK_LENGTH = 128 * 1024;

interface BufferInstance<Bytes> {
  readonly length: number;
  subarray(start: number, end?: number): Bytes;
  toString(encoding: 'base64'): string;
}

interface BufferClass<Bytes> {
  from(text: string, encoding: 'base64'): Bytes;
  concat(buffers: Bytes[]): Bytes;
}

/** The part of Node's crypto API that react-native-quick-crypto also has. */
interface CryptoModule<Bytes> {
  randomBytes(byteCount: number): Bytes;
  scrypt(
    passphrase: string,
    salt: Bytes,
    keyByteCount: number,
    options: typeof SCRYPT_OPTIONS,
    callback: (error: Error | null, key?: Bytes) => void,
  ): void;
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Bytes,
    nonce: Bytes,
    options: typeof CIPHER_OPTIONS,
  ): {
    update(plaintext: string, inputEncoding: 'utf8'): Bytes;
    final(): Bytes;
    getAuthTag(): Bytes;
  };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Bytes,
    nonce: Bytes,
    options: typeof CIPHER_OPTIONS,
  ): {
    setAuthTag(tag: Bytes): unknown;
    update(data: Bytes, inputEncoding: 'binary', encoding: 'utf8'): string;
    final(encoding: 'utf8'): string;
  };
}

/** `bufferClass` is a parameter because Hermes has no global `Buffer`. */
export function createCryptoProvider<Bytes extends BufferInstance<Bytes>>(
  cryptoModule: CryptoModule<NoInfer<Bytes>>,
  bufferClass: BufferClass<Bytes>,
): CryptoProvider {
  const decodeBase64 = (text: string) => bufferClass.from(text, 'base64');

  /** The phone's Buffer copies the decoded bytes one by one in JavaScript. */
  async function decodeLargeBase64(text: string): Promise<Bytes> {
    const buffers: Bytes[] = [];
    await forEachChunk(text.length, CHUNK_LENGTH, (start, end) =>
      buffers.push(decodeBase64(text.slice(start, end))),
    );
    return bufferClass.concat(buffers);
  }

  return {
    generateRandomBytes(byteCount) {
      return cryptoModule.randomBytes(byteCount).toString('base64');
    },

    deriveKey(passphrase, salt) {
      return new Promise((resolve, reject) => {
        cryptoModule.scrypt(
          passphrase,
          decodeBase64(salt),
          KEY_BYTE_COUNT,
          SCRYPT_OPTIONS,
          (error, key) =>
            key ? resolve(key.toString('base64')) : reject(error),
        );
      });
    },

    async encrypt(plaintextChunks, key, nonce) {
      const cipher = cryptoModule.createCipheriv(
        ALGORITHM,
        decodeBase64(key),
        decodeBase64(nonce),
        CIPHER_OPTIONS,
      );
      const buffers: Bytes[] = [];
      await forEachInSlices(plaintextChunks, chunk =>
        buffers.push(cipher.update(chunk, 'utf8')),
      );
      buffers.push(cipher.final(), cipher.getAuthTag());
      return bufferClass.concat(buffers).toString('base64');
    },

    async decrypt(ciphertext, key, nonce) {
      const bytes = await decodeLargeBase64(ciphertext);
      const tagOffset = bytes.length - TAG_BYTE_COUNT;
      if (tagOffset < 0) {
        return null;
      }
      const decipher = cryptoModule.createDecipheriv(
        ALGORITHM,
        decodeBase64(key),
        decodeBase64(nonce),
        CIPHER_OPTIONS,
      );
      decipher.setAuthTag(bytes.subarray(tagOffset));

      const chunks: string[] = [];
      await forEachChunk(tagOffset, CHUNK_LENGTH, (start, end) =>
        chunks.push(
          decipher.update(bytes.subarray(start, end), 'binary', 'utf8'),
        ),
      );
      try {
        chunks.push(decipher.final('utf8'));
      } catch {
        // `final` throws when the tag does not match. Its message is not stable.
        return null;
      }
      return chunks.join('');
    },
  };
}
