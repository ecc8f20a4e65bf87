import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyStore } from '../services/Services';

const SERVICE = 'app.kinworth.backup-key';

export function createKeyStore(): KeyStore {
  return {
    async getKey() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setKey(key) {
      const result = await setGenericPassword('backup', key, {
        service: SERVICE,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        // Automatic backups read the key without a biometric prompt.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setKey: the keychain did not store "${SERVICE}"`);
      }
    },
    async clear() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
