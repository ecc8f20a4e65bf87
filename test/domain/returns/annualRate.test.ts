import { addDays } from '../../../src/domain/dates/calendarDate';
import { calculateAnnualRate } from '../../../src/domain/returns/annualRate';
import { getPeriod } from '../../../src/domain/returns/period';
import { TODAY } from '../../support/factories';
import { createHoldingFigures } from '../../support/holdingFigures';

const YEAR_AGO = addDays(TODAY, -365);

function calculateRate(holdings, range = 'All') {
  return calculateAnnualRate(holdings, getPeriod(holdings, range, TODAY));
}

test('exists after 365 days', () => {
  const fund = createHoldingFigures({
    values: { [YEAR_AGO]: '1000', [TODAY]: '1100' },
  });

  expect(calculateRate([fund])).toBeCloseTo(0.1, 10);
});

test('is null after 364 days', () => {
  const fund = createHoldingFigures({
    values: { [addDays(TODAY, -364)]: '1000', [TODAY]: '1100' },
  });

  expect(calculateRate([fund])).toBeNull();
});

test('is null for money paid in and taken out on one day, years ago', () => {
  const trade = createHoldingFigures({
    values: { '2020-01-01': '0' },
    cashFlows: { '2020-01-01': ['1000', '-1200'] },
  });

  expect(calculateRate([trade])).toBeNull();
});

test('is null for a holding closed years ago after one month', () => {
  const shares = createHoldingFigures({
    archived: true,
    values: { '2020-01-01': '1000', '2020-02-01': '0' },
    cashFlows: { '2020-01-01': '1000', '2020-02-01': '-1200' },
  });

  expect(calculateRate([shares])).toBeNull();
});

test('is -1 for a total loss of money paid in a year ago', () => {
  const shares = createHoldingFigures({
    values: { [YEAR_AGO]: '1000', '2026-03-01': '0' },
  });

  expect(calculateRate([shares])).toBe(-1);
});

test('is null for a total loss of money paid in last month', () => {
  const shares = createHoldingFigures({
    values: { '2026-12-01': '1000', [TODAY]: '0' },
  });

  expect(calculateRate([shares])).toBeNull();
});

test('starts from the first value, not from earlier contributions', () => {
  const pension = createHoldingFigures({
    values: { [YEAR_AGO]: '1000', [TODAY]: '1050' },
    cashFlows: { [YEAR_AGO]: '400' },
  });

  expect(calculateRate([pension])).toBeCloseTo(0.05, 10);
});

test('starts from the value at the start of the range', () => {
  const fund = createHoldingFigures({
    values: { '2020-01-01': '10', '2025-12-31': '1000', [TODAY]: '1200' },
  });

  expect(calculateRate([fund], '1Y')).toBeCloseTo(0.2, 10);
});

test('ignores cash balances and loans', () => {
  const values = { [YEAR_AGO]: '1000', [TODAY]: '2000' };
  const cash = createHoldingFigures({ isCashBalance: true, values });
  const loan = createHoldingFigures({ type: 'loan', values });

  expect(calculateRate([cash, loan])).toBeNull();
});
