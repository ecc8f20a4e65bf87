import { screen, waitFor } from '@testing-library/react-native';
import { decryptWithNode } from '../../backup/referenceCipher';
import { PASSPHRASE } from '../../store/backup/backupActions';
import { fill, findControl, press } from '../../support/userActions';
import {
  DRIVE_SWITCH,
  renderBackupScreen,
  renderWithBackupOn,
  RETRY_NOTICE,
  submitPassphrase,
} from './backupSteps';

describe('turning backup on', () => {
  test('sends the first backup and shows its size', async () => {
    const { services } = await renderWithBackupOn();

    expect(await findControl(DRIVE_SWITCH)).toBeChecked();
    expect(screen.getByLabelText('Size, 2 KB')).toBeOnTheScreen();
    expect(services.backupStore.files).toHaveLength(1);
  });

  test('stores the passphrase nowhere', async () => {
    const { services } = await renderWithBackupOn();

    const storedText = [
      services.keyStore.key,
      ...services.flags.items.values(),
      ...Object.values(services.databaseFiles.readFiles()),
    ].join();

    expect(storedText).not.toContain(PASSPHRASE);
  });

  test('leaves the switch off when Drive access is denied', async () => {
    const { services } = await renderBackupScreen();
    services.backupStore.isAccessDenied = true;

    await press(DRIVE_SWITCH);

    await screen.findByText('Google Drive access was not given');
    expect(await findControl(DRIVE_SWITCH)).not.toBeChecked();
  });

  test('says that the phone is offline instead of opening Google', async () => {
    const { services } = await renderBackupScreen();
    services.network.isOnline = false;

    await press(DRIVE_SWITCH);

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(services.backupStore.calls).toEqual([]);
  });

  test('refuses a passphrase of 9 characters', async () => {
    await renderBackupScreen();
    await press(DRIVE_SWITCH);

    await submitPassphrase('Turn on backup', '12345678😀');

    expect(
      await screen.findByText('Use at least 10 characters.'),
    ).toBeOnTheScreen();
  });

  test('refuses two different passphrases', async () => {
    await renderBackupScreen();
    await press(DRIVE_SWITCH);

    await fill('Passphrase', PASSPHRASE);
    await fill('Repeat passphrase', `${PASSPHRASE} `);
    await press('Turn on backup');

    expect(
      await screen.findByText('The two passphrases are different.'),
    ).toBeOnTheScreen();
  });

  test('signs out of Google when the passphrase sheet is closed', async () => {
    const { services } = await renderBackupScreen();
    await press(DRIVE_SWITCH);

    await press('Close');

    await waitFor(() => expect(services.backupStore.hasGrant).toBe(false));
  });
});

describe('with backup on', () => {
  test.each([
    ['unavailable', RETRY_NOTICE],
    ['storageFull', 'Your Google Drive is full'],
    ['blockedByAdministrator', 'An administrator blocks Drive backup'],
  ])('"%s" shows its notice and keeps the switch on', async (failure, text) => {
    const { services } = await renderWithBackupOn();
    services.backupStore.failure = failure;

    await press('Back up now');

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(await findControl(DRIVE_SWITCH)).toBeChecked();
  });

  test('shows progress during an upload', async () => {
    const { services } = await renderWithBackupOn();
    const resumeCalls = services.backupStore.pauseCalls();

    await press('Back up now');

    expect(
      await screen.findByRole('progressbar', { name: /^Sending/ }),
    ).toBeOnTheScreen();
    resumeCalls();
    await screen.findByText('Backed up to Google Drive');
  });

  test('resumes after a revoked grant without asking for the passphrase', async () => {
    const { services } = await renderWithBackupOn();
    services.backupStore.revokeGrant();
    await press('Back up now');
    await screen.findByText('Backup is off');

    await press(DRIVE_SWITCH);

    await waitFor(() => expect(services.backupStore.files).toHaveLength(2));
    expect(await findControl(DRIVE_SWITCH)).toBeChecked();
  });

  test('asks for the passphrase when the key is missing', async () => {
    const { services } = await renderWithBackupOn();
    services.keyStore.key = null;

    await press('Back up now');
    await press('Enter passphrase');
    await submitPassphrase('Resume backup');

    await waitFor(() => expect(services.backupStore.files).toHaveLength(2));
    expect(screen.queryByText('Backup needs your passphrase')).toBeNull();
  });

  test('Change passphrase sends a new file under the new passphrase', async () => {
    const { backupStore } = (await renderWithBackupOn()).services;

    await press('Change passphrase');
    await submitPassphrase('Save passphrase', 'another passphrase');

    await waitFor(() => expect(backupStore.files).toHaveLength(2));
    expect(
      decryptWithNode(backupStore.files[0].content, 'another passphrase')
        .holdings,
    ).toHaveLength(2);
  });

  test('a passphrase change that is not saved keeps the earlier key', async () => {
    const { services } = await renderWithBackupOn();
    const earlierKey = services.keyStore.key;
    await press('Change passphrase');
    services.databases.isFailingWrites = true;
    await submitPassphrase('Save passphrase', 'another passphrase');

    await press('Go back without saving');

    expect(services.keyStore.key).toBe(earlierKey);
  });

  test('Disconnect signs out, forgets the key and keeps the files', async () => {
    const { services } = await renderWithBackupOn();

    await press('Disconnect');
    await press('Disconnect');

    expect(await findControl(DRIVE_SWITCH)).not.toBeChecked();
    expect(services.backupStore.hasGrant).toBe(false);
    expect(services.keyStore.key).toBeNull();
    expect(services.backupStore.files).toHaveLength(1);
  });
});

describe('Save a backup file', () => {
  test('asks for a passphrase and uses no network with backup off', async () => {
    const { services } = await renderBackupScreen();

    await press(/^Save a backup file/);
    await submitPassphrase('Save file');

    await screen.findByText('Backup file created');
    const [file] = services.files.sharedFiles;
    expect(decryptWithNode(file.content, PASSPHRASE).holdings).toHaveLength(2);
    expect(services.backupStore.calls).toEqual([]);
    expect(services.network.callCount).toBe(0);
  });

  test('uses the backup passphrase with backup on', async () => {
    const { services } = await renderWithBackupOn();

    await press(/^Save a backup file/);

    await screen.findByText('Backup file created');
    const [file] = services.files.sharedFiles;
    expect(decryptWithNode(file.content, PASSPHRASE).holdings).toHaveLength(2);
  });

  test('says so when the file cannot be written', async () => {
    const { services } = await renderWithBackupOn();
    services.files.failingOperations.add('shareFile');

    await press(/^Save a backup file/);

    expect(
      await screen.findByText('This phone could not read or save the data'),
    ).toBeOnTheScreen();
  });
});
