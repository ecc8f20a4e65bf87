import { screen } from '@testing-library/react-native';
import { createSavedView, TODAY } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { renderApp } from '../../support/renderApp';
import { findControl, press, runAndSettle } from '../../support/userActions';

const valuations = { '2026-10-31': '1000', '2026-12-31': '1100' };

function renderHolding(holdingOptions = {}, views = []) {
  const tables = createHoldingTables({ valuations, ...holdingOptions });
  return renderApp({ tables: { ...tables, views } });
}

/** Makes reads of the accounts table wait for `promise`. */
function delayAccountReads({ databases }, promise) {
  const open = databases.open.bind(databases);
  databases.open = async fileName => {
    const database = await open(fileName);
    const getAllAsync = database.getAllAsync.bind(database);
    database.getAllAsync = async (sql, parameters) => {
      if (sql.includes('FROM accounts')) {
        await promise;
      }
      return getAllAsync(sql, parameters);
    };
    return database;
  };
}

test('shows a frame without figures or buttons until the household loads', async () => {
  let finishLoading;
  const loading = new Promise(resolve => (finishLoading = resolve));
  await renderApp({
    tables: createHoldingTables({ valuations }),
    beforeLaunch: services => delayAccountReads(services, loading),
  });

  expect(screen.getByLabelText('Loading your figures')).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
  expect(screen.queryAllByRole('button')).toEqual([]);

  await runAndSettle(finishLoading);
  expect(
    await screen.findByLabelText('Total value $1,100.00'),
  ).toBeOnTheScreen();
});

test.each([
  ['Add account', 'New account'],
  [/^Restore a backup/, /^Restore/],
  [/^Import a spreadsheet/, /^Import/],
  ['Views', 'Views'],
  ['People', 'People'],
  ['Settings', 'Settings'],
])('the empty Dashboard opens %s', async (controlName, title) => {
  await renderApp();

  await press(controlName);

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
});

test.each([
  [/^Gain, /, /^Returns/],
  [/^Paid in, /, /^Returns/],
  ['Update values', 'Update values'],
])('a page opens %s', async (controlName, title) => {
  await renderHolding();

  await press(controlName);

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
});

test('shows no change with one valuation date', async () => {
  await renderHolding({ valuations: { '2026-12-31': '1000' } });

  expect(screen.getByText('As of Dec 31')).toBeOnTheScreen();
  expect(screen.queryByText(/^since /)).toBeNull();
});

test('calls the amount paid in "net" after a withdrawal', async () => {
  await renderHolding({ cashFlows: { '2026-12-31': '-300' } });

  expect(await findControl('Net paid in, $700.00')).toBeOnTheScreen();
});

test('shows the amount paid in until there is a yearly return', async () => {
  const app = await renderHolding();
  expect(await findControl('Paid in, $1,000.00')).toBeOnTheScreen();

  await app.setToday('2027-10-31');

  expect(await findControl('Yearly return, +10.0%')).toBeOnTheScreen();
});

test('shows a dash as the gain percentage when nothing was paid in', async () => {
  const tables = { ...createHoldingTables({ valuations }), cashFlows: [] };
  await renderApp({ tables });

  expect(await findControl('Gain, +$1,100.00, —')).toBeOnTheScreen();
});

test('a loan alone gives a negative net worth and no gain', async () => {
  await renderHolding({ account: { type: 'loan' } });

  expect(screen.getByLabelText('Net worth −$1,100.00')).toBeOnTheScreen();
  expect(screen.queryByText('Gain')).toBeNull();
});

test('marks an account whose holding is stale', async () => {
  await renderHolding({ valuations: { '2026-08-01': '1000' } });

  expect(await findControl(/^Broker, Updated 5 months ago/)).toBeOnTheScreen();
});

test('a view that matches nothing leads to its editor', async () => {
  await renderHolding({}, [createSavedView({ accountTypes: ['pension'] })]);
  await press('View');
  await screen.findByText('Nothing in this view yet');

  await press('Edit view');

  expect(screen.getByDisplayValue('View')).toBeOnTheScreen();
});

test('a goal past its date shows the remainder and no monthly amount', async () => {
  await renderHolding({}, [
    createSavedView({ targetAmount: '2000', targetDate: '2027-01-10' }),
  ]);

  await press('View');

  expect(await screen.findByText('Target date passed')).toBeOnTheScreen();
  expect(screen.getByText('$900.00 to go')).toBeOnTheScreen();
  expect(screen.queryByText(/a month/)).toBeNull();
});

test('the eye hides amounts and keeps percentages', async () => {
  await renderHolding({}, [
    createSavedView({ targetAmount: '2000', targetDate: TODAY }),
  ]);
  await press('View');
  await screen.findByText('55%');

  await press('Hide amounts');

  expect(screen.queryAllByText(/\$/)).toEqual([]);
  expect(screen.queryAllByLabelText(/\$/)).toEqual([]);
  expect(screen.getByText('55%')).toBeOnTheScreen();
  expect(await findControl('Gain, ••••, +10.0%')).toBeOnTheScreen();
});
