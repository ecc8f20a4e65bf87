import {
  planEarlierContributions,
  spreadContributions,
} from '../../../src/domain/holdings/earlierHistory';
import { planValueUpdate } from '../../../src/domain/holdings/planValueUpdate';
import { applyChangeSet } from '../../../src/domain/household/applyChangeSet';
import {
  createEditContext,
  createValuation,
  TODAY,
} from '../../support/factories';
import { HOLDING_ID } from '../../support/holdingFixtures';
import {
  applyPlan,
  createHousehold,
  getFigures,
  getRecords,
  listCashFlows,
} from './support';

const pension = createHousehold({ valuations: { [TODAY]: '50000' } });
const earlierValue = { date: '2021-01-11', priceOrValue: '10000' };

test('moves the initial contribution and notes the rest as estimated', () => {
  const household = applyPlan(planValueUpdate, pension, earlierValue);

  expect(getRecords(household).cashFlows).toMatchObject([
    { date: '2021-01-11', amount: '10000.00', isInitialContribution: true },
    { date: TODAY, amount: '40000.00', note: 'Estimated' },
  ]);
});

test('uses the total that the user gives', () => {
  const household = applyPlan(planValueUpdate, pension, {
    ...earlierValue,
    totalPaidIn: 38_400_00n,
  });

  expect(getFigures(household).gain).toBe('11600.00');
});

test('moves the whole contribution when the earlier value is higher', () => {
  const household = applyPlan(planValueUpdate, pension, {
    ...earlierValue,
    priceOrValue: '60000',
  });

  expect(listCashFlows(household)).toEqual([['2021-01-11', '50000.00']]);
});

test('spreads over many added dates, up to the old first date only', () => {
  const household = createHousehold({
    valuations: { '2026-01-01': '1000', '2026-06-01': '1200' },
  });
  const added = [
    createValuation({
      holdingId: HOLDING_ID,
      date: '2025-01-01',
      value: '700',
    }),
    createValuation({
      holdingId: HOLDING_ID,
      date: '2024-01-01',
      value: '400',
    }),
  ];

  const changes = planEarlierContributions(
    getRecords(household),
    added,
    undefined,
    createEditContext(),
  );

  expect(listCashFlows(applyChangeSet(household, changes))).toEqual([
    ['2024-01-01', '400.00'],
    ['2025-01-01', '300.00'],
    ['2026-01-01', '300.00'],
  ]);
});

test('changes no cash flow for a valuation after the first one', () => {
  const household = createHousehold({ valuations: { '2026-01-01': '1000' } });
  const added = [
    createValuation({ holdingId: HOLDING_ID, date: '2026-02-01' }),
  ];

  expect(
    planEarlierContributions(
      getRecords(household),
      added,
      undefined,
      createEditContext(),
    ),
  ).toEqual({});
});

test('spreadContributions loses no cent', () => {
  const dates = ['2026-01-31', '2026-02-28', '2026-03-31'];

  const cashFlows = spreadContributions(
    HOLDING_ID,
    100_00n,
    dates,
    createEditContext(),
  );

  expect(cashFlows.map(({ amount }) => amount)).toEqual([
    '33.33',
    '33.33',
    '33.34',
  ]);
});
