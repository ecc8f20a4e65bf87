import { screen } from '@testing-library/react-native';
import { findSelectedTab, swipeLeft } from '../support/dashboardActions';
import {
  createAccount,
  createCashFlow,
  createHolding,
  createSavedView,
  createValuation,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

const broker = createAccount({ name: 'Broker' });
const pension = createAccount({ name: 'Pension', type: 'pension' });
const holdings = [broker, broker, broker, pension].map(({ id }) =>
  createHolding({ accountId: id }),
);
// Each holding is worth 100.00.
const tables = {
  accounts: [broker, pension],
  holdings,
  valuations: holdings.map(({ id }) => createValuation({ holdingId: id })),
  cashFlows: holdings.map(({ id }) => createCashFlow({ holdingId: id })),
};

test('check 1: a fresh install shows the empty state and a total of 0', async () => {
  await renderApp({ isFirstRun: true });

  await press('Start');

  expect(await screen.findByText('Add your first account')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total value $0.00')).toBeOnTheScreen();
});

test('check 8: swiping left twice shows each view in order', async () => {
  const views = [
    createSavedView({ name: 'Shares', accountTypes: ['broker'] }),
    createSavedView({ name: 'Retirement', accountTypes: ['pension'] }),
  ];
  await renderApp({ tables: { ...tables, views } });

  await swipeLeft();
  await findSelectedTab('Shares');
  expect(await screen.findByLabelText('Total value $300.00')).toBeOnTheScreen();

  await swipeLeft();
  await findSelectedTab('Retirement');
  expect(await screen.findByLabelText('Total value $100.00')).toBeOnTheScreen();
});

test('check 11: deleting an account removes its holdings and their records', async () => {
  const app = await renderApp({ tables });

  await press(/^Broker, /);
  await press('Edit account');
  await press('Delete account');
  await press('Delete');

  expect(await screen.findByLabelText('Total value $100.00')).toBeOnTheScreen();
  expect(await app.readTables()).toMatchObject({
    accounts: [pension],
    holdings: [tables.holdings[3]],
    valuations: [tables.valuations[3]],
    cashFlows: [tables.cashFlows[3]],
  });
});
