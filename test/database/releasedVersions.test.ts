import fs from 'node:fs';
import path from 'node:path';
import { MAIN_DATABASE_FILE_NAME } from '../../src/database/fileNames';
import { buildHousehold } from '../../src/domain/household/applyChangeSet';
import fixture from '../fixtures/household.json';
import { createTestStore } from '../support/createTestStore';

// Never regenerate a fixture file: it stands for the data on users' phones.
test('a version 1 database opens whole', async () => {
  const { store } = await createTestStore({
    isFirstRun: true,
    beforeLaunch: ({ databaseFiles }) =>
      fs.copyFileSync(
        path.join(__dirname, '../fixtures/version-1.db'),
        databaseFiles.getFilePath(MAIN_DATABASE_FILE_NAME),
      ),
  });

  expect(store.getState().household).toEqual(buildHousehold(fixture));
  expect(store.getState().settings).toMatchObject({
    baseCurrency: 'EUR',
    appLock: true,
  });
});
