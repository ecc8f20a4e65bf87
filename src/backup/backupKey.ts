import type { CryptoProvider } from '../services/CryptoProvider';

const SALT_BYTE_COUNT = 16;

/** Both values are base64. */
export interface BackupKey {
  readonly key: string;
  readonly salt: string;
}

/** Keyboards compose characters differently. Whitespace is significant. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC');
}

export async function deriveBackupKey(
  cryptoProvider: CryptoProvider,
  passphrase: string,
  salt = cryptoProvider.generateRandomBytes(SALT_BYTE_COUNT),
): Promise<BackupKey> {
  const normalized = normalizePassphrase(passphrase);
  return { key: await cryptoProvider.deriveKey(normalized, salt), salt };
}
