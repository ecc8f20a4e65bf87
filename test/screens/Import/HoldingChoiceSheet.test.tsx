import { screen, waitFor } from '@testing-library/react-native';
import { createHoldingTables } from '../../support/holdingFixtures';
import { fill, findControl, press } from '../../support/userActions';
import { openPreview } from './importActions';

const GOLD = 'Date,Gold\n2026-01-31,1000\n2026-02-28,1500';
const STORED_FUND = createHoldingTables({
  valuations: { '2026-06-30': '2000' },
});

/** Keeps the sheet's choices and imports. Returns the saved tables. */
async function finishImport(app) {
  await press('Done');
  await waitFor(async () => expect(await findControl('Import')).not.toBeBusy());
  await press('Import');
  await findControl('Undo');
  return app.readTables();
}

test('"Paid in so far" shows the gain and saves estimates', async () => {
  const app = await openPreview('a.csv', { content: GOLD });
  await press(/^Gold, .*\+\$500\.00 gain$/s);

  await fill('Paid in so far', '1400');

  expect(screen.getByLabelText(/^Gain.*, \+\$100\.00$/)).toBeOnTheScreen();
  expect((await finishImport(app)).cashFlows).toContainEqual(
    expect.objectContaining({ amount: '400.00', note: 'Estimated' }),
  );
});

test('an invalid "Paid in so far" blocks Done', async () => {
  await openPreview('a.csv', { content: GOLD });
  await press(/^Gold/);

  await fill('Paid in so far', 'abc');

  expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
  expect(await findControl('Done')).toBeDisabled();
});

test('a holding can be left out', async () => {
  const app = await openPreview('dates-down.csv');
  await press(/^Savings/);

  await press('Import this holding');

  const { holdings } = await finishImport(app);
  expect(holdings.map(({ name }) => name).sort()).toEqual([
    'Index fund',
    'Pension',
  ]);
});

test('the type of a new account can be changed', async () => {
  const app = await openPreview('a.csv', { content: GOLD });
  await press(/^Gold/);

  await press('Deposit');

  expect((await finishImport(app)).accounts).toMatchObject([
    { type: 'deposit' },
  ]);
});

test('a new holding can go to a stored account', async () => {
  const app = await openPreview('a.csv', {
    content: GOLD,
    tables: STORED_FUND,
  });
  await press(/^Gold/);

  await press('Account, Gold (new)');
  await press('Broker, Broker');

  const { accounts, holdings } = await finishImport(app);
  expect(accounts).toHaveLength(1);
  expect(holdings).toHaveLength(2);
});

test('the values can go to a stored holding of another name', async () => {
  const app = await openPreview('a.csv', {
    content: GOLD,
    tables: STORED_FUND,
  });
  await press(/^Gold/);

  await press('Add to, A new holding');
  await press('Fund, Broker');

  const { holdings, valuations } = await finishImport(app);
  expect(holdings).toHaveLength(1);
  expect(valuations).toHaveLength(3);
});

test('the owner can be one of the people that the file adds', async () => {
  const app = await openPreview('one-row-per-value.csv');
  await press(/^Mortgage/);

  await press('B');

  const { holdings, people } = await finishImport(app);
  expect(holdings.find(({ name }) => name === 'Mortgage').ownerPersonId).toBe(
    people.find(({ name }) => name === 'B').id,
  );
});

test('earlier history can be declared all growth', async () => {
  await openPreview('a.csv', {
    content: GOLD.replace('Gold', 'Fund'),
    tables: STORED_FUND,
  });
  await press(/^Fund, .*Matched/s);

  await press('The rise was all growth');

  expect(screen.getByLabelText(/^Gain.*, \+\$1,000\.00$/)).toBeOnTheScreen();
});

test('the preview says how many stored values are replaced', async () => {
  await openPreview('a.csv', {
    content: 'Date,Fund\n2026-06-30,2100',
    tables: STORED_FUND,
  });

  expect(screen.getByText('1 stored value will be replaced')).toBeOnTheScreen();
});

test('leaving a changed preview asks first', async () => {
  await openPreview('a.csv', { content: GOLD });
  await press(/^Gold/);
  await press('Deposit');
  await press('Done');

  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
