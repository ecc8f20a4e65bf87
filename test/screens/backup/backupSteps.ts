import { screen } from '@testing-library/react-native';
import {
  createTables,
  FIXTURE_BACKUP,
  FIXTURE_PASSPHRASE,
} from '../../backup/backupFixtures';
import { PASSPHRASE } from '../../store/backup/backupActions';
import { renderApp } from '../../support/renderApp';
import { fill, findControl, press } from '../../support/userActions';

export const DRIVE_SWITCH = /^Google Drive/;
export const RETRY_NOTICE = 'Backup not sent – will retry';

export async function openBackupScreen() {
  await press('Settings');
  await press(/^Backup/);
}

export async function renderBackupScreen(options = {}) {
  const app = await renderApp({ tables: createTables(2), ...options });
  await openBackupScreen();
  return app;
}

export async function submitPassphrase(buttonName, passphrase = PASSPHRASE) {
  await fill('Passphrase', passphrase);
  await fill('Repeat passphrase', passphrase);
  await press(buttonName);
}

/** Stays on the Backup screen, after the first backup has been sent. */
export async function renderWithBackupOn(options = {}) {
  const app = await renderBackupScreen(options);
  await press(DRIVE_SWITCH);
  await submitPassphrase('Turn on backup');
  await screen.findByLabelText(/^Last backup, Today/);
  await findControl('Back up now');
  return app;
}

export async function returnToDashboard() {
  await press('Back');
  await press('Back');
}

export async function unlockBackup(passphrase = FIXTURE_PASSPHRASE) {
  await fill('Passphrase', passphrase);
  await press('Unlock');
}

/** Starts on the first step of Restore. */
export async function pickBackupFile(app, content = FIXTURE_BACKUP, byteCount) {
  app.services.files.queueFile('backup.json', content, byteCount);
  await press(/^Restore from a file/);
}
