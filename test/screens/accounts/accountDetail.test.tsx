import { screen } from '@testing-library/react-native';
import referenceTables from '../../fixtures/household.json';
import { createAccount } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { renderApp } from '../../support/renderApp';
import { findSelectedTab } from '../../support/dashboardActions';
import { findControl, press } from '../../support/userActions';

async function openBroker(tables) {
  await renderApp({ tables });
  await press(/^Broker, /);
}

async function openFamilyBrokerage(viewName: string) {
  await renderApp({ tables: referenceTables });
  await press(viewName);
  await findSelectedTab(viewName);
  await press(/^Family brokerage, /);
}

test('a row shows the date, value, units and price', async () => {
  await openBroker(
    createHoldingTables({ valuations: { '2026-12-31': ['10', '25'] } }),
  );

  expect(
    await findControl('Fund, Dec 31, $250.00, 10 × $25.00'),
  ).toBeOnTheScreen();
});

test('a row names its owner in a household of several people', async () => {
  await openFamilyBrokerage('Everything');

  expect(await findControl(/^World equity fund, Joint, /)).toBeOnTheScreen();
});

test('a stale holding shows its age', async () => {
  await openBroker(
    createHoldingTables({ valuations: { '2026-08-01': '250' } }),
  );

  expect(await findControl('Fund, 5 months ago, $250.00')).toBeOnTheScreen();
});

test('shows the gain and the yearly return', async () => {
  await openBroker(
    createHoldingTables({
      valuations: { '2026-01-11': '1000', '2027-01-11': '1100' },
    }),
  );

  expect(screen.getByLabelText('+$100.00 gain, +10.0%')).toBeOnTheScreen();
  expect(screen.getByText('Yearly return +10.0%')).toBeOnTheScreen();
});

test('shows the institution and the note', async () => {
  const account = createAccount({
    institution: 'Northfield',
    note: 'Fee 0.2%',
  });
  await openBroker({ accounts: [account] });

  expect(screen.getByText('Broker · Northfield')).toBeOnTheScreen();
  expect(screen.getByText('Fee 0.2%')).toBeOnTheScreen();
});

test('an account without holdings offers adding and no update', async () => {
  await openBroker({ accounts: [createAccount()] });

  expect(await findControl('Add holding')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Update values')).toBeNull();
});

test('opened from a view, it lists and totals only that view', async () => {
  await openFamilyBrokerage('A only');

  expect(screen.getByLabelText('Account total $14,501.23')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 holdings in this view')).toBeOnTheScreen();
  expect(screen.queryByText('Global bonds')).toBeNull();
});

test('Show all removes the filter of the view', async () => {
  await openFamilyBrokerage('A only');

  await press('Show all');

  expect(screen.getByLabelText('Account total $63,613.60')).toBeOnTheScreen();
  expect(screen.queryByText(/in this view$/)).toBeNull();
});

test('a closed holding is listed apart, with its gain', async () => {
  await openBroker(
    createHoldingTables({
      holding: { archived: true },
      valuations: { '2026-06-30': '10000', '2026-12-31': '0' },
      cashFlows: { '2026-12-31': '-10300' },
    }),
  );
  expect(screen.queryByText('Fund')).toBeNull();

  await press('Closed holdings, 1');

  expect(
    await findControl('Fund, Closed Dec 31, 2026, +$300.00, gain, +3.0%'),
  ).toBeOnTheScreen();
});

test('closed holdings outside the view can be reached', async () => {
  await openFamilyBrokerage('A only');

  await press('Closed holdings, 0 of 1');
  await press('Show all');

  expect(await findControl(/^Chip maker, /)).toBeOnTheScreen();
});
