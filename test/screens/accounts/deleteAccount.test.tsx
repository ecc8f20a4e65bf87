import { screen } from '@testing-library/react-native';
import { createSavedView } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { renderApp } from '../../support/renderApp';
import { findControl, press } from '../../support/userActions';

const holdingTables = createHoldingTables({
  valuations: { '2026-06-30': '10000', '2026-12-31': '10300' },
});
const accountIds = [holdingTables.accounts[0].id];
const tables = {
  ...holdingTables,
  views: [createSavedView({ name: 'College', accountIds })],
};

async function openConfirmation(initialTables = tables) {
  const app = await renderApp({ tables: initialTables });
  await press(/^Broker, /);
  await press('Edit account');
  await press('Delete account');
  return app;
}

test('the confirmation counts the records', async () => {
  await openConfirmation();

  expect(
    screen.getByText(/1 holding, 2 values and 1 contribution or withdrawal\./),
  ).toBeOnTheScreen();
});

test('a view of only this account is named, then deleted', async () => {
  const app = await openConfirmation();
  expect(screen.getByText(/“College”.*deleted too/)).toBeOnTheScreen();

  await press('Delete');

  expect((await app.readTables()).views).toEqual([]);
});

test('Undo restores the account, its records and the view', async () => {
  const app = await openConfirmation();
  const originalTables = await app.readTables();
  await press('Delete');

  await press('Undo');

  expect(await app.readTables()).toEqual(originalTables);
});

test('closing the holdings instead keeps the gain', async () => {
  await openConfirmation();

  await press('Close holdings instead');

  expect(await screen.findByLabelText('Total value $0.00')).toBeOnTheScreen();
  expect(await findControl('Gain, +$300.00, +3.0%')).toBeOnTheScreen();
});

test('an account without holdings is not offered closing', async () => {
  await openConfirmation({ accounts: tables.accounts });

  expect(screen.getByText(/^It has no holdings/)).toBeOnTheScreen();
  expect(screen.queryByText('Close holdings instead')).toBeNull();
});

test('a failed write deletes nothing', async () => {
  const app = await openConfirmation();
  const originalTables = await app.readTables();
  app.services.databases.isFailingWrites = true;

  await press('Delete');
  await press('Go back without saving');

  expect(screen.getByText('Delete Broker?')).toBeOnTheScreen();
  expect(await app.readTables()).toEqual(originalTables);
});
