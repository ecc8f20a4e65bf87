import {
  planAccountDeletion,
  summarizeAccountDeletion,
} from '../../../src/domain/accounts/planAccountDeletion';
import {
  applyChangeSet,
  buildHousehold,
} from '../../../src/domain/household/applyChangeSet';
import {
  createAccount,
  createCashFlow,
  createHolding,
  createSavedView,
  createValuation,
} from '../../support/factories';

const broker = createAccount();
const bank = createAccount({ type: 'bank' });
const fund = createHolding({ accountId: broker.id });
const closedFund = createHolding({ accountId: broker.id, archived: true });
const balance = createHolding({ accountId: bank.id });
const brokerView = createSavedView({ accountIds: [broker.id] });
const sharedView = createSavedView({ accountIds: [broker.id, bank.id] });
const household = buildHousehold({
  accounts: [broker, bank],
  holdings: [fund, closedFund, balance],
  valuations: [
    createValuation({ holdingId: fund.id, date: '2026-12-31' }),
    createValuation({ holdingId: fund.id }),
    createValuation({ holdingId: closedFund.id }),
    createValuation({ holdingId: balance.id }),
  ],
  cashFlows: [createCashFlow({ holdingId: fund.id })],
  views: [brokerView, sharedView],
});

test('removes the account with its holdings and their histories', () => {
  const changes = planAccountDeletion(household, broker.id);

  const { accounts, holdings, histories } = applyChangeSet(household, changes);
  expect(accounts).toEqual([bank]);
  expect(holdings).toEqual([balance]);
  expect(Object.keys(histories)).toEqual([balance.id]);
});

test('removes the account from filters and deletes an emptied view', () => {
  const changes = planAccountDeletion(household, broker.id);

  expect(applyChangeSet(household, changes).views).toEqual([
    { ...sharedView, accountIds: [bank.id] },
  ]);
});

test('the summary counts the rows of the deleted account only', () => {
  expect(summarizeAccountDeletion(household, broker.id)).toEqual({
    holdingCount: 2,
    openHoldingCount: 1,
    valuationCount: 3,
    cashFlowCount: 1,
    deletedViews: [brokerView],
  });
});
