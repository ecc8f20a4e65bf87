import {
  planHoldingCreation,
  planHoldingEdit,
} from '../../../src/domain/holdings/planHolding';
import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import {
  createAccount,
  createEditContext,
  createHolding,
  createPerson,
  TODAY,
} from '../../support/factories';

const broker = createAccount();
const pension = createAccount({ type: 'pension' });
const mortgage = createAccount({ type: 'loan' });
const person = createPerson();
const holding = createHolding({ accountId: broker.id });
const household = buildHousehold({
  people: [person],
  accounts: [broker, pension, mortgage],
  holdings: [holding],
});

function planCreation(overrides) {
  const input = {
    accountId: broker.id,
    name: 'Fund',
    symbol: null,
    ownerPersonId: null,
    isCashBalance: false,
    priceOrValue: '25',
    units: '10',
    ...overrides,
  };
  return planHoldingCreation(household, input, createEditContext());
}

test('creates a valuation dated today and an equal initial contribution', () => {
  expect(planCreation({}).saved).toMatchObject({
    holdings: [{ mode: 'units', archived: false }],
    valuations: [{ date: TODAY, units: '10', price: '25', value: '250.00' }],
    cashFlows: [{ date: TODAY, amount: '250.00', isInitialContribution: true }],
  });
});

test('writes no cash flow for an initial contribution of 0', () => {
  expect(planCreation({ initialContribution: 0n }).saved.cashFlows).toEqual([]);
});

test('writes no cash flow for a loan', () => {
  expect(
    planCreation({ accountId: mortgage.id, units: null }).saved.cashFlows,
  ).toEqual([]);
});

test('refuses a loan that is tracked by units', () => {
  expect(planCreation({ accountId: mortgage.id })).toEqual({
    reason: 'incompatibleAccount',
  });
});

test('a units holding is never a cash balance', () => {
  expect(
    planCreation({ isCashBalance: true }).saved.holdings[0].isCashBalance,
  ).toBe(false);
});

test('a holding is joint while there is one person', () => {
  expect(
    planCreation({ ownerPersonId: person.id }).saved.holdings[0].ownerPersonId,
  ).toBeNull();
});

test('moving a holding writes the holding alone', () => {
  const moved = { ...holding, accountId: pension.id };

  expect(planHoldingEdit(household, holding.id, moved)).toEqual({
    saved: { holdings: [moved] },
  });
});

test('refuses to move a holding into a loan account', () => {
  const moved = { ...holding, accountId: mortgage.id };

  expect(planHoldingEdit(household, holding.id, moved)).toEqual({
    reason: 'incompatibleAccount',
  });
});
