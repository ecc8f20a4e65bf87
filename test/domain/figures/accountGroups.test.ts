import { groupAccountsByType } from '../../../src/domain/figures/accountGroups';
import { EVERYTHING_FILTER } from '../../../src/domain/figures/viewFilter';
import { createAccount, TODAY } from '../../support/factories';
import { createHoldingFigures } from '../../support/holdingFigures';

const mortgage = createAccount({ name: 'Mortgage', type: 'loan' });
const brokerage = createAccount({ name: 'Brokerage', type: 'broker' });
const collegeFund = createAccount({ name: 'College fund', type: 'broker' });
const accounts = [mortgage, brokerage, collegeFund];

function listAccountNames(groups) {
  return groups.flatMap(group => group.accounts.map(row => row.account.name));
}

test('subtotals each type, in display order', () => {
  const holdings = accounts.map(account =>
    createHoldingFigures({ account, values: { [TODAY]: '100' } }),
  );

  expect(
    groupAccountsByType(accounts, holdings, EVERYTHING_FILTER),
  ).toMatchObject([
    { type: 'broker', total: 200_00n },
    { type: 'loan', total: -100_00n },
  ]);
});

test('lists accounts without holdings on Everything', () => {
  const groups = groupAccountsByType(accounts, [], EVERYTHING_FILTER);

  expect(listAccountNames(groups)).toEqual([
    'Brokerage',
    'College fund',
    'Mortgage',
  ]);
});

test('lists an account without holdings that the view names', () => {
  const filter = { ...EVERYTHING_FILTER, accountIds: [collegeFund.id] };

  const groups = groupAccountsByType(accounts, [], filter);

  expect(listAccountNames(groups)).toEqual(['College fund']);
});

test("lists only the accounts that hold something of the view's people", () => {
  const filter = { ...EVERYTHING_FILTER, personIds: ['a'] };
  const fund = createHoldingFigures({ account: brokerage, ownerPersonId: 'a' });

  const groups = groupAccountsByType(accounts, [fund], filter);

  expect(listAccountNames(groups)).toEqual(['Brokerage']);
});
