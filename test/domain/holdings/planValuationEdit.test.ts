import { planCashFlowCreation } from '../../../src/domain/holdings/planCashFlow';
import { planValuationEdit } from '../../../src/domain/holdings/planValuationEdit';
import { planValueUpdate } from '../../../src/domain/holdings/planValueUpdate';
import {
  applyPlan,
  createHousehold,
  getFigures,
  getRecords,
  getValuation,
  listCashFlows,
  listUnits,
  runPlan,
} from './support';

function createEdit(household, date, overrides) {
  const valuation = getValuation(household, date);
  return {
    valuation,
    date,
    priceOrValue: valuation.price ?? valuation.value,
    ...overrides,
  };
}

function applyEdit(household, date, overrides) {
  return applyPlan(
    planValuationEdit,
    household,
    createEdit(household, date, overrides),
  );
}

describe('the first valuation', () => {
  const mistyped = createHousehold({
    valuations: { '2026-01-15': ['10', '250'] },
  });

  test('corrects an initial contribution that equalled it', () => {
    const household = applyEdit(mistyped, '2026-01-15', { priceOrValue: '25' });

    expect(getFigures(household)).toEqual({ value: '250.00', gain: '0.00' });
  });

  test('keeps the initial contribution when the user declines', () => {
    const household = applyEdit(mistyped, '2026-01-15', {
      priceOrValue: '25',
      correctsInitialContribution: false,
    });

    expect(listCashFlows(household)).toEqual([['2026-01-15', '2500.00']]);
  });

  test('keeps an initial contribution that differed from it', () => {
    const pension = createHousehold({
      valuations: { '2026-01-15': '5000' },
      initialContribution: '3000.00',
    });

    const household = applyEdit(pension, '2026-01-15', {
      priceOrValue: '4000',
    });

    expect(listCashFlows(household)).toEqual([['2026-01-15', '3000.00']]);
  });

  test('does not record corrected units as a trade', () => {
    const household = applyEdit(mistyped, '2026-01-15', { units: '1' });

    expect(listCashFlows(household)).toEqual([['2026-01-15', '250.00']]);
  });

  test('corrects the initial contribution beside a purchase of the same date', () => {
    const topped = createHousehold({
      valuations: { '2026-01-15': ['20', '25'] },
      initialContribution: '250.00',
      cashFlows: { '2026-01-15': '250.00' },
    });

    const household = applyEdit(topped, '2026-01-15', { units: '18' });

    expect(getFigures(household)).toEqual({ value: '450.00', gain: '0.00' });
  });

  test('takes the initial contribution to its new date', () => {
    const household = applyEdit(mistyped, '2026-01-15', { date: '2025-05-01' });

    expect(listCashFlows(household)).toEqual([['2025-05-01', '2500.00']]);
  });
});

describe('two trades on one date', () => {
  // 10 units were bought and 4 sold, all at 25.
  const traded = applyPlan(
    planValueUpdate,
    createHousehold({
      valuations: { '2026-01-15': ['10', '25'], '2026-02-15': ['20', '25'] },
      cashFlows: { '2026-02-15': '250.00' },
    }),
    { date: '2026-02-15', priceOrValue: '25', units: '16' },
  );

  test('keep the gain when the units are corrected', () => {
    const household = applyEdit(traded, '2026-02-15', { units: '17' });

    expect(getFigures(household)).toEqual({ value: '425.00', gain: '0.00' });
  });

  test('both move to the new date', () => {
    const household = applyEdit(traded, '2026-02-15', { date: '2026-02-01' });

    expect(listCashFlows(household).map(([date]) => date)).toEqual([
      '2026-01-15',
      '2026-02-01',
      '2026-02-01',
    ]);
  });
});

describe('a purchase', () => {
  const valuations = {
    '2026-01-15': ['10', '25'],
    '2026-02-15': ['20', '25'],
    '2026-03-15': ['20', '25'],
  };
  const purchased = createHousehold({
    valuations,
    cashFlows: { '2026-02-15': '250.00' },
  });

  test('corrects its cash flow and the later units with its units', () => {
    const household = applyEdit(purchased, '2026-02-15', { units: '12' });

    expect(listUnits(household)).toEqual(['10', '12', '12']);
    expect(listCashFlows(household).slice(1)).toEqual([
      ['2026-02-15', '50.00'],
    ]);
  });

  test('corrects its cash flow with its price', () => {
    const household = applyEdit(purchased, '2026-02-15', {
      priceOrValue: '20',
    });

    expect(listCashFlows(household).slice(1)).toEqual([
      ['2026-02-15', '200.00'],
    ]);
  });

  test('keeps a cash flow that was not units × price', () => {
    const withFee = createHousehold({
      valuations,
      cashFlows: { '2026-02-15': '259.00' },
    });

    const household = applyEdit(withFee, '2026-02-15', { priceOrValue: '20' });

    expect(listCashFlows(household).slice(1)).toEqual([
      ['2026-02-15', '259.00'],
    ]);
  });

  test('leaves a fee of the same date as it is', () => {
    const withFee = applyPlan(planCashFlowCreation, purchased, {
      date: '2026-02-15',
      amount: 9_00n,
    });

    const household = applyEdit(withFee, '2026-02-15', { units: '12' });

    expect(getFigures(household).gain).toBe('-9.00');
  });

  test('loses its cash flow when the units return to the previous count', () => {
    const household = applyEdit(purchased, '2026-02-15', { units: '10' });

    expect(listCashFlows(household)).toEqual([['2026-01-15', '250.00']]);
  });

  test('takes its cash flow to its new date', () => {
    const household = applyEdit(purchased, '2026-02-15', {
      date: '2026-02-01',
    });

    expect(listCashFlows(household).slice(1)).toEqual([
      ['2026-02-01', '250.00'],
    ]);
  });

  test('is created by adding units to a valuation', () => {
    const household = applyEdit(purchased, '2026-03-15', { units: '24' });

    expect(getFigures(household)).toEqual({ value: '600.00', gain: '0.00' });
  });

  test.each([
    { date: '2026-02-15', reason: 'duplicateDate' },
    { date: '2026-01-01', reason: 'reorderedValuation' },
    { date: '2026-02-01', reason: 'reorderedValuation' },
    { date: '2027-01-12', reason: 'futureDate' },
  ])(
    'blocks moving the next valuation to $date: $reason',
    ({ date, reason }) => {
      const edit = createEdit(purchased, '2026-03-15', { date });

      expect(runPlan(planValuationEdit, purchased, edit)).toMatchObject({
        reason,
      });
    },
  );
});

test('moves a value past other values', () => {
  const pension = createHousehold({
    valuations: {
      '2026-01-15': '100',
      '2026-06-15': '130',
      '2026-07-15': '110',
    },
  });

  const household = applyEdit(pension, '2026-07-15', { date: '2026-03-15' });

  expect(getFigures(household).value).toBe('130.00');
});

test('edits imported history without units as a value', () => {
  const imported = createHousehold({
    valuations: { '2025-01-15': '200', '2026-01-15': ['10', '25'] },
  });

  const household = applyEdit(imported, '2025-01-15', { priceOrValue: '210' });

  expect(getRecords(household).valuations[0]).toMatchObject({
    units: null,
    price: null,
    value: '210.00',
  });
});

test('refuses to move imported history past the first unit count', () => {
  const imported = createHousehold({
    valuations: {
      '2024-01-15': '150',
      '2025-01-15': '200',
      '2026-01-15': ['10', '25'],
    },
  });
  const edit = createEdit(imported, '2025-01-15', { date: '2026-06-15' });

  expect(runPlan(planValuationEdit, imported, edit)).toMatchObject({
    reason: 'reorderedValuation',
  });
});
