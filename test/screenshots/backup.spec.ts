import {
  createPlaintextDocument,
  createTables,
  editBackupFile,
  FIXTURE_BACKUP,
  FIXTURE_PASSPHRASE,
} from '../backup/backupFixtures';
import { encryptWithNode } from '../backup/referenceCipher';
import { test } from '../support/chromium/fixtures';

const DRIVE_SWITCH = /^Google Drive/;
const FROM_DRIVE = /^Restore from Google Drive/;
const FROM_FILE = /^Restore from a file/;

async function openBackupScreen(preview, options = { sample: 'typical' }) {
  await preview.open(options);
  await preview.press('Settings');
  await preview.press(/^Backup/);
}

async function turnOnBackup(preview) {
  await preview.fill('Passphrase', FIXTURE_PASSPHRASE);
  await preview.fill('Repeat passphrase', FIXTURE_PASSPHRASE);
  await preview.press('Turn on backup');
  await preview.getText(/^Today, /).waitFor();
  await preview.getControl('Back up now').waitFor();
}

async function unlockBackup(preview, passphrase = FIXTURE_PASSPHRASE) {
  await preview.fill('Passphrase', passphrase);
  await preview.press('Unlock');
}

test('setting up backup', async ({ preview, capture }) => {
  await openBackupScreen(preview);
  await capture('off');
  await preview.setConditions({ isDriveAccessDenied: true });
  await preview.press(DRIVE_SWITCH);
  await capture('denied');
  await preview.setConditions({ isDriveAccessDenied: false });
  await preview.press(DRIVE_SWITCH);
  await capture('passphrase');
  await preview.fill('Passphrase', 'short');
  await preview.press('Turn on backup');
  await capture('passphrase-errors');
  await turnOnBackup(preview);
  await capture('on');
  await preview.press('Disconnect');
  await capture('disconnect');
});

test('backup failures', async ({ preview, capture }) => {
  await openBackupScreen(preview);
  await preview.press(DRIVE_SWITCH);
  await turnOnBackup(preview);

  await preview.setConditions({ isOffline: true });
  await preview.press('Back up now');
  await capture('offline');
  await preview.setConditions({
    isOffline: false,
    isDriveSlow: true,
    driveFailure: 'storageFull',
  });
  await preview.press('Back up now');
  await capture('sending');
  await preview.getText('Your Google Drive is full').waitFor();
  await capture('drive-full');

  await preview.setConditions({ isDriveSlow: false, driveFailure: 'revoked' });
  await preview.press('Back up now');
  await preview.getText('Backup is off').waitFor();
  await capture('revoked');
  await preview.restart();
  await preview.getControl('Open Backup').waitFor();
  await capture('dashboard-revoked');
});

test('the reminder', async ({ preview, capture }) => {
  await preview.open({ sample: 'typical' });
  await preview.setToday('2027-01-20');
  await preview.getControl('Set up backup').waitFor();
  await capture('dashboard-reminder');
});

test('restoring from Drive', async ({ preview, capture, page }) => {
  await openBackupScreen(preview);
  await preview.press('Restore');
  await capture('restore-source');
  await preview.setConditions({ isOffline: true });
  await preview.press(FROM_DRIVE);
  await capture('restore-offline');
  await preview.setConditions({ isOffline: false, isDriveSlow: true });
  await preview.press('Try again');
  await capture('restore-searching');
  await preview.getText('No backups in this Drive').waitFor();
  await capture('restore-empty');

  await preview.setConditions({ isDriveSlow: false });
  for (const date of ['2026-11-28', '2026-12-30', '2027-01-11']) {
    await preview.setToday(date);
    await page.evaluate(
      content => window.preview.services.backupStore.putFile('backup', content),
      FIXTURE_BACKUP,
    );
  }
  await preview.press('Back');
  await preview.press(FROM_DRIVE);
  await capture('restore-list');
  await preview.press(/^Today/);
  await capture('restore-passphrase');
  await unlockBackup(preview, 'not the passphrase');
  await preview.getText('Passphrase incorrect').waitFor();
  await capture('restore-wrong-passphrase');
  await unlockBackup(preview);
  await preview.getControl('Replace with this backup').waitFor();
  await capture('restore-preview', { isFullLength: true });
  await preview.press('Replace with this backup');
  await preview.getText('Backup restored').waitFor();
  await capture('restore-done');

  await preview.press('Not now');
  await preview.press('Settings');
  await preview.press(/^Backup/);
  await capture('undo-available');
  await preview.press('Restore');
  await capture('restore-source-with-undo', { isFullLength: true });
  await preview.press(/^Undo restore/);
  await preview.getText('Your data before the restore').waitFor();
  await capture('undo-preview');
});

test('restoring from a file', async ({ preview, capture }) => {
  await preview.open({ schemaVersion: 99 });
  await preview.press('Restore a backup');
  const name = 'backup.json';
  await preview.chooseFile(FROM_FILE, { name, content: 'Date,Value' });
  await capture('restore-damaged');
  await preview.press('Go back');
  const content = editBackupFile({ format: 2 });
  await preview.chooseFile(FROM_FILE, { name, content });
  await capture('restore-newer-version');
  await preview.press('Go back');

  const document = { ...createPlaintextDocument(), ...createTables(1) };
  document.valuations[0].value = '9999999999.99';
  await preview.chooseFile(FROM_FILE, {
    name,
    content: encryptWithNode(document, FIXTURE_PASSPHRASE),
  });
  await unlockBackup(preview);
  await preview.getControl('Restore this backup').waitFor();
  await capture('restore-preview-unreadable', { isFullLength: true });
});
