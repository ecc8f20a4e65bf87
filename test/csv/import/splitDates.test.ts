import { importCsv } from '../csvHelpers';

test.each([
  ['a column beside month names', 'Year,Month,Fund\n2025,Dec,1\n2026,Jan,2'],
  ['a column beside month numbers', 'Jahr;Monat;Fund\n2025;12;1\n2026;1;2'],
  [
    'a column beside months and days',
    'Day,Month,Year,Fund\n31,12,2025,1\n31,1,2026,2',
  ],
  [
    'a column of records',
    'Year,Month,Holding,Value\n2025,Dec,Fund,1\n2026,Jan,Fund,2',
  ],
  ['a row above the months', ',2025,2026\nName,Dec,Jan\nFund,1,2'],
  [
    'the first cell of each block',
    '2025,Nov,Dec\nFund,,1\n2026,Jan,Feb\nFund,2,',
  ],
])('reads years in %s', async (_, content) => {
  const { values } = await importCsv(content);

  expect(values).toEqual({
    Fund: { '2025-12-31': '1.00', '2026-01-31': '2.00' },
  });
});

test.each([
  ['down', 'Year,Month,Fund\n2025,Nov,1\n,Dec,2'],
  ['across', ',2025,\nName,Nov,Dec\nFund,1,2'],
])('repeats a merged year %s', async (_, content) => {
  const { values } = await importCsv(content);

  expect(values).toEqual({
    Fund: { '2025-11-30': '1.00', '2025-12-31': '2.00' },
  });
});

test('does not carry a year from December to January', async () => {
  const { file } = await importCsv('2025,Nov,Dec,Jan\nFund,1,2,3');

  expect([...file.source.skippedColumns]).toEqual(['Jan']);
});

test('does not read the day of "Jan 1" as a year', async () => {
  await expect(importCsv('Date,Fund\nJan 1,10')).rejects.toMatchObject({
    code: 'noDates',
  });
});

test('gives tables side by side their own dates', async () => {
  const { values } = await importCsv(
    'Date,Cash,,Date,Fund\n2026-10-31,1,,2026-06-15,2',
  );

  expect(values).toEqual({
    Cash: { '2026-10-31': '1.00' },
    Fund: { '2026-06-15': '2.00' },
  });
});
