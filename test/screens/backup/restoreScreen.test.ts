import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { BackHandler } from 'react-native';
import { MAIN_DATABASE_FILE_NAME } from '../../../src/database/fileNames';
import {
  alterCiphertext,
  createPlaintextDocument,
  createTables,
  editBackupFile,
  FIXTURE_BACKUP,
  FIXTURE_PASSPHRASE,
} from '../../backup/backupFixtures';
import { decryptWithNode, encryptWithNode } from '../../backup/referenceCipher';
import { renderApp } from '../../support/renderApp';
import { findControl, press, runAndSettle } from '../../support/userActions';
import {
  openBackupScreen,
  pickBackupFile,
  renderBackupScreen,
  unlockBackup,
} from './backupSteps';

const FROM_DRIVE = /^Restore from Google Drive/;
const NEWER_VERSION = 'Update the app to restore this backup';

async function renderRestoreScreen(options = {}) {
  const app = await renderBackupScreen(options);
  await press('Restore');
  return app;
}

function encryptEditedDocument(edit) {
  return encryptWithNode(createPlaintextDocument(edit), FIXTURE_PASSPHRASE);
}

describe('a refused file leaves the data unchanged', () => {
  test.each([
    [
      'truncated',
      FIXTURE_BACKUP.slice(0, 999),
      undefined,
      /not a Kinworth backup/,
    ],
    ['newer format', editBackupFile({ format: 2 }), undefined, NEWER_VERSION],
    ['oversized', FIXTURE_BACKUP, 101 * 1024 * 1024, /at most 100 MB/],
  ])('%s', async (_name, content, byteCount, message) => {
    const tables = createTables(2);
    const app = await renderRestoreScreen({ tables });

    await pickBackupFile(app, content, byteCount);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await app.readTables()).toEqual(tables);
  });

  test.each([
    ['altered ciphertext', alterCiphertext(), 'Passphrase incorrect'],
    [
      'newer schema',
      encryptEditedDocument(document => (document.schemaVersion = 2)),
      NEWER_VERSION,
    ],
    [
      'dangling reference',
      encryptEditedDocument(
        ({ holdings }) => (holdings[0].accountId = randomUUID()),
      ),
      /that it does not contain/,
    ],
    [
      'duplicate id',
      encryptEditedDocument(({ people }) => people.push(people[0])),
      /the same record twice/,
    ],
    [
      'bad decimal',
      encryptEditedDocument(({ valuations }) => (valuations[0].value = '1,5')),
      /an invalid number/,
    ],
  ])('%s', async (_name, content, message) => {
    const tables = createTables(2);
    const app = await renderRestoreScreen({ tables });

    await pickBackupFile(app, content);
    await unlockBackup();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await app.readTables()).toEqual(tables);
  });
});

describe('replacing data', () => {
  async function previewTwoHoldingsOverForty(options = {}) {
    const tables = createTables(40);
    const app = await renderRestoreScreen({ tables, ...options });
    const document = {
      schemaVersion: 1,
      settings: { baseCurrency: 'EUR' },
      ...createTables(2),
    };
    await pickBackupFile(app, encryptWithNode(document, FIXTURE_PASSPHRASE));
    await unlockBackup();
    await findControl('Replace with this backup');
    return { app, tables };
  }

  test("previews both counts and the total in the backup's currency", async () => {
    await previewTwoHoldingsOverForty();

    expect(
      screen.getByLabelText('Holdings. This phone: 40. Backup: 2'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Total €200.00')).toBeOnTheScreen();
  });

  test('hides the total under Hide amounts', async () => {
    await previewTwoHoldingsOverForty({
      preferences: { areAmountsHidden: true },
    });

    expect(screen.getByText('Total ••••')).toBeOnTheScreen();
  });

  test('Undo restore brings the 40 holdings back after a restart', async () => {
    const { app, tables } = await previewTwoHoldingsOverForty();
    await press('Replace with this backup');
    await press('Not now');
    await app.restart();

    await openBackupScreen();
    await press(/^Undo restore/);
    await screen.findByLabelText('Holdings. This phone: 2. Before: 40');
    await press('Undo restore');
    await press('Done');

    expect(
      await screen.findByLabelText('Total value $4,000.00'),
    ).toBeOnTheScreen();
    expect(await app.readTables()).toEqual(tables);
  });

  test('a failed write can be tried again', async () => {
    const { app } = await previewTwoHoldingsOverForty();
    app.services.databases.isFailingWrites = true;
    await press('Replace with this backup');
    await screen.findByText('This phone could not read or save the data');

    app.services.databases.clearFailures();
    await press('Try again');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });
});

describe('from Google Drive', () => {
  test('explains an empty Drive', async () => {
    await renderRestoreScreen();

    await press(FROM_DRIVE);

    expect(
      await screen.findByText('No backups in this Drive'),
    ).toBeOnTheScreen();
  });

  test('signs out of an empty Drive, so that another account can be chosen', async () => {
    const { services } = await renderRestoreScreen();

    await press(FROM_DRIVE);
    await screen.findByText('No backups in this Drive');

    expect(services.backupStore.hasGrant).toBe(false);
  });

  test('can be tried again after being offline', async () => {
    const { services } = await renderRestoreScreen();
    services.backupStore.putFile('backup.json', FIXTURE_BACKUP);
    services.network.isOnline = false;
    await press(FROM_DRIVE);
    await screen.findByText('You are offline');

    services.network.isOnline = true;
    await press('Try again');

    expect(await findControl(/^Today/)).toBeOnTheScreen();
  });

  test('Back cancels a download and returns to the list', async () => {
    const { services } = await renderRestoreScreen();
    services.backupStore.putFile('backup.json', FIXTURE_BACKUP);
    await press(FROM_DRIVE);
    await findControl(/^Today/);
    services.backupStore.pauseCalls();
    await press(/^Today/);

    await press('Back');

    expect(await findControl(/^Today/)).toBeOnTheScreen();
  });

  test('signs out when the user leaves with backup off', async () => {
    const { services } = await renderRestoreScreen();
    services.backupStore.putFile('backup.json', FIXTURE_BACKUP);
    await press(FROM_DRIVE);
    await findControl(/^Today.*, latest$/);

    await press('Back');
    await press('Back');

    await waitFor(() => expect(services.backupStore.hasGrant).toBe(false));
  });
});

test("turns backup on with the restored file's passphrase", async () => {
  const app = await renderApp();
  const { backupStore } = app.services;
  await press(/^Restore a backup/);
  await pickBackupFile(app);
  await unlockBackup();
  await press('Restore this backup');

  await press('Turn on backup');

  await waitFor(() => expect(backupStore.files).toHaveLength(1));
  expect(
    decryptWithNode(backupStore.files[0].content, FIXTURE_PASSPHRASE).holdings,
  ).toHaveLength(10);
});

test('restores over a database that cannot be opened', async () => {
  const app = await renderApp({
    beforeLaunch: ({ databaseFiles }) =>
      writeFileSync(
        databaseFiles.getFilePath(MAIN_DATABASE_FILE_NAME),
        'not a database'.repeat(100),
      ),
  });
  await press('Restore a backup');
  await pickBackupFile(app);
  await unlockBackup();

  await press('Restore this backup');
  await press('Not now');

  expect(await findControl(/^Family brokerage/)).toBeOnTheScreen();
});

test("Android's back button opens the Dashboard after a first restore", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderApp({ isFirstRun: true });
  await press('Restore a backup');
  await pickBackupFile(app);
  await unlockBackup();
  await press('Restore this backup');
  await screen.findByText('Backup restored');

  const [, handleBackPress] = addListener.mock.lastCall;
  await runAndSettle(handleBackPress);

  expect(await findControl(/^Family brokerage/)).toBeOnTheScreen();
});
