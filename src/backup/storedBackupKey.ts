import type { KeyStore } from '../services/Services';
import type { BackupKey } from './backupKey';

// The keychain and the database cannot be written atomically, and a file with
// one passphrase's key and another's salt could never be decrypted. The
// keychain item therefore names the salt that its key belongs to.

export function storeBackupKey(
  keyStore: KeyStore,
  { key, salt }: BackupKey,
): Promise<void> {
  return keyStore.setKey(`${salt}:${key}`);
}

/** Returns null unless the keychain holds the key that belongs to `salt`. */
export async function loadBackupKey(
  keyStore: KeyStore,
  salt: string | null,
): Promise<BackupKey | null> {
  const [storedSalt, key] = (await keyStore.getKey())?.split(':') ?? [];
  return key && storedSalt === salt ? { key, salt } : null;
}
