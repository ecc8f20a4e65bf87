import type { FlagStore } from '../../services/Services';

// A copy of `Settings.appLock`, read only when the database cannot be opened.
// The app shows no data in that state, so neither function rejects.

const APP_LOCK_KEY = 'appLock';

export async function writeAppLockFlag(
  flags: FlagStore,
  appLock: boolean,
): Promise<void> {
  await flags.setItem(APP_LOCK_KEY, String(appLock)).catch(() => undefined);
}

export async function readAppLockFlag(flags: FlagStore): Promise<boolean> {
  return (await flags.getItem(APP_LOCK_KEY).catch(() => null)) === 'true';
}
