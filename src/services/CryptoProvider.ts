/** The scrypt parameters of backup format 1. */
export const SCRYPT_PARAMETERS = { N: 2 ** 15, r: 8, p: 1 } as const;
export const KEY_BYTE_COUNT = 32;
export const TAG_BYTE_COUNT = 16;

/**
 * The cryptography of backup format 1. Binary values are padded base64. No call
 * blocks the UI, whatever the size of its input.
 */
export interface CryptoProvider {
  generateRandomBytes(byteCount: number): string;
  /** scrypt of the UTF-8 `passphrase`. */
  deriveKey(passphrase: string, salt: string): Promise<string>;
  /** AES-256-GCM of the concatenated UTF-8 chunks, followed by the tag. */
  encrypt(
    plaintextChunks: readonly string[],
    key: string,
    nonce: string,
  ): Promise<string>;
  /** Returns the UTF-8 plaintext, or null when authentication fails. */
  decrypt(
    ciphertext: string,
    key: string,
    nonce: string,
  ): Promise<string | null>;
}
