import { screen } from '@testing-library/react-native';
import { createHoldingTables } from '../../support/holdingFixtures';
import { renderApp } from '../../support/renderApp';
import { fill, findControl, press } from '../../support/userActions';

async function openNewAccount() {
  const app = await renderApp();
  await press('Add account');
  return app;
}

async function openExistingAccount(account = {}) {
  const valuations = { '2026-12-31': '1000' };
  const app = await renderApp({
    tables: createHoldingTables({ valuations, account }),
  });
  await press(/^Broker, /);
  await press('Edit account');
  return app;
}

test('saves every field, trimmed', async () => {
  const app = await openNewAccount();

  await fill('Name', ' Old job ');
  await press('Pension');
  await fill('Institution', 'Northfield');
  await fill('Note', '  ');
  await press('Save');

  expect((await app.readTables()).accounts).toMatchObject([
    { name: 'Old job', type: 'pension', institution: 'Northfield', note: null },
  ]);
});

test('the Dashboard invites the first holding of a new account', async () => {
  await openNewAccount();
  await fill('Name', 'Shares');
  await press('Save');

  await press('Add its first holding');

  expect(
    screen.getByRole('heading', { name: 'New holding' }),
  ).toBeOnTheScreen();
});

test('on a later day the empty account is listed without the invitation', async () => {
  const app = await openNewAccount();
  await fill('Name', 'Shares');
  await press('Save');

  await app.setToday('2027-01-12');

  expect(await findControl('Shares, No holdings yet, $0.00')).toBeOnTheScreen();
  expect(screen.queryByText('Shares is ready')).toBeNull();
});

test.each([
  ['Name', '   ', 'Enter a name for this account.'],
  ['Name', 'n'.repeat(61), 'Use at most 60 characters.'],
  ['Institution', 'i'.repeat(61), 'Use at most 60 characters.'],
  ['Note', 'n'.repeat(501), 'Use at most 500 characters.'],
])('refuses invalid input in %s (case %#)', async (label, text, message) => {
  const app = await openNewAccount();
  await fill('Name', 'Shares');

  await fill(label, text);
  await press('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
  expect((await app.readTables()).accounts).toEqual([]);
});

test('asks before discarding what was typed', async () => {
  await openNewAccount();
  await fill('Name', 'Shares');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an account with holdings cannot become a loan', async () => {
  await openExistingAccount();

  expect(await findControl('Loan')).toBeDisabled();
  expect(await findControl('Pension')).toBeEnabled();
});

test('a loan account with holdings cannot change its type', async () => {
  await openExistingAccount({ type: 'loan' });

  expect(screen.getAllByRole('radio', { disabled: false })).toEqual([
    await findControl('Loan'),
  ]);
});

test('a failed write saves nothing and keeps the form', async () => {
  const app = await openNewAccount();
  await fill('Name', 'Shares');
  app.services.databases.isFailingWrites = true;

  await press('Save');
  await press('Go back without saving');

  expect(screen.getByDisplayValue('Shares')).toBeOnTheScreen();
  expect((await app.readTables()).accounts).toEqual([]);
});

test('Retry after a failed write saves the account once', async () => {
  const app = await openNewAccount();
  await fill('Name', 'Shares');
  app.services.databases.isFailingWrites = true;
  await press('Save');

  app.services.databases.clearFailures();
  await press('Retry');

  expect(await screen.findByText('Shares is ready')).toBeOnTheScreen();
  expect((await app.readTables()).accounts).toHaveLength(1);
});
