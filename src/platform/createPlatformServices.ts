import AsyncStorage from '@react-native-async-storage/async-storage';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Appearance, Platform } from 'react-native';
import Config from 'react-native-config';
import QuickCrypto, { Buffer } from 'react-native-quick-crypto';
import { version } from '../../package.json';
import { createCryptoProvider } from '../backup/createCryptoProvider';
import { GoogleDriveBackupStore } from '../drive/GoogleDriveBackupStore';
import type { BackupStore } from '../services/BackupStore';
import type { Services } from '../services/Services';
import { createAppLifecycle } from './createAppLifecycle';
import { createAuthenticator } from './createAuthenticator';
import { createDatabaseDirectory } from './createDatabaseDirectory';
import { createFileExchange } from './createFileExchange';
import { createGoogleAuthorizer } from './createGoogleAuthorizer';
import { createKeyStore } from './createKeyStore';
import { createNetworkMonitor } from './createNetworkMonitor';
import { AndroidDatePicker, IosDatePicker } from './DatePickers';
import { readRegionSettings } from './readRegionSettings';

function createBackupStore(): BackupStore {
  return new GoogleDriveBackupStore({
    baseUrl: 'https://www.googleapis.com',
    authorizer: createGoogleAuthorizer(Config.GOOGLE_IOS_CLIENT_ID),
    calculateMd5: text =>
      QuickCrypto.createHash('md5').update(text).digest('hex'),
    timeoutMs: 30_000,
    retryDelaysMs: [1_000, 2_000, 4_000, 8_000],
  });
}

export function createPlatformServices(): Services {
  return {
    appVersion: version,
    authenticator: createAuthenticator(),
    backupStore: createBackupStore(),
    clock: { getNow: () => new Date() },
    crypto: createCryptoProvider(QuickCrypto, Buffer),
    databases: createDatabaseDirectory(defaultDatabaseDirectory),
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    files: createFileExchange(),
    flags: AsyncStorage,
    generateId: () => QuickCrypto.randomUUID(),
    keyStore: createKeyStore(),
    lifecycle: createAppLifecycle(),
    network: createNetworkMonitor(),
    region: readRegionSettings(),
    setAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
  };
}
