import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import {
  getUnreadableFileName,
  MAIN_DATABASE_FILE_NAME,
  STAGING_DATABASE_FILE_NAME,
  UNDO_DATABASE_FILE_NAME,
} from '../../src/database/fileNames';
import fixture from '../fixtures/household.json';
import { renderApp } from '../support/renderApp';
import { fill, findControl, press } from '../support/userActions';

async function openEraseSheet(options = {}) {
  const app = await renderApp({ tables: fixture, ...options });
  await press('Settings');
  await press('Erase all data');
  return app;
}

async function confirmErase() {
  await fill('Type ERASE to confirm', 'ERASE');
  await press('Erase');
}

test('Erase is disabled until ERASE is typed', async () => {
  await openEraseSheet();

  await fill('Type ERASE to confirm', 'ERAS');

  expect(await findControl('Erase')).toBeDisabled();
});

test('Erase returns to First run', async () => {
  await openEraseSheet();

  await confirmErase();

  expect(await findControl('Start')).toBeOnTheScreen();
});

test('no name or amount remains in the bytes of any file', async () => {
  const { services } = await openEraseSheet();
  for (const fileName of [
    STAGING_DATABASE_FILE_NAME,
    UNDO_DATABASE_FILE_NAME,
    getUnreadableFileName(0),
    getUnreadableFileName(1),
  ]) {
    fs.copyFileSync(
      services.databaseFiles.getFilePath(MAIN_DATABASE_FILE_NAME),
      services.databaseFiles.getFilePath(fileName),
    );
  }
  const secrets = [
    ...fixture.accounts.map(account => account.name),
    ...fixture.holdings.map(holding => holding.name),
    ...fixture.valuations.map(valuation => valuation.value),
  ]
    // The empty database's column isCashBalance contains one holding's name.
    .filter(secret => secret !== 'Balance');

  await confirmErase();
  await findControl('Start');

  const remainingBytes = Buffer.concat(
    Object.values(services.databaseFiles.readFiles()),
  );
  expect(secrets.filter(secret => remainingBytes.includes(secret))).toEqual([]);
});

test('Erase signs out and removes the key and the flags', async () => {
  const { services } = await openEraseSheet({
    preferences: { appearance: 'dark' },
  });
  await services.backupStore.connect();
  await services.keyStore.setKey('a2V5');

  await confirmErase();

  expect(services.backupStore.hasGrant).toBe(false);
  expect(services.keyStore.key).toBeNull();
  expect(await services.flags.getItem('preferences')).toBeNull();
});

test('a failed Erase says so and keeps the household', async () => {
  const app = await openEraseSheet();
  jest
    .spyOn(app.services.keyStore, 'clear')
    .mockRejectedValue(new Error('keychain unavailable'));

  await confirmErase();

  expect(
    screen.getByText('Not everything could be erased. Try again.'),
  ).toBeOnTheScreen();
  expect((await app.readTables()).holdings).toHaveLength(10);
});
