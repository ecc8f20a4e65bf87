import type { RegionSettings } from '../domain/regionSettings';
import type { Authenticator } from './Authenticator';
import type { BackupStore } from './BackupStore';
import type { CryptoProvider } from './CryptoProvider';
import type { DatePicker } from './DatePicker';
import type { FileExchange } from './FileExchange';
import type { DatabaseDirectory } from './SqlDatabase';

export interface Clock {
  getNow(): Date;
}

export type AppActivity = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  subscribe(listener: (activity: AppActivity) => void): () => void;
}

/** Small device preferences. Never holds household data. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

/** Keeps the derived backup key in the device's keychain. */
export interface KeyStore {
  getKey(): Promise<string | null>;
  setKey(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reads the connection state without sending a request. */
  isConnected(): Promise<boolean>;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  readonly appVersion: string;
  readonly authenticator: Authenticator;
  readonly backupStore: BackupStore;
  readonly clock: Clock;
  readonly crypto: CryptoProvider;
  readonly databases: DatabaseDirectory;
  readonly DatePicker: DatePicker;
  readonly files: FileExchange;
  readonly flags: FlagStore;
  /** Returns a random UUID. */
  readonly generateId: () => string;
  readonly keyStore: KeyStore;
  readonly lifecycle: AppLifecycle;
  readonly network: NetworkMonitor;
  readonly region: RegionSettings;
  /** Makes the system's dialogs and keyboard follow the chosen appearance. */
  readonly setAppearance: (appearance: 'system' | 'light' | 'dark') => void;
}
