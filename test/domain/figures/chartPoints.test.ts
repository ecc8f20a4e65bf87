import {
  calculateChartPoints,
  filterChartPoints,
} from '../../../src/domain/figures/chartPoints';
import { TODAY } from '../../support/factories';
import { createHoldingFigures } from '../../support/holdingFigures';

const listDates = points => points.map(point => point.date);

test('holdings without a valuation have no points', () => {
  expect(calculateChartPoints([createHoldingFigures()], TODAY)).toEqual([]);
});

test('lists the month-ends from the first valuation, then today', () => {
  const fund = createHoldingFigures({ values: { '2026-11-05': '100' } });

  expect(listDates(calculateChartPoints([fund], TODAY))).toEqual([
    '2026-11-30',
    '2026-12-31',
    TODAY,
  ]);
});

test('lists today once when it is a month-end', () => {
  const today = '2028-03-31';
  const fund = createHoldingFigures({ today, values: { '2028-02-05': '1' } });

  expect(listDates(calculateChartPoints([fund], today))).toEqual([
    '2028-02-29',
    today,
  ]);
});

test('leaves out the cash flows of a holding until its first valuation', () => {
  const cash = createHoldingFigures({
    isCashBalance: true,
    values: { '2026-12-01': '50' },
  });
  const pension = createHoldingFigures({
    values: { [TODAY]: '1000' },
    cashFlows: { '2020-01-01': '700' },
  });

  expect(calculateChartPoints([cash, pension], TODAY)).toEqual([
    { date: '2026-12-31', total: 50_00n, totalExcludingGain: 50_00n },
    { date: TODAY, total: 1050_00n, totalExcludingGain: 750_00n },
  ]);
});

test('stays flat when a closed holding funds a new one on the same day', () => {
  const closed = createHoldingFigures({
    archived: true,
    values: { '2026-10-01': '5000', '2026-12-15': '0' },
    cashFlows: { '2026-10-01': '5000', '2026-12-15': '-5000' },
  });
  const opened = createHoldingFigures({
    values: { '2026-12-15': '5000' },
    cashFlows: { '2026-12-15': '5000' },
  });

  const points = calculateChartPoints([closed, opened], TODAY);

  expect(points.map(point => point.total)).toEqual(Array(4).fill(5000_00n));
});

test.each([
  ['6M', '2026-07-31'],
  ['1Y', '2026-01-31'],
  ['5Y', '2023-05-31'],
  ['All', '2023-05-31'],
])('range %s of a history from May 2023 starts on %s', (range, firstDate) => {
  const fund = createHoldingFigures({ values: { '2023-05-05': '100' } });
  const points = calculateChartPoints([fund], TODAY);

  expect(filterChartPoints(points, range, TODAY)[0].date).toBe(firstDate);
});
