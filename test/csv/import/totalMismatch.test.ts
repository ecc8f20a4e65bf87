import { importCsv, joinLines } from '../csvHelpers';

const UNRECOGNIZED_LOAN = 'Date,Honda,House,Net worth\n2026-01-31,30,100,70';

test('reports a loan that was taken for an asset', async () => {
  const { plan } = await importCsv(UNRECOGNIZED_LOAN);

  expect(plan.totalMismatch).toEqual({
    totalName: 'Net worth',
    date: '2026-01-31',
    statedTotal: 70_00n,
    includedTotal: 130_00n,
    outdatedNames: [],
  });
});

test('ends when the account type is corrected', async () => {
  const preview = await importCsv(UNRECOGNIZED_LOAN);

  const { plan } = await preview.choose({ accountType: 'loan' });

  expect(plan.totalMismatch).toBeUndefined();
});

test('names a holding whose values stop early', async () => {
  const { plan } = await importCsv(
    'Date,Old fund,Cash,Total\n2026-01-31,40,10,50\n2026-02-28,,55,55',
  );

  expect(plan.totalMismatch.outdatedNames).toEqual(['Old fund']);
});

test.each([
  ['rounded values', 'Date,A,B,Total\n2026-01-31,10,20,31'],
  ['a total of assets', 'Date,A,B,Total,Mortgage\n2026-01-31,10,20,30,9'],
  ['a total without values', 'Date,A,Total\n2026-01-31,10,10\n2026-02-28,,0'],
  [
    'a total per section',
    joinLines(',Jan 2026', 'A,10', 'Total,10', 'B,20', 'Total,20'),
  ],
])('reports nothing for %s', async (_, content) => {
  const { plan } = await importCsv(content);

  expect(plan.totalMismatch).toBeUndefined();
});
