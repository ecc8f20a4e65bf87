import { listOtherCurrencies } from '../../../src/csv/import/listOtherCurrencies';
import { importCsv, joinLines } from '../csvHelpers';

async function importAmounts(texts: string[], delimiter = ';') {
  const rows = texts.map(
    (text, index) => `2026-01-1${index}${delimiter}"${text}"`,
  );
  const result = await importCsv(joinLines(`Date${delimiter}Fund`, ...rows));
  return { ...result, amounts: Object.values(result.values.Fund ?? {}) };
}

test.each([
  '1234567.5',
  '1234567,50',
  '1,234,567.50',
  '1.234.567,50',
  '1 234 567,50',
  '1\u202F234\u202F567,50\u00A0€',
  "CHF 1'234'567.50",
  '1’234’567.50',
  '₹12,34,567.50',
  'US$1,234,567.50',
  '1234567.50 usd',
  '1 234 567,50 kr',
  '１２３４５６７．５',
  '1.2345675E+06',
  '1234567.495',
])('reads %s as 1234567.50', async text => {
  expect((await importAmounts([text])).amounts).toEqual(['1234567.50']);
});

test('reads a dash in place of the cents', async () => {
  expect((await importAmounts(['1.234.567,- €'])).amounts).toEqual([
    '1234567.00',
  ]);
});

test.each(['-500', '−500', '(500)', '500-', '-$500', '$(500)', '(500 €)'])(
  'reads %s as a loan of 500',
  async text => {
    expect((await importAmounts([text])).summary.total).toBe(-500_00n);
  },
);

test.each(['$ -', '$-', '- €'])('reads "%s" as 0', async text => {
  const { amounts } = await importAmounts(['100', text]);

  expect(amounts).toEqual(['100.00', '0.00']);
});

test.each(['', '-', '–', 'n/a'])('reads "%s" as no value', async text => {
  const { amounts, problems } = await importAmounts(['100', text]);

  expect(amounts).toEqual(['100.00']);
  expect(problems).toEqual([]);
});

test.each(['#REF!', 'about 5', '12,34,5', '1e5', '5%', '10k'])(
  'lists %s as not a number',
  async text => {
    const { problems } = await importAmounts(['100', text]);

    expect(problems).toEqual([[3, 'invalidNumber']]);
  },
);

test('lists a number of 10 trillion', async () => {
  const { problems } = await importAmounts(['100', '10000000000000']);

  expect(problems).toEqual([[3, 'numberTooLarge']]);
});

test.each([
  ['2,5', '1234.00'],
  ['2.5', '1.23'],
])('with %s in its column, 1.234 is %s', async (evidence, expected) => {
  const { amounts, file } = await importAmounts(['1.234', evidence]);

  expect(amounts[0]).toBe(expected);
  expect(file.numberFormats.questions).toEqual([]);
});

test('decides each column by its own cells', async () => {
  const { values } = await importCsv(
    joinLines('Date;A;B', '2026-01-31;1.234;1.234', '2026-02-28;2,5;2.5'),
  );

  expect(values.A['2026-01-31']).toBe('1234.00');
  expect(values.B['2026-01-31']).toBe('1.23');
});

test('a column without evidence follows the rest of the file', async () => {
  const { values, file } = await importCsv('Date;A;B\n2026-01-31;1.234;2.5');

  expect(values.A['2026-01-31']).toBe('1.23');
  expect(file.numberFormats.questions).toEqual([]);
});

test('asks about 1.234 when nothing decides it', async () => {
  const preview = await importAmounts(['1.234']);
  const [question] = preview.file.numberFormats.questions;

  const answered = await preview.answer({
    decimalMarks: { [question.key]: '.' },
  });

  expect(preview.amounts).toEqual(['1234.00']);
  expect(Object.values(answered.values.Fund)).toEqual(['1.23']);
});

test('does not ask about "10,000" in a comma-separated file', async () => {
  const { amounts, file } = await importAmounts(['$10,000'], ',');

  expect(amounts).toEqual(['10000.00']);
  expect(file.numberFormats.questions).toEqual([]);
});

test('lists a row whose unquoted comma shifts its cells', async () => {
  const { problems } = await importCsv(
    joinLines('Date,Fund', '2026-01-31,900', '2026-02-28,1,050'),
  );

  expect(problems).toEqual([[3, 'extraCells']]);
});

test('finds the currencies that differ from the base currency', async () => {
  const { file } = await importAmounts(['$1', '2 €', '3 CHF', '4 usd']);

  expect(listOtherCurrencies(file.source.currencies, 'USD')).toEqual([
    '€',
    'CHF',
  ]);
});
