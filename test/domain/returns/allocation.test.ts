import {
  calculateAllocation,
  calculateBalanceSheet,
} from '../../../src/domain/returns/allocation';
import { TODAY } from '../../support/factories';
import { createHoldingFigures } from '../../support/holdingFigures';

const getType = row => row.account.type;

function createHoldings(...typesAndValues) {
  return typesAndValues.map(([type, value]) =>
    createHoldingFigures({ type, values: { [TODAY]: value } }),
  );
}

test('groups holdings by key, largest share first', () => {
  const holdings = createHoldings(
    ['bank', '250'],
    ['broker', '500'],
    ['broker', '250'],
  );

  expect(calculateAllocation(holdings, getType)).toEqual([
    { key: 'broker', value: 750_00n, percent: 75 },
    { key: 'bank', value: 250_00n, percent: 25 },
  ]);
});

test('rounds three equal shares so that they add up to 100', () => {
  const holdings = createHoldings(
    ['bank', '1'],
    ['broker', '1'],
    ['other', '1'],
  );

  const shares = calculateAllocation(holdings, getType);

  expect(shares.map(share => share.percent)).toEqual([33.4, 33.3, 33.3]);
});

test('gives loans and worthless holdings no share', () => {
  const holdings = createHoldings(['loan', '500'], ['broker', '0']);

  expect(calculateAllocation(holdings, getType)).toEqual([]);
});

test('splits net worth into assets and liabilities', () => {
  const holdings = createHoldings(['property', '300'], ['loan', '500']);

  expect(calculateBalanceSheet(holdings)).toEqual({
    assets: 300_00n,
    liabilities: -500_00n,
    netWorth: -200_00n,
  });
});
