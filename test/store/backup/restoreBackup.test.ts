import { writeFileSync } from 'node:fs';
import {
  getUnreadableFileName,
  MAIN_DATABASE_FILE_NAME,
  UNDO_DATABASE_FILE_NAME,
} from '../../../src/database/fileNames';
import { selectUndoTimestamps } from '../../../src/store/backup/backupSelectors';
import { restoreBackup } from '../../../src/store/backup/restoreBackup';
import {
  openUndoCopy,
  refreshUndoCopies,
} from '../../../src/store/backup/undoCopies';
import {
  selectHousehold,
  selectLoadStatus,
} from '../../../src/store/selectors';
import { eraseAllData } from '../../../src/store/session/eraseAllData';
import {
  createPlaintextDocument,
  createTables,
  toBackupContent,
} from '../../backup/backupFixtures';
import { createTestStore } from '../../support/createTestStore';
import { addAccount } from './backupActions';

const content = {
  ...toBackupContent(createPlaintextDocument()),
  baseCurrency: 'EUR',
};

function restore(store, restoredContent = content) {
  return store.dispatch(restoreBackup(restoredContent, () => {}));
}

function openUndoCopies(store) {
  return Promise.all(
    selectUndoTimestamps(store.getState()).map(timestamp =>
      store.dispatch(openUndoCopy(timestamp, () => {})),
    ),
  );
}

function listFileNames({ databaseFiles }) {
  return Object.keys(databaseFiles.readFiles());
}

describe('a restore', () => {
  test('replaces the six tables', async () => {
    const { store, readTables } = await createTestStore({
      tables: createTables(3),
    });

    await restore(store);

    expect(await readTables()).toEqual(content.tables);
  });

  test('shows the household that the next launch loads', async () => {
    const { store, restart } = await createTestStore();

    await restore(store);

    expect(selectHousehold(store.getState())).toEqual(
      selectHousehold((await restart()).getState()),
    );
  });

  test("takes the backup's currency and keeps the device's settings", async () => {
    const { store, readSettings } = await createTestStore({
      settings: { appLock: true },
    });

    await restore(store);

    expect(await readSettings()).toMatchObject({
      baseCurrency: 'EUR',
      appLock: true,
      backupEnabled: false,
    });
  });

  test('completes First run', async () => {
    const { store, readSettings } = await createTestStore({ isFirstRun: true });

    await restore(store);

    expect((await readSettings()).startedAt).not.toBeNull();
  });

  test('keeps an edit that was saved while it started in the undo copy', async () => {
    const { store } = await createTestStore();

    await Promise.all([restore(store), addAccount(store, 'Savings')]);

    const [undoCopy] = await openUndoCopies(store);
    expect(undoCopy.tables.accounts).toMatchObject([{ name: 'Savings' }]);
  });

  test('leaves no other file when it replaces nothing', async () => {
    const { store, services } = await createTestStore();

    await restore(store);

    expect(listFileNames(services)).toEqual([MAIN_DATABASE_FILE_NAME]);
  });

  test('leaves the complete old data when any one statement fails', async () => {
    const tables = createTables(3);
    const { store, services, readTables, readSettings } = await createTestStore(
      { tables },
    );
    const settings = await readSettings();
    const household = selectHousehold(store.getState());

    let failureCount = 0;
    while (true) {
      services.databases.failStatementAt(failureCount);
      if (
        await restore(store).then(
          () => true,
          () => false,
        )
      ) {
        break;
      }
      failureCount += 1;
      expect(await readTables()).toEqual(tables);
      expect(await readSettings()).toEqual(settings);
      expect(selectHousehold(store.getState())).toBe(household);
      expect(listFileNames(services)).toEqual([MAIN_DATABASE_FILE_NAME]);
    }

    expect(failureCount).toBeGreaterThan(30);
    expect(await readTables()).toEqual(content.tables);
  });
});

describe('undo copies', () => {
  test('keep the data that each restore replaced, newest first', async () => {
    const originalTables = createTables(40);
    const wrongTables = createTables(2);
    const { store } = await createTestStore({ tables: originalTables });

    await restore(store, { baseCurrency: 'CHF', tables: wrongTables });
    await restore(store);

    expect(await openUndoCopies(store)).toEqual([
      { baseCurrency: 'CHF', tables: wrongTables },
      { baseCurrency: 'USD', tables: originalTables },
    ]);
  });

  test('remain on the 30th day', async () => {
    const { store, services, restart } = await createTestStore({
      tables: createTables(1),
    });
    await restore(store);

    services.clock.setToday('2027-02-10');
    const laterStore = await restart();
    await laterStore.dispatch(refreshUndoCopies());

    expect(await openUndoCopies(laterStore)).toHaveLength(1);
  });

  test('are deleted after 30 days', async () => {
    const { store, services } = await createTestStore({
      tables: createTables(1),
    });
    await restore(store);

    services.clock.setToday('2027-02-11');
    await store.dispatch(refreshUndoCopies());

    expect(selectUndoTimestamps(store.getState())).toEqual([]);
    expect(listFileNames(services)).not.toContain(UNDO_DATABASE_FILE_NAME);
  });

  test('leave no name in any file after Erase', async () => {
    const { store, services } = await createTestStore({
      tables: createTables(1, 'Replaced account'),
    });
    await restore(store);

    await store.dispatch(eraseAllData());

    const files = Object.values(services.databaseFiles.readFiles());
    expect(Buffer.concat(files).includes('Replaced account')).toBe(false);
  });
});

describe.each([
  [
    'unreadable',
    async ({ databaseFiles }) =>
      writeFileSync(
        databaseFiles.getFilePath(MAIN_DATABASE_FILE_NAME),
        'not a database'.repeat(100),
      ),
  ],
  [
    'newerSchema',
    async ({ databaseFiles }) => {
      const database = await databaseFiles.open(MAIN_DATABASE_FILE_NAME);
      await database.execAsync('PRAGMA user_version = 99');
      await database.closeAsync();
    },
  ],
])('with a database that is %s', (_name, beforeLaunch) => {
  test('a restore sets the old file aside unchanged', async () => {
    const { store, services, readTables } = await createTestStore({
      beforeLaunch,
    });
    const oldFiles = services.databaseFiles.readFiles();

    await restore(store);

    const newFiles = services.databaseFiles.readFiles();
    expect(newFiles[getUnreadableFileName(0)]).toEqual(
      oldFiles[MAIN_DATABASE_FILE_NAME],
    );
    expect(await readTables()).toEqual(content.tables);
    expect(selectLoadStatus(store.getState())).toBe('ready');
  });

  test('a second restore keeps the file that the first set aside', async () => {
    const { store, services, restart } = await createTestStore({
      beforeLaunch,
    });
    const oldFiles = services.databaseFiles.readFiles();
    await restore(store);
    await beforeLaunch(services);

    await restore(await restart());

    expect(services.databaseFiles.readFiles()).toMatchObject({
      [getUnreadableFileName(0)]: oldFiles[MAIN_DATABASE_FILE_NAME],
      [getUnreadableFileName(1)]: expect.any(Buffer),
    });
  });

  test('a failed restore changes no file', async () => {
    const { store, services } = await createTestStore({ beforeLaunch });
    const oldFiles = services.databaseFiles.readFiles();

    services.databases.isFailingWrites = true;

    await expect(restore(store)).rejects.toThrow();
    expect(services.databaseFiles.readFiles()).toEqual(oldFiles);
  });
});
