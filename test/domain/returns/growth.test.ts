import {
  calculateOpeningGain,
  listGrowthByHolding,
  listGrowthByYear,
} from '../../../src/domain/returns/growth';
import { TODAY } from '../../support/factories';
import { createHoldingFigures } from '../../support/holdingFigures';

const LAST_YEAR = { start: '2026-01-11', end: TODAY };

const listNames = rows => rows.map(row => row.investment.holding.name);

function createFund(name, finalValue, overrides = {}) {
  return createHoldingFigures({
    name,
    values: { '2025-01-01': '100', [TODAY]: finalValue },
    ...overrides,
  });
}

test('splits growth at the end of each calendar year, latest first', () => {
  const fund = createHoldingFigures({
    values: { '2025-06-01': '100', '2025-12-31': '110', '2026-01-01': '135' },
    cashFlows: { '2026-01-01': '30' },
  });

  expect(listGrowthByYear([fund], TODAY)).toMatchObject([
    { year: 2027, periodGain: 0n },
    { year: 2026, periodGain: -5_00n },
    { year: 2025, periodGain: 10_00n },
  ]);
});

test('sizes each year against the largest gain or loss', () => {
  const fund = createHoldingFigures({
    values: { '2025-06-01': '100', '2025-12-31': '60', '2026-12-31': '70' },
  });

  const years = listGrowthByYear([fund], TODAY);

  expect(years.map(year => year.relativeSize)).toEqual([0, 0.25, 1]);
});

test('lists no years without an investment', () => {
  const cash = createFund('Cash', '200', { isCashBalance: true });

  expect(listGrowthByYear([cash], TODAY)).toEqual([]);
});

test('lists investments by growth, highest first', () => {
  const holdings = [
    createFund('Falling', '80'),
    createFund('Cash', '900', { isCashBalance: true }),
    createFund('Rising', '150'),
    createFund('Flat', '100'),
  ];

  expect(listNames(listGrowthByHolding(holdings, LAST_YEAR))).toEqual([
    'Rising',
    'Flat',
    'Falling',
  ]);
});

test('lists a closed holding only if it was open during the period', () => {
  const holdings = ['2026-01-11', '2026-01-12'].map(closingDate =>
    createHoldingFigures({
      name: `Closed ${closingDate}`,
      archived: true,
      values: { '2025-01-01': '100', [closingDate]: '0' },
    }),
  );

  expect(listNames(listGrowthByHolding(holdings, LAST_YEAR))).toEqual([
    'Closed 2026-01-12',
  ]);
});

test('lists the growth of a holding whose closing is dated tomorrow', () => {
  const fund = createHoldingFigures({
    archived: true,
    values: { '2025-01-01': '100', '2027-01-12': '0' },
    cashFlows: { '2026-06-01': '-5' },
  });

  expect(listGrowthByHolding([fund], LAST_YEAR)).toMatchObject([
    { periodGain: 5_00n },
  ]);
});

test('opening gain is the first value minus what was paid in by then', () => {
  const pension = createHoldingFigures({
    values: { '2025-01-01': '50000', [TODAY]: '58000' },
    cashFlows: { '2025-01-01': '30000', '2026-01-01': '2000' },
  });

  expect(calculateOpeningGain([pension], TODAY)).toBe(20000_00n);
});
