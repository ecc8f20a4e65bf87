import { importCsv, joinLines } from '../csvHelpers';

test.each([
  'Crédit immobilier',
  'Prêt auto',
  'Hipoteca',
  'Mutuo',
  'Kredyt hipoteczny',
  'Boliglån',
  '住宅ローン',
  'Visa',
])('subtracts a positive "%s"', async name => {
  const { summary } = await importCsv(`Date,${name}\n2026-01-31,30`);

  expect(summary.total).toBe(-30_00n);
});

test.each(['Credit Union', 'Crédit Agricole', 'Loan to Bob', 'Amex savings'])(
  'adds "%s"',
  async name => {
    const { summary } = await importCsv(`Date,${name}\n2026-01-31,30`);

    expect(summary.total).toBe(30_00n);
  },
);

test.each(['Debt', 'Long-term liabilities', 'Passifs'])(
  'subtracts the rows under the heading "%s"',
  async heading => {
    const { summary } = await importCsv(
      joinLines(',Jan 2026', 'House,100', `${heading},`, 'Honda,30'),
    );

    expect(summary.total).toBe(70_00n);
  },
);

test('subtracts the rows beside a merged "Liabilities" cell', async () => {
  const { summary } = await importCsv(
    joinLines(
      'Category,Item,Jan 2026',
      'Liabilities,Honda,20',
      ',College,10',
      'Assets,House,100',
    ),
  );

  expect(summary.total).toBe(70_00n);
});

test('subtracts the rows under a heading that holds their sum', async () => {
  const { summary } = await importCsv(
    joinLines(
      ',Jan 2026,Feb 2026',
      'House,100,100',
      'Liabilities,33,30',
      'Honda,22,20',
      'College,11,10',
    ),
  );

  expect(summary.total).toBe(70_00n);
});

test('does not take a loan for the heading of the rows below it', async () => {
  const { summary } = await importCsv(
    joinLines('Account,Jan 2026', 'Student loans,30', 'House,100'),
  );

  expect(summary.total).toBe(70_00n);
});

test('subtracts the columns under a "Liabilities" heading', async () => {
  const { summary } = await importCsv(
    joinLines(
      ',Assets,Liabilities,',
      'Date,House,Honda,College',
      '2026-01-31,100,20,10',
    ),
  );

  expect(summary.total).toBe(70_00n);
});
