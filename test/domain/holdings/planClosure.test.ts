import {
  planAccountClosure,
  planHoldingClosure,
} from '../../../src/domain/holdings/planClosure';
import {
  getReopeningDefaults,
  planHoldingReopening,
} from '../../../src/domain/holdings/planReopening';
import { applyChangeSet } from '../../../src/domain/household/applyChangeSet';
import { createEditContext, TODAY } from '../../support/factories';
import { HOLDING_ID } from '../../support/holdingFixtures';
import {
  applyPlan,
  createHousehold,
  getFigures,
  listCashFlows,
  runPlan,
} from './support';

const deposit = createHousehold({ valuations: { '2026-01-15': '10000' } });

function reopenWithDefaults(household) {
  return applyPlan(
    planHoldingReopening,
    household,
    getReopeningDefaults(household, HOLDING_ID),
  );
}

test('closing leaves no value and keeps the gain', () => {
  const household = applyPlan(planHoldingClosure, deposit, {
    proceeds: 10_300_00n,
  });

  expect(getFigures(household)).toEqual({ value: '0.00', gain: '300.00' });
  expect(household.holdings[0].archived).toBe(true);
});

test('closing without proceeds is a total loss', () => {
  const household = applyPlan(planHoldingClosure, deposit, { proceeds: 0n });

  expect(getFigures(household)).toEqual({ value: '0.00', gain: '-10000.00' });
});

test('refuses a closing date before the latest cash flow', () => {
  const household = createHousehold({
    valuations: { '2026-01-15': '100' },
    cashFlows: { '2026-05-01': '-5.00' },
  });

  const result = runPlan(planHoldingClosure, household, { date: '2026-04-30' });

  expect(result).toEqual({ reason: 'beforeLatestRecord', date: '2026-05-01' });
});

test('refuses to close a holding with a restored record after today', () => {
  const household = createHousehold({
    valuations: { '2026-01-15': '100', '2027-01-12': '110' },
  });

  expect(runPlan(planHoldingClosure, household, {})).toEqual({
    reason: 'futureRecord',
    date: '2027-01-12',
  });
});

test('closes the holdings of an account at their current values', () => {
  const changes = planAccountClosure(
    deposit,
    deposit.accounts[0].id,
    createEditContext(),
  );

  expect(getFigures(applyChangeSet(deposit, changes))).toEqual({
    value: '0.00',
    gain: '0.00',
  });
});

test('reopening restores the proceeds as the value', () => {
  const closed = applyPlan(planHoldingClosure, deposit, {
    proceeds: 10_300_00n,
  });

  const household = reopenWithDefaults(closed);

  expect(getFigures(household)).toEqual({ value: '10300.00', gain: '300.00' });
  expect(household.holdings[0].archived).toBe(false);
});

test('reopening keeps a larger withdrawal of the closing date', () => {
  const mostlyWithdrawn = createHousehold({
    valuations: { '2026-01-15': '1000', [TODAY]: '100' },
    cashFlows: { [TODAY]: '-900.00' },
  });

  const household = reopenWithDefaults(
    applyPlan(planHoldingClosure, mostlyWithdrawn),
  );

  expect(listCashFlows(household)).toEqual(listCashFlows(mostlyWithdrawn));
});

test('reopening finds an imported closing withdrawal, which has no note', () => {
  const imported = createHousehold({
    valuations: { '2026-01-15': '1000', '2026-06-15': '0' },
    cashFlows: { '2026-06-15': '-1100.00' },
    holding: { archived: true },
  });

  expect(getFigures(reopenWithDefaults(imported))).toEqual({
    value: '1100.00',
    gain: '100.00',
  });
});

test.each([
  { lastDate: '2026-01-15', proceeds: 10_01n, price: '6.67' },
  { lastDate: '2026-01-15', proceeds: 12_00n, price: '8' },
  { lastDate: TODAY, proceeds: 10_01n, price: '6.67' },
  { lastDate: TODAY, proceeds: 12_00n, price: '8' },
])(
  '1.5 units valued on $lastDate reopen at the sale price $price',
  ({ lastDate, proceeds, price }) => {
    const fund = createHousehold({
      valuations: { [lastDate]: ['1.5', '6.67'] },
    });

    const closed = applyPlan(planHoldingClosure, fund, { proceeds });

    expect(getReopeningDefaults(closed, HOLDING_ID)).toMatchObject({
      units: '1.5',
      priceOrValue: price,
    });
  },
);
