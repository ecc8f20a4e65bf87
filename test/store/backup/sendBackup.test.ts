import {
  selectBackupIssue,
  selectIsBackupPending,
} from '../../../src/store/backup/backupSelectors';
import { disconnectBackup } from '../../../src/store/backup/backupSetup';
import { restoreBackup } from '../../../src/store/backup/restoreBackup';
import { sendBackup } from '../../../src/store/backup/sendBackup';
import { commitEdit } from '../../../src/store/household/commitEdit';
import { eraseAllData } from '../../../src/store/session/eraseAllData';
import { createTables } from '../../backup/backupFixtures';
import { decryptWithNode } from '../../backup/referenceCipher';
import {
  addAccount,
  createBackedUpStore,
  PASSPHRASE,
  setPassphrase,
  waitUntil,
} from './backupActions';

function listAccountNames(file, passphrase = PASSPHRASE) {
  return decryptWithNode(file.content, passphrase).accounts.map(
    account => account.name,
  );
}

/** Starts a backup, and returns a function that lets its upload finish. */
async function startPausedUpload({ store, services: { backupStore } }) {
  const callCount = backupStore.calls.length;
  const resumeCalls = backupStore.pauseCalls();
  const backup = store.dispatch(sendBackup());
  await waitUntil(() => backupStore.calls.length > callCount);
  return () => {
    resumeCalls();
    return backup;
  };
}

describe('the uploaded file', () => {
  test('holds the household and the currency, and no device setting', async () => {
    const tables = createTables(1);
    const { services } = await createBackedUpStore({
      tables,
      settings: { baseCurrency: 'EUR', appLock: true },
    });

    const [file] = services.backupStore.files;

    expect(decryptWithNode(file.content, PASSPHRASE)).toEqual({
      schemaVersion: 1,
      settings: { baseCurrency: 'EUR' },
      ...tables,
    });
  });

  test('is named by its date alone', async () => {
    const { services } = await createBackedUpStore();

    expect(services.backupStore.files[0].name).toBe(
      'kinworth-backup-2027-01-11.json',
    );
  });

  test('is recorded with its id and size', async () => {
    const { services, readSettings } = await createBackedUpStore();

    const [file] = services.backupStore.files;

    expect(await readSettings()).toMatchObject({
      driveFileId: file.id,
      lastBackupBytes: file.byteCount,
      unsentSince: null,
    });
  });
});

describe('updating or starting a file', () => {
  test('updates its own file after an ordinary edit', async () => {
    const { store, services } = await createBackedUpStore();

    await addAccount(store);
    await store.dispatch(sendBackup());

    expect(
      services.backupStore.files.map(file => listAccountNames(file)),
    ).toEqual([['Broker', 'Savings']]);
  });

  test('starts a file in a new calendar month', async () => {
    const { store, services } = await createBackedUpStore();

    services.clock.setToday('2027-02-01');
    await store.dispatch(sendBackup());

    expect(services.backupStore.files.map(file => file.name)).toEqual([
      'kinworth-backup-2027-02-01.json',
      'kinworth-backup-2027-01-11.json',
    ]);
  });

  test('starts a file after a holding is deleted', async () => {
    const { store, services } = await createBackedUpStore();
    const [firstFile] = services.backupStore.files;

    await store.dispatch(
      commitEdit(({ holdings }) => ({ deleted: { holdings } })),
    );
    await store.dispatch(sendBackup());

    expect(services.backupStore.files).toEqual([expect.anything(), firstFile]);
  });

  test('starts a file after a restore', async () => {
    const { store, services } = await createBackedUpStore();
    const content = { baseCurrency: 'USD', tables: createTables(1, 'Other') };

    await store.dispatch(restoreBackup(content, () => {}));
    await store.dispatch(sendBackup());

    expect(
      services.backupStore.files.map(file => listAccountNames(file)),
    ).toEqual([['Other'], ['Broker']]);
  });

  test('starts a file with a new salt after a passphrase change', async () => {
    const { store, services } = await createBackedUpStore();

    await setPassphrase(store, 'another passphrase');

    const [newFile, oldFile] = services.backupStore.files;
    expect(listAccountNames(newFile, 'another passphrase')).toEqual(['Broker']);
    expect(listAccountNames(oldFile, PASSPHRASE)).toEqual(['Broker']);
    expect(JSON.parse(newFile.content).salt).not.toBe(
      JSON.parse(oldFile.content).salt,
    );
  });

  test('keeps the earlier backup when every account is deleted', async () => {
    const { store, services } = await createBackedUpStore();
    const earlierFiles = services.backupStore.files;

    await store.dispatch(
      commitEdit(({ accounts, holdings }) => ({
        deleted: { accounts, holdings },
      })),
    );
    await store.dispatch(sendBackup());

    expect(services.backupStore.files).toEqual(earlierFiles);
  });

  test("never updates another installation's file", async () => {
    const drive = new Map();
    const first = await createBackedUpStore({ drive });
    const second = await createBackedUpStore({ drive });

    await addAccount(first.store, 'First');
    await first.store.dispatch(sendBackup());
    await addAccount(second.store, 'Second');
    await second.store.dispatch(sendBackup());

    expect([...drive.values()].map(file => listAccountNames(file))).toEqual([
      ['Broker', 'First'],
      ['Broker', 'Second'],
    ]);
  });
});

describe('during an upload', () => {
  test('an edit stays unsent', async () => {
    const device = await createBackedUpStore();
    const finishUpload = await startPausedUpload(device);

    await addAccount(device.store);
    await finishUpload();

    expect(selectIsBackupPending(device.store.getState())).toBe(true);
  });

  test('a deletion still starts a new file', async () => {
    const device = await createBackedUpStore();
    const finishUpload = await startPausedUpload(device);

    await device.store.dispatch(
      commitEdit(({ holdings }) => ({ deleted: { holdings } })),
    );
    await finishUpload();
    await device.store.dispatch(sendBackup());

    expect(device.services.backupStore.files).toHaveLength(2);
  });

  test('a second backup does not start', async () => {
    const device = await createBackedUpStore();
    const finishUpload = await startPausedUpload(device);

    expect(await device.store.dispatch(sendBackup())).toBe(false);
    await finishUpload();
  });

  test.each([
    ['Disconnect', disconnectBackup],
    ['Erase', eraseAllData],
  ])('%s leaves no file id and no notice', async (_name, createThunk) => {
    const device = await createBackedUpStore();
    const finishUpload = await startPausedUpload(device);

    await device.store.dispatch(createThunk());
    device.services.backupStore.hasGrant = true;
    await finishUpload();

    expect((await device.readSettings()).driveFileId).toBeNull();
    expect(selectBackupIssue(device.store.getState())).toBeNull();
  });
});

describe('failures', () => {
  test.each([
    'unavailable',
    'storageFull',
    'blockedByAdministrator',
    'damagedTransfer',
  ])('"%s" keeps backup on and the change unsent', async failure => {
    const { store, services } = await createBackedUpStore();
    await addAccount(store);

    services.backupStore.failure = failure;
    await store.dispatch(sendBackup());

    expect(selectBackupIssue(store.getState())).toBe(failure);
    expect(selectIsBackupPending(store.getState())).toBe(true);
  });

  test('a revoked grant turns backup off, with a notice after a restart', async () => {
    const { store, services, restart, readSettings } =
      await createBackedUpStore();

    services.backupStore.revokeGrant();
    await store.dispatch(sendBackup());

    expect((await readSettings()).backupEnabled).toBe(false);
    expect(selectBackupIssue((await restart()).getState())).toBe('revoked');
  });

  test('a failed settings write shows a notice and does not block the app', async () => {
    const { store, services } = await createBackedUpStore();

    services.databases.isFailingWrites = true;
    await store.dispatch(sendBackup());

    expect(selectBackupIssue(store.getState())).toBe('deviceStorage');
    expect(store.getState().session.hasWriteFailure).toBe(false);
  });

  test('a key that belongs to another salt counts as missing', async () => {
    const { store, services } = await createBackedUpStore();
    const otherDevice = await createBackedUpStore();

    services.keyStore.key = otherDevice.services.keyStore.key;
    await store.dispatch(sendBackup());

    expect(selectBackupIssue(store.getState())).toBe('missingKey');
  });
});
