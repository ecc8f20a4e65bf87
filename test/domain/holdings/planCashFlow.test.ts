import {
  planCashFlowCreation,
  planCashFlowDeletion,
  planCashFlowEdit,
} from '../../../src/domain/holdings/planCashFlow';
import {
  applyPlan,
  createHousehold,
  getFigures,
  getRecords,
  runPlan,
} from './support';

const pension = createHousehold({ valuations: { '2026-01-15': '1000' } });
const fund = createHousehold({ valuations: { '2026-01-15': ['10', '25'] } });

test('paying in with the value leaves the gain as it is', () => {
  const household = applyPlan(planCashFlowCreation, pension, {
    amount: 200_00n,
    changesValue: true,
  });

  expect(getFigures(household)).toEqual({ value: '1200.00', gain: '0.00' });
});

test('taking out without a change in value is a dividend', () => {
  const household = applyPlan(planCashFlowCreation, fund, { amount: -8_00n });

  expect(getFigures(household)).toEqual({ value: '250.00', gain: '8.00' });
});

test('selling units values the rest at the sale price', () => {
  const household = applyPlan(planCashFlowCreation, fund, {
    amount: -120_00n,
    trade: { unitCount: '4', price: '30' },
  });

  expect(getFigures(household)).toEqual({ value: '180.00', gain: '50.00' });
});

test('changes no value when a later valuation exists', () => {
  const household = applyPlan(planCashFlowCreation, pension, {
    date: '2026-01-01',
    amount: 200_00n,
    changesValue: true,
  });

  expect(getRecords(household).valuations).toBe(getRecords(pension).valuations);
});

test('refuses to sell more units than are held', () => {
  const result = runPlan(planCashFlowCreation, fund, {
    amount: -275_00n,
    trade: { unitCount: '10.000001', price: '25' },
  });

  expect(result).toMatchObject({ reason: 'negativeUnits' });
});

test('refuses to take out more than the value', () => {
  const result = runPlan(planCashFlowCreation, pension, {
    amount: -1000_01n,
    changesValue: true,
  });

  expect(result).toMatchObject({ reason: 'negativeValue' });
});

test('an edit changes the gain and not the value', () => {
  const [cashFlow] = getRecords(pension).cashFlows;

  const household = applyPlan(planCashFlowEdit, pension, {
    cashFlow,
    amount: 900_00n,
    note: null,
  });

  expect(getFigures(household)).toEqual({ value: '1000.00', gain: '100.00' });
});

test.each([planCashFlowCreation, planCashFlowEdit])(
  '%p refuses a future date',
  plan => {
    const [cashFlow] = getRecords(pension).cashFlows;

    const result = runPlan(plan, pension, {
      cashFlow,
      date: '2027-01-12',
      amount: 1n,
    });

    expect(result).toEqual({ reason: 'futureDate' });
  },
);

test('refuses to delete a cash flow of a closed holding', () => {
  const household = createHousehold({
    valuations: { '2026-01-15': '0' },
    holding: { archived: true },
  });

  const result = planCashFlowDeletion(
    household,
    getRecords(household).cashFlows[0],
  );

  expect(result).toEqual({ reason: 'closedHolding' });
});
