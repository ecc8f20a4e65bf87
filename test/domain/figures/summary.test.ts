import {
  calculateSummary,
  calculateTotalChange,
} from '../../../src/domain/figures/summary';
import { TODAY } from '../../support/factories';
import { createHoldingFigures } from '../../support/holdingFigures';

describe('calculateSummary', () => {
  test('gives total 0 and no gain percentage for no holdings', () => {
    expect(calculateSummary([])).toMatchObject({
      total: 0n,
      gain: 0n,
      gainPercent: null,
      latestValuationDate: null,
    });
  });

  test('subtracts loans from the total', () => {
    const house = createHoldingFigures({ values: { [TODAY]: '300' } });
    const loan = createHoldingFigures({
      type: 'loan',
      values: { [TODAY]: '500' },
    });

    expect(calculateSummary([house, loan]).total).toBe(-200_00n);
  });

  test('adds the largest amounts without losing a cent', () => {
    const holdings = Array.from({ length: 200 }, () =>
      createHoldingFigures({ values: { [TODAY]: '9999999999999.99' } }),
    );

    expect(calculateSummary(holdings).total).toBe(999999999999999n * 200n);
  });

  test('does not count a rising cash balance as gain', () => {
    const cash = createHoldingFigures({
      isCashBalance: true,
      values: { '2026-12-01': '100', [TODAY]: '4000' },
    });

    expect(calculateSummary([cash]).gain).toBe(0n);
  });

  test('divides gain by the contributions, not by what is left of them', () => {
    const fund = createHoldingFigures({
      values: { [TODAY]: '500' },
      cashFlows: { '2026-01-01': '1000', '2026-06-01': '-600' },
    });

    // (500 − 400) ÷ 1,000
    expect(calculateSummary([fund]).gainPercent).toBe(10);
  });

  test.each([
    ['2001', 0.1],
    ['1999', -0.1],
    ['1999.99', 0],
  ])('rounds the gain on 2000 now worth %s to %d percent', (value, percent) => {
    const fund = createHoldingFigures({
      values: { [TODAY]: value },
      cashFlows: { [TODAY]: '2000' },
    });

    expect(calculateSummary([fund]).gainPercent).toBe(percent);
  });

  test('gives no gain percentage when nothing was paid in', () => {
    const gift = createHoldingFigures({ values: { [TODAY]: '100' } });

    expect(calculateSummary([gift]).gainPercent).toBeNull();
  });

  test('gives value 0 and gain 0 after selling everything at cost', () => {
    const shares = createHoldingFigures({
      values: { '2026-01-01': '10', '2026-02-01': '33', '2026-03-01': '0' },
      cashFlows: {
        '2026-01-01': '10',
        '2026-02-01': '22',
        '2026-03-01': '-32',
      },
    });

    expect(calculateSummary([shares])).toMatchObject({
      total: 0n,
      gain: 0n,
      gainPercent: 0,
    });
  });

  test('counts money paid in and taken out on one day as gain', () => {
    const trade = createHoldingFigures({
      values: { '2025-03-01': '0' },
      cashFlows: { '2025-03-01': ['1000', '-1200'] },
    });

    expect(calculateSummary([trade]).gain).toBe(200_00n);
  });

  test('keeps the gain of a closed holding', () => {
    const deposit = createHoldingFigures({
      archived: true,
      values: { '2026-01-01': '1000', '2026-06-01': '0' },
      cashFlows: { '2026-01-01': '1000', '2026-06-01': '-1100' },
    });

    expect(calculateSummary([deposit])).toMatchObject({
      gain: 100_00n,
      gainPercent: 10,
    });
  });

  test('counts open and closed holdings apart', () => {
    const holdings = [false, false, true].map(archived =>
      createHoldingFigures({ archived }),
    );

    expect(calculateSummary(holdings)).toMatchObject({
      openHoldingCount: 2,
      closedHoldingCount: 1,
    });
  });

  test('is stale since the last valuation of the stalest holding', () => {
    const holdings = [TODAY, '2026-02-01', '2026-05-01'].map(date =>
      createHoldingFigures({ values: { [date]: '1' } }),
    );

    expect(calculateSummary(holdings).staleSince).toBe('2026-02-01');
  });
});

describe('calculateTotalChange', () => {
  test('is null when all valuations share one date', () => {
    const holdings = ['100', '200'].map(value =>
      createHoldingFigures({ values: { [TODAY]: value } }),
    );

    expect(calculateTotalChange(holdings)).toBeNull();
  });

  test('compares with the second-latest date among all holdings', () => {
    const fund = createHoldingFigures({
      values: { '2026-10-31': '100', '2026-12-31': '130' },
    });
    const pension = createHoldingFigures({
      values: { '2026-09-30': '500', '2026-11-30': '550' },
    });

    expect(calculateTotalChange([fund, pension])).toEqual({
      amount: 30_00n,
      previousDate: '2026-11-30',
    });
  });
});
