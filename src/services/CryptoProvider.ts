/** The cryptography of backup format 1. Binary values are padded base64. */
export interface CryptoProvider {
  generateRandomBytes(byteCount: number): string;
  /** scrypt (N = 2^15, r = 8, p = 1, 32 bytes) of the UTF-8 `passphrase`. */
  deriveKey(passphrase: string, salt: string): Promise<string>;
  /**
   * AES-256-GCM of the concatenated UTF-8 chunks, followed by the 16-byte tag.
   * The caller can yield to the UI between chunks.
   */
  encrypt(
    plaintextChunks: AsyncIterable<string>,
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
