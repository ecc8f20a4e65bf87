import { importCsv, readImportFixture } from '../csvHelpers';

const PENSION = {
  '2026-09-30': '10000.00',
  '2026-10-31': '10150.50',
  '2026-12-31': '10400.00',
};
const SAVINGS = {
  '2026-09-30': '2500.00',
  '2026-10-31': '2700.00',
  '2026-11-30': '2400.00',
  '2026-12-31': '2650.00',
};
const INDEX_FUND = {
  '2026-10-31': '1000.00',
  '2026-11-30': '1040.26',
  '2026-12-31': '1100.00',
};

test.each([
  ['dates-down.csv', ['Pension', 'Savings', 'Index fund']],
  ['dates-across.csv', ['Pension', 'Savings', 'Index fund']],
  ['german-excel.csv', ['Rente Müller', 'Tagesgeld', 'Indexfonds']],
])('%s gives 3 holdings, 10 values and 14,150.00', async (fileName, names) => {
  const { values, plan } = await importCsv(readImportFixture(fileName));

  expect(values).toEqual({
    [names[0]]: PENSION,
    [names[1]]: SAVINGS,
    [names[2]]: INDEX_FUND,
  });
  expect(plan.problems).toEqual([]);
  expect(plan.summary).toMatchObject({
    holdingCount: 3,
    valuationCount: 10,
    firstDate: '2026-09-30',
    lastDate: '2026-12-31',
    total: 14_150_00n,
  });
});

test('windows-1252.csv is refused as not UTF-8', async () => {
  await expect(
    importCsv(readImportFixture('windows-1252.csv')),
  ).rejects.toMatchObject({ code: 'notUtf8' });
});

test('one-row-per-value.csv gives a holding per owner and a loan', async () => {
  const { plan, household } = await importCsv(
    readImportFixture('one-row-per-value.csv'),
  );

  const [personA, personB] = household.people;
  expect([personA.name, personB.name]).toEqual(['A', 'B']);
  expect(
    plan.holdings.map(({ target: { holding, account }, figures }) => [
      holding.name,
      holding.ownerPersonId,
      account.type,
      figures.value,
    ]),
  ).toEqual([
    ['World fund', personA.id, 'broker', 300_00n],
    ['World fund', personB.id, 'broker', 37_04n],
    ['Mortgage', null, 'loan', -200_000_00n],
  ]);
});

test('one-row-per-value.csv has both dates in May, without a question', async () => {
  const { plan, file } = await importCsv(
    readImportFixture('one-row-per-value.csv'),
  );

  expect(plan.summary.firstDate).toBe('2026-05-04');
  expect(plan.summary.lastDate).toBe('2026-05-23');
  expect(file.dateFormat.question).toBeUndefined();
});

test.each([
  ['en-US', ['2026-01-02', '2026-02-01']],
  ['en-GB', ['2026-02-01', '2026-01-02']],
])(
  'ambiguous-dates.csv asks, starting from the order of %s',
  async (localeTag, dates) => {
    const { file, plan } = await importCsv(
      readImportFixture('ambiguous-dates.csv'),
      { localeTag },
    );

    const { text, options } = file.dateFormat.question;
    expect(text).toBe('01/02/2026');
    expect(options.map(({ date }) => date)).toEqual(dates);
    expect(plan.summary.firstDate).toBe(dates[0]);
  },
);

test('row-errors.csv lists lines 3, 4 and 5, and keeps 2 values', async () => {
  const { problems, values } = await importCsv(
    readImportFixture('row-errors.csv'),
  );

  expect(problems).toEqual([
    [3, 'invalidDate'],
    [4, 'invalidNumber'],
    [5, 'futureDate'],
  ]);
  expect(values).toEqual({
    Pension: { '2026-01-31': '100.00', '2026-04-30': '140.00' },
  });
});

test.each([
  'dates-down.csv',
  'dates-across.csv',
  'german-excel.csv',
  'one-row-per-value.csv',
  'ambiguous-dates.csv',
  'row-errors.csv',
])('importing %s twice adds nothing', async fileName => {
  const { household } = await importCsv(readImportFixture(fileName));

  const second = await importCsv(readImportFixture(fileName), { household });

  expect(second.household).toEqual(household);
});
