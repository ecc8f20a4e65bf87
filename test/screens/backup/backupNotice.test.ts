import { screen } from '@testing-library/react-native';
import { createTables } from '../../backup/backupFixtures';
import { renderApp } from '../../support/renderApp';
import { findControl, press } from '../../support/userActions';
import {
  DRIVE_SWITCH,
  renderWithBackupOn,
  returnToDashboard,
  submitPassphrase,
} from './backupSteps';

const REMINDER = 'This phone has no backup yet';

describe('the reminder', () => {
  test('is absent on the sixth day', async () => {
    const app = await renderApp({ tables: createTables(1) });

    await app.setToday('2027-01-17');

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  test('appears after a week and leads to Backup', async () => {
    const app = await renderApp({ tables: createTables(1) });

    await app.setToday('2027-01-18');
    await press('Set up backup');

    expect(await findControl(DRIVE_SWITCH)).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderApp({ tables: createTables(1) });
    await app.setToday('2027-01-18');

    await press('Dismiss backup notice');
    await app.restart();

    await findControl(/^Broker/);
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});

test('names the date of changes that are unsent for over 7 days', async () => {
  const app = await renderWithBackupOn();
  app.services.network.isOnline = false;
  await press('Change passphrase');
  await submitPassphrase('Save passphrase');
  await screen.findByText('Passphrase changed');
  await returnToDashboard();

  await app.setToday('2027-01-19');

  expect(
    await screen.findByText(
      'Your changes since Jan 11 are only on this phone.',
    ),
  ).toBeOnTheScreen();
});

test('reports a revoked grant until it is dismissed', async () => {
  const app = await renderWithBackupOn();
  app.services.backupStore.revokeGrant();
  await press('Back up now');
  await screen.findByText('Backup is off');
  await app.restart();
  await screen.findByText('Backup is off');

  await press('Dismiss backup notice');

  expect(screen.queryByText('Backup is off')).toBeNull();
});
