import { planValuationDeletion } from '../../../src/domain/holdings/planValuationDeletion';
import { planValuationEdit } from '../../../src/domain/holdings/planValuationEdit';
import { planValueUpdate } from '../../../src/domain/holdings/planValueUpdate';
import { TODAY } from '../../support/factories';
import {
  applyPlan,
  createHousehold,
  getFigures,
  getValuation,
  listCashFlows,
} from './support';

const FIRST_DATE = '2021-01-11';
const MIDDLE_DATE = '2024-01-11';

/** 50,000 today and 10,000 on FIRST_DATE, with 28,400 estimated today. */
const pension = applyPlan(
  planValueUpdate,
  createHousehold({ valuations: { [TODAY]: '50000' } }),
  { date: FIRST_DATE, priceOrValue: '10000', totalPaidIn: 38_400_00n },
);

describe('a value between the earlier one and the estimate', () => {
  function addMiddleValue(input) {
    return applyPlan(planValueUpdate, pension, { date: MIDDLE_DATE, ...input });
  }

  test('takes its rise out of the estimate', () => {
    expect(listCashFlows(addMiddleValue({ priceOrValue: '30000' }))).toEqual([
      [FIRST_DATE, '10000.00'],
      [MIDDLE_DATE, '20000.00'],
      [TODAY, '8400.00'],
    ]);
  });

  test('takes no more than the estimate', () => {
    expect(listCashFlows(addMiddleValue({ priceOrValue: '45000' }))).toEqual([
      [FIRST_DATE, '10000.00'],
      [MIDDLE_DATE, '28400.00'],
    ]);
  });

  test('takes nothing when the value fell', () => {
    expect(listCashFlows(addMiddleValue({ priceOrValue: '9000' }))).toEqual(
      listCashFlows(pension),
    );
  });

  test('does not count its own payment twice', () => {
    const household = addMiddleValue({
      priceOrValue: '30000',
      cashFlowAmount: 5000_00n,
    });

    expect(getFigures(household).gain).toBe('11600.00');
  });
});

test.each([
  { value: '1000', initialContribution: '1000.00' },
  { value: '12000', initialContribution: '12000.00' },
  { value: '45000', initialContribution: '38400.00' },
])(
  'correcting the earlier value to $value keeps the total paid in',
  ({ value, initialContribution }) => {
    const household = applyPlan(planValuationEdit, pension, {
      valuation: getValuation(pension, FIRST_DATE),
      date: FIRST_DATE,
      priceOrValue: value,
    });

    expect(listCashFlows(household)[0]).toEqual([
      FIRST_DATE,
      initialContribution,
    ]);
    expect(getFigures(household).gain).toBe('11600.00');
  },
);

test('deleting the latest value deletes its estimate by default', () => {
  const household = applyPlan(planValuationDeletion, pension, {
    valuation: getValuation(pension, TODAY),
  });

  expect(getFigures(household)).toEqual({ value: '10000.00', gain: '0.00' });
});
