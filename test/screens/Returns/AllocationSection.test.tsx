import { screen } from '@testing-library/react-native';
import { createPerson, TODAY } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { press } from '../../support/userActions';
import { listFigures, listLabels, openReturns } from './openReturns';

const listShares = () => listLabels(/^[^,]+, [\d.]+%, \$/);

test('splits what is owned by account type', async () => {
  await openReturns();

  expect(listShares()).toEqual([
    'Property, 70.3%, $381,869.79',
    'Broker, 12.4%, $67,246.84',
    'Pension, 12.2%, $66,337.94',
    'Deposit, 3.8%, $20,704.73',
    'Bank, 1.3%, $7,135.76',
  ]);
});

test('splits a view by account', async () => {
  await openReturns({ viewName: 'A only' });

  await press('Account');

  expect(listShares()).toEqual([
    'Workplace pension, 82.1%, $66,337.94',
    'Family brokerage, 17.9%, $14,501.23',
  ]);
});

test('splits by person, with joint holdings as a share of their own', async () => {
  await openReturns();

  await press('Person');

  expect(listShares().map(label => label.split(', ')[0])).toEqual([
    'Joint',
    'A',
    'B',
    'C',
  ]);
});

test('offers no split by person in a household of one', async () => {
  const tables = createHoldingTables({ valuations: { [TODAY]: '100' } });

  await openReturns({ tables: { ...tables, people: [createPerson()] } });

  expect(screen.getByRole('radio', { name: 'Account' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Person' })).toBeNull();
});

test('gives the ring a spoken summary', async () => {
  await openReturns();

  expect(listLabels(/^Allocation chart/)).toEqual([
    'Allocation chart. You own $543,295.06. Largest shares: Property 70.3%, Broker 12.4%, Pension 12.2%.',
  ]);
});

test('shows what is owned, what is owed and net worth with a loan', async () => {
  await openReturns();

  expect(listFigures().slice(-3)).toEqual([
    'You own, $543,295.06',
    'You owe, $230,169.45',
    'Net worth, $313,125.61',
  ]);
});

test('leaves out net worth without a loan', async () => {
  await openReturns({ viewName: 'A only' });

  expect(screen.queryByText('Net worth')).toBeNull();
});
