import type { AuthenticationResult } from '../../src/services/Authenticator';
import type { BackupStoreFailure } from '../../src/services/BackupStore';
import type { PreviewServices } from './services/createPreviewServices';
import { CONDITIONS_KEY } from './storageKeys';

const SLOW_DRIVE_DELAY_MS = 4000;

/** How the stand-ins behave. Lasts as long as the browser tab. */
export interface Conditions {
  isOffline: boolean;
  isDriveSlow: boolean;
  isDriveAccessDenied: boolean;
  driveFailure: BackupStoreFailure | 'none';
  authenticationResult: AuthenticationResult;
  isFailingWrites: boolean;
  isFailingOpen: boolean;
  isFailingFiles: boolean;
}

const DEFAULT_CONDITIONS: Conditions = {
  isOffline: false,
  isDriveSlow: false,
  isDriveAccessDenied: false,
  driveFailure: 'none',
  authenticationResult: 'authenticated',
  isFailingWrites: false,
  isFailingOpen: false,
  isFailingFiles: false,
};

export function readConditions(): Conditions {
  return {
    ...DEFAULT_CONDITIONS,
    ...JSON.parse(sessionStorage.getItem(CONDITIONS_KEY) ?? '{}'),
  };
}

/** Stores the conditions with `patch`, applies them and returns them. */
export function applyConditions(
  { authenticator, backupStore, databases, files, network }: PreviewServices,
  patch: Partial<Conditions> = {},
): Conditions {
  const conditions = { ...readConditions(), ...patch };
  sessionStorage.setItem(CONDITIONS_KEY, JSON.stringify(conditions));

  network.isOnline = !conditions.isOffline;
  backupStore.delayMs = conditions.isDriveSlow ? SLOW_DRIVE_DELAY_MS : 0;
  backupStore.isAccessDenied = conditions.isDriveAccessDenied;
  backupStore.failure =
    conditions.driveFailure === 'none' ? null : conditions.driveFailure;
  authenticator.result = conditions.authenticationResult;
  databases.isFailingWrites = conditions.isFailingWrites;
  databases.isFailingOpen = conditions.isFailingOpen;
  files.isFailing = conditions.isFailingFiles;
  return conditions;
}
