import { screen } from '@testing-library/react-native';
import {
  createPlaintextDocument,
  createTables,
  toBackupContent,
} from '../backup/backupFixtures';
import {
  renderWithBackupOn,
  RETRY_NOTICE,
  returnToDashboard,
  unlockBackup,
} from '../screens/backup/backupSteps';
import { PASSPHRASE } from '../store/backup/backupActions';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

describe('check 9: offline use', () => {
  async function updateValueOffline() {
    const app = await renderWithBackupOn({ tables: createTables(1) });
    await returnToDashboard();
    app.services.network.isOnline = false;
    await app.setToday('2027-01-12');
    await press(/^Broker/);
    await press(/^Fund/);
    await press('Update value');
    await fill('Value', '120');
    await press('Save');
    await returnToDashboard();
    return app;
  }

  test('saves the valuation, and the backup attempt shows the retry notice', async () => {
    const app = await updateValueOffline();

    expect(await screen.findByText(RETRY_NOTICE)).toBeOnTheScreen();
    expect((await app.readTables()).valuations).toHaveLength(2);
  });

  test('sends the backup at the next launch while connected', async () => {
    const app = await updateValueOffline();
    await app.quit();

    app.services.network.isOnline = true;
    await app.restart();
    await press('Settings');
    await press(/^Backup/);

    expect(
      await screen.findByLabelText(/^Last backup, Today/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(RETRY_NOTICE)).toBeNull();
  });
});

describe('check 10: restore', () => {
  const { tables } = toBackupContent(createPlaintextDocument());

  async function openBackupOnNewPhone() {
    const drive = new Map();
    const oldPhone = await renderWithBackupOn({ tables, drive });
    await oldPhone.quit();
    const newPhone = await renderApp({ isFirstRun: true, drive });
    await press('Restore a backup');
    await press(/^Restore from Google Drive/);
    await press(/^Today/);
    return newPhone;
  }

  test('restores every row with the correct passphrase', async () => {
    const newPhone = await openBackupOnNewPhone();

    await unlockBackup(PASSPHRASE);
    await screen.findByLabelText('Holdings. This phone: 0. Backup: 10');
    await press('Restore this backup');
    await press('Not now');

    expect(await screen.findByLabelText(/^Net worth/)).toBeOnTheScreen();
    for (const [name, rows] of Object.entries(await newPhone.readTables())) {
      expect(new Set(rows)).toEqual(new Set(tables[name]));
    }
  });

  test('shows "Passphrase incorrect" and stays empty with a wrong one', async () => {
    const newPhone = await openBackupOnNewPhone();

    await unlockBackup('not the passphrase');

    expect(await screen.findByText('Passphrase incorrect')).toBeOnTheScreen();
    expect(Object.values(await newPhone.readTables()).flat()).toEqual([]);
  });
});
