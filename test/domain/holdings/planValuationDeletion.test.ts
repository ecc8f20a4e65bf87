import { planValuationDeletion } from '../../../src/domain/holdings/planValuationDeletion';
import {
  applyPlan,
  createHousehold,
  getFigures,
  getValuation,
  listCashFlows,
  listUnits,
  runPlan,
} from './support';

function deleteValuation(household, date, answers = {}) {
  const valuation = getValuation(household, date);
  return applyPlan(planValuationDeletion, household, { valuation, ...answers });
}

const twoPurchases = createHousehold({
  valuations: {
    '2026-01-15': ['10', '25'],
    '2026-02-15': ['20', '25'],
    '2026-03-15': ['25', '25'],
  },
  cashFlows: { '2026-02-15': '250.00', '2026-03-15': '125.00' },
});

test('deletes a purchase with its cash flow and its later units', () => {
  const household = deleteValuation(twoPurchases, '2026-02-15', {
    updatesLaterUnits: true,
  });

  expect(listUnits(household)).toEqual(['10', '15']);
  expect(getFigures(household).gain).toBe('0.00');
});

test('keeps the cash flow when the user declines', () => {
  const household = deleteValuation(twoPurchases, '2026-03-15', {
    deletesCashFlows: false,
  });

  expect(listCashFlows(household)).toContainEqual(['2026-03-15', '125.00']);
});

test('never deletes the initial contribution', () => {
  const household = deleteValuation(twoPurchases, '2026-01-15', {
    deletesCashFlows: true,
  });

  expect(listCashFlows(household)).toContainEqual(['2026-01-15', '250.00']);
});

test.each([
  { value: '1200', cashFlowCount: 1 },
  { value: '1250', cashFlowCount: 2 },
])(
  'by default leaves $cashFlowCount cash flows when 200 paid in raised 1000 to $value',
  ({ value, cashFlowCount }) => {
    const pension = createHousehold({
      valuations: { '2026-01-15': '1000', '2026-02-15': value },
      cashFlows: { '2026-02-15': '200.00' },
    });

    expect(listCashFlows(deleteValuation(pension, '2026-02-15'))).toHaveLength(
      cashFlowCount,
    );
  },
);

test('refuses to remove units that were sold later', () => {
  const household = createHousehold({
    valuations: {
      '2026-01-15': ['10', '25'],
      '2026-02-15': ['20', '25'],
      '2026-03-15': ['4', '25'],
    },
  });

  const result = runPlan(planValuationDeletion, household, {
    valuation: getValuation(household, '2026-02-15'),
    updatesLaterUnits: true,
  });

  expect(result).toEqual({ reason: 'negativeUnits', date: '2026-03-15' });
});

test.each([
  { name: 'the only valuation', valuations: { '2026-01-15': '100' } },
  {
    name: 'the only valuation with units',
    valuations: { '2025-01-15': '100', '2026-01-15': ['10', '25'] },
  },
])('refuses to delete $name', ({ valuations }) => {
  const household = createHousehold({ valuations });
  const valuation = getValuation(household, '2026-01-15');

  expect(runPlan(planValuationDeletion, household, { valuation })).toEqual({
    reason: 'lastValuation',
  });
});

test('by default keeps a contribution that a later value includes', () => {
  const pension = createHousehold({
    valuations: {
      '2026-01-15': '1000',
      '2026-02-15': '1200',
      '2026-03-15': '1200',
    },
    cashFlows: { '2026-02-15': '200.00' },
  });

  expect(getFigures(deleteValuation(pension, '2026-02-15')).gain).toBe('0.00');
});
