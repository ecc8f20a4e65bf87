import path from 'node:path';
import {
  createPlaintextDocument,
  createTables,
  FIXTURE_PASSPHRASE,
} from '../backup/backupFixtures';
import { decryptWithNode } from '../backup/referenceCipher';
import { expect, test } from '../support/chromium/fixtures';

const FIXTURE_PATH = path.join(__dirname, '../fixtures/household.backup.json');

async function restoreFixture(preview, confirmLabel) {
  await preview.chooseFile(/^Restore from a file/, FIXTURE_PATH);
  await preview.fill('Passphrase', FIXTURE_PASSPHRASE);
  await preview.press('Unlock');
  await preview.press(confirmLabel);
  await preview.press('Not now');
}

async function openBackupScreen(preview) {
  await preview.press('Settings');
  await preview.press(/^Backup/);
}

test("a backup file saved in the preview opens with Node's crypto", async ({
  preview,
}) => {
  const { schemaVersion, settings, ...tables } = createPlaintextDocument();
  await preview.open({ tables });
  await openBackupScreen(preview);
  await preview.press(/^Save a backup file/);
  await preview.fill('Passphrase', FIXTURE_PASSPHRASE.normalize('NFD'));
  await preview.fill('Repeat passphrase', FIXTURE_PASSPHRASE);

  const file = await preview.downloadFile('Save file');

  const document = decryptWithNode(String(file.content), FIXTURE_PASSPHRASE);
  expect(document).toMatchObject({ schemaVersion, settings });
  expect(new Set(document.valuations)).toEqual(new Set(tables.valuations));
});

test('a restore from a file can be undone after a reload', async ({
  preview,
}) => {
  await preview.open({ tables: createTables(40, 'Earlier account') });
  await openBackupScreen(preview);
  await preview.press('Restore');
  await restoreFixture(preview, 'Replace with this backup');
  await preview.restart();
  await expect(preview.getControl(/^Family brokerage/)).toBeVisible();

  await openBackupScreen(preview);
  await preview.press(/^Undo restore/);
  await preview.press('Undo restore');
  await preview.press('Done');

  await expect(preview.getControl(/^Earlier account/)).toBeVisible();
});

test('a restore replaces a database that is newer than the app', async ({
  preview,
}) => {
  await preview.open({ schemaVersion: 99 });

  await preview.press('Restore a backup');
  await restoreFixture(preview, 'Restore this backup');
  await preview.restart();

  await expect(preview.getControl(/^Family brokerage/)).toBeVisible();
});
