/** The single row of the settings table. A backup holds only `baseCurrency`. */
export interface Settings {
  baseCurrency: string;
  /** When First run or a first restore finished; null before that. */
  startedAt: string | null;
  appLock: boolean;
  backupEnabled: boolean;
  lastBackupAt: string | null;
  lastBackupBytes: number | null;
  driveFileId: string | null;
  /**
   * Base64. Disconnect clears it and a revoked grant does not, so that backup
   * can resume with the same key.
   */
  kdfSalt: string | null;
  /** Incremented by every transaction that changes what a backup holds. */
  revision: number;
  /** The `revision` of the latest upload. Changes are unsent when it is lower. */
  backedUpRevision: number;
  /**
   * The latest `revision` that removed or replaced data in bulk. While it is
   * above `backedUpRevision`, an upload must not overwrite `driveFileId`.
   */
  destructiveRevision: number;
  /** The timestamp of the oldest unsent change. */
  unsentSince: string | null;
}

/** Returns the settings to store with a change to what a backup holds. */
export function advanceRevision(
  settings: Settings,
  now: string,
  isDestructive: boolean,
): Settings {
  const revision = settings.revision + 1;
  return {
    ...settings,
    revision,
    destructiveRevision: isDestructive
      ? revision
      : settings.destructiveRevision,
    unsentSince: settings.unsentSince ?? now,
  };
}
