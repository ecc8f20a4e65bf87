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

test.each([
  ['a change under any name', 'Wzrost', ['', '10', '25']],
  ['the contributions of a holding', 'Fund contributions', ['5', '5', '5']],
  ['the price of a holding', 'Fund price', ['5', '6', '7']],
  ['a rate', 'Savings rate', ['0.2', '0.3', '0.3']],
  ['an exchange rate', 'USD/GBP', ['0.79', '0.8', '0.8']],
  ['a French net worth', 'Patrimoine net', ['1', '2', '3']],
])('leaves out %s', async (_, name, cells) => {
  const { values } = await importCsv(
    joinLines(
      `Date,Fund,${name}`,
      `2026-01-31,100,${cells[0]}`,
      `2026-02-28,110,${cells[1]}`,
      `2026-03-31,135,${cells[2]}`,
    ),
  );

  expect(Object.keys(values)).toEqual(['Fund']);
});

test('leaves out the equity after a home and its mortgage', async () => {
  const { values } = await importCsv(
    joinLines(
      'Date,Cash,Home,Mortgage,Our share',
      '2026-01-31,7,300,180,120',
      '2026-02-28,9,300,175,125',
    ),
  );

  expect(Object.keys(values)).toEqual(['Cash', 'Home', 'Mortgage']);
});

test.each(['Climate change fund', 'Fixed deposits', 'Tesco shares', 'PPF/EPF'])(
  'keeps a holding named "%s"',
  async name => {
    const { values } = await importCsv(`Date,Cash,${name}\n2026-01-31,10,20`);

    expect(Object.keys(values)).toEqual(['Cash', name]);
  },
);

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
