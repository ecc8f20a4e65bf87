import { format } from 'date-fns';
import { de, enUS, es, fr, it as italian, nl, pt } from 'date-fns/locale';
import { importCsv, joinLines } from '../csvHelpers';

async function importDates(dateTexts: string[], localeTag = 'en-US') {
  const rows = dateTexts.map(text => `"${text}";100`);
  const result = await importCsv(joinLines('Date;Fund', ...rows), {
    localeTag,
  });
  return { ...result, dates: Object.keys(result.values.Fund ?? {}) };
}

test.each([
  '2026-03-31',
  '2026/3/31',
  '2026.03.31',
  '20260331',
  '2026-03-31T23:30:00Z',
  '2026-03-31 00:00:00',
  '31/03/2026',
  '3/31/2026',
  '3/31/2026 9:05 AM',
  '31.03.26',
  '31-03-2026',
  '31 March 2026',
  '31st MAR 2026',
  '31-Mar-26',
  'March 31, 2026',
  'Tuesday, March 31, 2026',
  '31. März 2026',
  '31 de marzo de 2026',
  '2026年3月31日',
  '２０２６/０３/３１',
  '46112',
  'Mar 2026',
  'Mar-26',
  "Mar '26",
  'Mrz 26',
  '2026-03',
  '03/2026',
  '03.2026',
  'Q1 2026',
  '2026-Q1',
])('reads %s as 31 March 2026', async text => {
  const { dates, file } = await importDates([text]);

  expect(dates).toEqual(['2026-03-31']);
  expect(file.dateFormat.question).toBeUndefined();
});

test.each(
  [enUS, de, fr, es, italian, nl, pt].flatMap(locale => [
    { locale, pattern: 'd MMM yyyy' },
    { locale, pattern: 'd MMMM yyyy' },
  ]),
)('reads every month as $pattern in $locale.code', async options => {
  const instants = Array.from(
    { length: 12 },
    (_, month) => new Date(2026, month, 15),
  );

  const { dates } = await importDates(
    instants.map(instant => format(instant, options.pattern, options)),
  );

  expect(dates).toEqual(instants.map(instant => format(instant, 'yyyy-MM-dd')));
});

test('reads "Sept"', async () => {
  expect((await importDates(['Sept 2026'])).dates).toEqual(['2026-09-30']);
});

test('reads the current month as today', async () => {
  expect((await importDates(['Jan 2027'])).dates).toEqual(['2027-01-11']);
});

test('reads a year as its last day', async () => {
  const { dates } = await importDates(['2024', '2025']);

  expect(dates).toEqual(['2024-12-31', '2025-12-31']);
});

test('one late cell decides the order against the region', async () => {
  const { dates, file } = await importDates(['01/02/2026', '13/02/2026']);

  expect(dates).toEqual(['2026-02-01', '2026-02-13']);
  expect(file.dateFormat.question).toBeUndefined();
});

test('a row for next month does not decide the order', async () => {
  const { file } = await importDates(['01/12/2026', '01/02/2027']);

  expect(file.dateFormat.question).toBeDefined();
});

test('does not ask when every order gives the same dates', async () => {
  const { file } = await importDates(['01/01/2026', '02/02/2026']);

  expect(file.dateFormat.question).toBeUndefined();
});

test('asks when cells contradict each other', async () => {
  const { file } = await importDates(['13/01/2026', '2/14/2026', '3/4/2026']);

  expect(file.dateFormat.question.text).toBe('3/4/2026');
});

test('preselects day first for dates with points', async () => {
  expect((await importDates(['01.02.2026'])).dates).toEqual(['2026-02-01']);
});

test('reads a two-digit year first when no other order fits', async () => {
  const { dates } = await importDates(['26/01/31', '26/03/30']);

  expect(dates).toEqual(['2026-01-31', '2026-03-30']);
});

test('an answer changes every date', async () => {
  const preview = await importDates(['01/02/2026', '01/03/2026']);

  const { values } = await preview.answer({ dateOrder: 'dayFirst' });

  expect(Object.keys(values.Fund)).toEqual(['2026-02-01', '2026-03-01']);
});

test.each([
  ['', 'missingDate'],
  ['soon', 'invalidDate'],
  ['1949-12-31', 'dateTooEarly'],
  ['2027-01-12', 'futureDate'],
])('lists the date "%s" as %s', async (text, code) => {
  const { problems } = await importDates(['2026-01-31', text]);

  expect(problems).toEqual([[3, code]]);
});
