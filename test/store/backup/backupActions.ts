import { selectBackupProgress } from '../../../src/store/backup/backupSelectors';
import { createKey, enableBackup } from '../../../src/store/backup/backupSetup';
import { connectDrive } from '../../../src/store/backup/driveAccess';
import { commitEdit } from '../../../src/store/household/commitEdit';
import { createTables } from '../../backup/backupFixtures';
import { createTestStore } from '../../support/createTestStore';
import { createAccount } from '../../support/factories';

export const PASSPHRASE = 'correct horse battery';

export async function waitUntil(condition) {
  while (!condition()) {
    await new Promise(resolve => setImmediate(resolve));
  }
}

export function waitForBackupEnd(store) {
  return waitUntil(() => selectBackupProgress(store.getState()) === null);
}

export async function setPassphrase(store, passphrase = PASSPHRASE) {
  await store.dispatch(connectDrive());
  await store.dispatch(
    enableBackup(await store.dispatch(createKey(passphrase))),
  );
  await waitForBackupEnd(store);
}

/** Returns a device that has sent its first backup, of two holdings. */
export async function createBackedUpStore(options = {}) {
  const device = await createTestStore({ tables: createTables(2), ...options });
  await setPassphrase(device.store);
  return device;
}

export function addAccount(store, name = 'Savings') {
  return store.dispatch(
    commitEdit(() => ({ saved: { accounts: [createAccount({ name })] } })),
  );
}
