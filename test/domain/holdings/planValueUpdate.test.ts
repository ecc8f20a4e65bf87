import {
  detectLargeChange,
  getValueUpdateFacts,
  planValueUpdate,
} from '../../../src/domain/holdings/planValueUpdate';
import { TODAY } from '../../support/factories';
import {
  applyPlan,
  createHousehold,
  getFigures,
  getRecords,
  listCashFlows,
  listUnits,
  runPlan,
} from './support';

const tenUnits = createHousehold({
  valuations: { '2026-01-15': ['10', '25'] },
});
const withMarchPurchase = createHousehold({
  valuations: { '2026-01-15': ['10', '25'], '2026-03-15': ['15', '25'] },
  cashFlows: { '2026-03-15': '125.00' },
});

test('a new price changes the value and no contribution', () => {
  const household = applyPlan(planValueUpdate, tenUnits, {
    priceOrValue: '30',
  });

  expect(getFigures(household)).toEqual({ value: '300.00', gain: '50.00' });
  expect(listCashFlows(household)).toEqual([['2026-01-15', '250.00']]);
});

test('overwrites the valuation of the same date', () => {
  const household = applyPlan(planValueUpdate, tenUnits, {
    date: '2026-01-15',
    priceOrValue: '30',
  });

  expect(getRecords(household).valuations).toEqual([
    { ...getRecords(tenUnits).valuations[0], price: '30', value: '300.00' },
  ]);
});

test('rounds units × price half-up', () => {
  const household = applyPlan(planValueUpdate, tenUnits, {
    priceOrValue: '6.67',
    units: '1.5',
  });

  expect(getFigures(household).value).toBe('10.01'); // 10.005
});

test('records new units as money paid in', () => {
  const household = applyPlan(planValueUpdate, tenUnits, {
    priceOrValue: '25',
    units: '20',
  });

  expect(getFigures(household)).toEqual({ value: '500.00', gain: '0.00' });
});

test('records sold units as money taken out', () => {
  const household = applyPlan(planValueUpdate, tenUnits, {
    priceOrValue: '30',
    units: '6',
  });

  expect(listCashFlows(household)).toContainEqual([TODAY, '-120.00']);
});

test('writes no cash flow for units that cost nothing', () => {
  const household = applyPlan(planValueUpdate, tenUnits, {
    priceOrValue: '12.5',
    units: '20',
    cashFlowAmount: 0n,
  });

  expect(listCashFlows(household)).toEqual([['2026-01-15', '250.00']]);
});

test('treats a payment as included in the new value', () => {
  const pension = createHousehold({ valuations: { '2026-01-15': '1000' } });

  const household = applyPlan(planValueUpdate, pension, {
    priceOrValue: '1300',
    cashFlowAmount: 200_00n,
  });

  expect(getFigures(household)).toEqual({ value: '1300.00', gain: '100.00' });
});

describe('a back-dated unit change', () => {
  const purchase = { date: '2026-02-15', priceOrValue: '25', units: '20' };

  test('adds the difference to later valuations when asked to', () => {
    const household = applyPlan(planValueUpdate, withMarchPurchase, {
      ...purchase,
      updatesLaterUnits: true,
    });

    expect(listUnits(household)).toEqual(['10', '20', '25']);
    expect(getFigures(household)).toEqual({ value: '625.00', gain: '0.00' });
  });

  test('leaves later valuations that already include it', () => {
    const household = applyPlan(planValueUpdate, withMarchPurchase, {
      ...purchase,
      updatesLaterUnits: false,
    });

    expect(listUnits(household)).toEqual(['10', '20', '15']);
  });

  test.each([
    { nextUnits: '10', suggestedAnswer: true },
    { nextUnits: '20', suggestedAnswer: false },
    { nextUnits: '15', suggestedAnswer: null },
  ])(
    'from 10 to 20 suggests $suggestedAnswer when the next count is $nextUnits',
    ({ nextUnits, suggestedAnswer }) => {
      const household = createHousehold({
        valuations: {
          '2026-01-15': ['10', '25'],
          '2026-03-15': [nextUnits, '25'],
        },
      });

      const facts = runPlan(getValueUpdateFacts, household, purchase);

      expect(facts.laterUnitsQuestion.suggestedAnswer).toBe(suggestedAnswer);
    },
  );

  test('suggests nothing when the next count comes from an equal purchase', () => {
    const facts = runPlan(getValueUpdateFacts, withMarchPurchase, {
      ...purchase,
      units: '15',
    });

    expect(facts.laterUnitsQuestion.suggestedAnswer).toBeNull();
  });

  test('is refused when a later count would be negative', () => {
    const household = createHousehold({
      valuations: { '2026-01-15': ['10', '25'], '2026-03-15': ['3', '25'] },
    });

    const result = runPlan(planValueUpdate, household, {
      ...purchase,
      units: '5',
      updatesLaterUnits: true,
    });

    expect(result).toEqual({ reason: 'negativeUnits', date: '2026-03-15' });
  });

  test('before the first valuation changes nothing later', () => {
    const household = applyPlan(planValueUpdate, tenUnits, {
      date: '2025-01-15',
      priceOrValue: '20',
      units: '4',
    });

    expect(listUnits(household)).toEqual(['4', '10']);
    expect(getFigures(household).gain).toBe('0.00');
  });
});

test.each([
  { date: '2025-12-31', heldUnits: '10' },
  { date: '2026-03-14', heldUnits: '10' },
  { date: '2026-03-15', heldUnits: '15' },
])('defaults to $heldUnits units on $date', ({ date, heldUnits }) => {
  expect(
    runPlan(getValueUpdateFacts, withMarchPurchase, { date }),
  ).toMatchObject({ heldUnits });
});

test('a unit count within history without units is not a trade', () => {
  const household = createHousehold({
    valuations: { '2025-01-15': '200', '2026-01-15': ['10', '25'] },
  });

  const facts = runPlan(getValueUpdateFacts, household, {
    date: '2025-06-15',
    units: '8',
  });

  expect(facts).toMatchObject({ heldUnits: '10', trade: null });
});

test('refuses a future date', () => {
  const result = runPlan(planValueUpdate, tenUnits, {
    date: '2027-01-12',
    priceOrValue: '30',
  });

  expect(result).toEqual({ reason: 'futureDate' });
});

test('refuses a value of 10^13', () => {
  const result = runPlan(planValueUpdate, tenUnits, {
    priceOrValue: '1000000000000',
  });

  expect(result).toMatchObject({ reason: 'valueTooLarge' });
});

test('refuses a closed holding', () => {
  const household = createHousehold({
    valuations: { '2026-01-15': '0' },
    holding: { archived: true },
  });

  expect(runPlan(planValueUpdate, household, { priceOrValue: '30' })).toEqual({
    reason: 'closedHolding',
  });
});

test.each([
  ['100.00', 200_00n, null],
  ['100.00', 200_01n, 'doubled'],
  ['100.00', 50_00n, null],
  ['100.00', 49_99n, 'halved'],
  ['0.00', 500_00n, null],
])(
  'detectLargeChange from %s to %p cents is %p',
  (value, newValue, expected) => {
    expect(detectLargeChange({ value }, newValue)).toBe(expected);
  },
);
