import { importCsv, joinLines } from '../csvHelpers';

test.each([
  [
    'a sum after a holding that starts later',
    'Date,A,B,Assets\n2026-01-31,1,,1\n2026-02-28,2,5,7',
  ],
  ['a sum above its rows', 'Name,Jan 2026,Feb 2026\nAssets,4,7\nA,1,2\nB,3,5'],
])('leaves out %s', async (_, content) => {
  const { values } = await importCsv(content);

  expect(Object.keys(values)).toEqual(['A', 'B']);
});

test.each([
  ['equal holdings', 'Date,A,B,C\n2026-01-31,0,1,1\n2026-02-28,0,2,2'],
  ['constant values', 'Date,A,B,C\n2026-01-31,1,2,3\n2026-02-28,1,2,3'],
])('does not take %s for a sum', async (_, content) => {
  const { values } = await importCsv(content);

  expect(Object.keys(values)).toEqual(['A', 'B', 'C']);
});

test('keeps a fund with "total" in its name', async () => {
  const { values } = await importCsv(
    'Date,Total stock market,Cash\n2026-01-31,10,20',
  );

  expect(Object.keys(values)).toEqual(['Total stock market', 'Cash']);
});

test('keeps a net worth column that stands alone', async () => {
  const { summary } = await importCsv('Date,Net worth\n2026-01-31,10');

  expect(summary.total).toBe(10_00n);
});

test('subtracts the rows under a "Liabilities" heading', async () => {
  const { summary } = await importCsv(
    joinLines(
      ',Jan 2026',
      'Assets,',
      'House,100',
      'Total assets,100',
      'Liabilities,',
      'Old card,',
      'Visa,30',
      'Total liabilities,30',
      'Net worth,70',
    ),
  );

  expect(summary.total).toBe(70_00n);
});
