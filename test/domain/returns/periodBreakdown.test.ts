import { calculateSummary } from '../../../src/domain/figures/summary';
import { getPeriod } from '../../../src/domain/returns/period';
import { calculatePeriodBreakdown } from '../../../src/domain/returns/periodBreakdown';
import { TODAY } from '../../support/factories';
import { createHoldingFigures } from '../../support/holdingFigures';

function calculateBreakdown(holdings, range) {
  return calculatePeriodBreakdown(holdings, getPeriod(holdings, range, TODAY));
}

test('All starts on the day before the first valuation', () => {
  const fund = createHoldingFigures({ values: { '2024-03-01': '100' } });

  expect(getPeriod([fund], 'All', TODAY).start).toBe('2024-02-29');
});

test('a range that starts in a shorter month starts on its last day', () => {
  expect(getPeriod([], '6M', '2027-08-31').start).toBe('2027-02-28');
});

test('records dated on the start belong to the start total', () => {
  const fund = createHoldingFigures({
    values: { '2025-01-01': '100', '2026-01-11': '300' },
    cashFlows: { '2026-01-11': '200' },
  });

  expect(calculateBreakdown([fund], '1Y')).toMatchObject({
    startTotal: 300_00n,
    netContribution: 0n,
  });
});

test('paid in is contributions minus withdrawals, and is not growth', () => {
  const fund = createHoldingFigures({
    values: { '2025-01-01': '1000', [TODAY]: '1350' },
    cashFlows: { '2026-05-01': '500', '2026-06-01': '-200' },
  });

  expect(calculateBreakdown([fund], '1Y')).toMatchObject({
    netContribution: 300_00n,
    periodGain: 50_00n,
  });
});

test('adding a holding changes neither gain nor growth', () => {
  const holdings = [
    createHoldingFigures({
      values: { '2026-09-01': '1000', '2026-10-01': '1100' },
      cashFlows: { '2026-09-01': '1000' },
    }),
    createHoldingFigures({
      values: { [TODAY]: '10000' },
      cashFlows: { [TODAY]: '10000' },
    }),
  ];

  expect(calculateSummary(holdings).gain).toBe(100_00n);
  expect(calculateBreakdown(holdings, 'All').periodGain).toBe(100_00n);
});

test('a pension entered with earlier gain is a new holding, not growth', () => {
  const pension = createHoldingFigures({
    values: { '2026-12-01': '50000' },
    cashFlows: { '2026-12-01': '30000' },
  });

  expect(calculateBreakdown([pension], '6M')).toMatchObject({
    newHoldingValue: 50000_00n,
    netContribution: 0n,
    periodGain: 0n,
  });
});

test('repaying a loan is a positive change', () => {
  const loan = createHoldingFigures({
    type: 'loan',
    values: { '2025-01-01': '900', [TODAY]: '700' },
  });

  expect(calculateBreakdown([loan], '1Y').loanChange).toBe(200_00n);
});

test('cash first valued in the period counts wholly as its change', () => {
  const cash = createHoldingFigures({
    isCashBalance: true,
    values: { '2026-12-01': '800' },
  });

  expect(calculateBreakdown([cash], '1Y')).toMatchObject({
    cashChange: 800_00n,
    newHoldingValue: 0n,
  });
});
