import { addDays } from '../../../src/domain/dates/calendarDate';
import { getValueOn } from '../../../src/domain/figures/timeline';
import { TODAY } from '../../support/factories';
import { createHoldingFigures } from '../../support/holdingFigures';

describe('value', () => {
  test.each([
    ['2026-02-28', 0n],
    ['2026-03-01', 100_00n],
    ['2026-05-31', 100_00n],
    ['2026-06-01', 120_50n],
  ])('on %s is that of the latest valuation so far', (date, expected) => {
    const fund = createHoldingFigures({
      values: { '2026-03-01': '100', '2026-06-01': '120.5' },
    });

    expect(getValueOn(fund, date)).toBe(expected);
  });

  test('is 0 without a valuation', () => {
    expect(createHoldingFigures().value).toBe(0n);
  });

  test('is negative for a loan', () => {
    const loan = createHoldingFigures({
      type: 'loan',
      values: { [TODAY]: '500' },
    });

    expect(loan.value).toBe(-500_00n);
  });

  test('ignores a valuation dated tomorrow', () => {
    const fund = createHoldingFigures({
      values: { [TODAY]: '100', [addDays(TODAY, 1)]: '999' },
    });

    expect(fund.value).toBe(100_00n);
  });
});

describe('net contribution', () => {
  test('ignores a cash flow dated tomorrow', () => {
    const fund = createHoldingFigures({
      values: { [TODAY]: '100' },
      cashFlows: { [TODAY]: '100', [addDays(TODAY, 1)]: '50' },
    });

    expect(fund.netContribution).toBe(100_00n);
  });

  test('is 0 until the holding has a valuation', () => {
    const fund = createHoldingFigures({
      values: { [addDays(TODAY, 1)]: '100' },
      cashFlows: { [TODAY]: '100' },
    });

    expect(fund.netContribution).toBe(0n);
  });

  test.each([{ type: 'loan' }, { type: 'bank', isCashBalance: true }])(
    'is 0 for %j, which is not an investment',
    options => {
      const figures = createHoldingFigures({
        ...options,
        values: { [TODAY]: '100' },
        cashFlows: { [TODAY]: '40' },
      });

      expect(figures.netContribution).toBe(0n);
    },
  );
});

describe('isStale', () => {
  test.each([
    ['broker', 90, false],
    ['broker', 91, true],
    ['property', 365, false],
    ['property', 366, true],
  ])('for a %s holding valued %i days ago is %s', (type, age, expected) => {
    const figures = createHoldingFigures({
      type,
      values: { [addDays(TODAY, -age)]: '100' },
    });

    expect(figures.isStale).toBe(expected);
  });

  test('is false for a closed holding', () => {
    const fund = createHoldingFigures({
      archived: true,
      values: { '2020-01-01': '0' },
    });

    expect(fund.isStale).toBe(false);
  });
});
