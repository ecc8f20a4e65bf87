import { readImportFile } from '../../../src/csv/import/readImportFile';
import { TODAY } from '../../support/factories';
import { importCsv } from '../csvHelpers';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a0000000d', 'hex');
const ZIP_SIGNATURE = Buffer.from('504b0304140000000800', 'hex');
const OPTIONS = { today: TODAY, localeTag: 'en-US' };

test.each([
  ['empty', 'a.csv', ''],
  ['empty', 'a.csv', '\uFEFF\n,,\n  \n'],
  ['workbook', 'a.XLSX', ZIP_SIGNATURE],
  ['picture', 'a.png', PNG_SIGNATURE],
  ['notUtf8', 'a.csv', ZIP_SIGNATURE],
  ['notUtf8', 'a.csv', PNG_SIGNATURE],
  ['notUtf8', 'a.csv', Buffer.from('\uFEFFDate,Fund', 'utf16le')],
  ['noDates', 'a.csv', 'Account,Value\nPension,100'],
  ['noDates', 'a.csv', 'Account,Jan,Feb\nPension,100,110'],
  ['missingYear', 'a.csv', 'Date,Fund\nJan 15,100\nFeb 15,110'],
  ['taxYears', 'a.csv', 'Date,Fund\n2010/11,100\n2011/12,110'],
  ['noHeadings', 'a.csv', '2026-01-31,100\n2026-02-28,110'],
  ['noValues', 'a.csv', 'Date,Holding,Value\n2026-01-31,Fund,'],
])('refuses as %s: %s, case %#', async (code, fileName, content) => {
  await expect(importCsv(content, { fileName })).rejects.toMatchObject({
    code,
  });
});

test('names the line of an unclosed quotation mark', async () => {
  await expect(
    importCsv('Date,Fund\n2026-01-31,"100\n2026-02-28,110'),
  ).rejects.toMatchObject({ code: 'unclosedQuote', line: 2 });
});

test('refuses a file over 50 MB without reading it', async () => {
  const file = {
    fileName: 'a.csv',
    byteCount: 50 * 1024 * 1024 + 1,
    readBytes: jest.fn(),
  };

  await expect(readImportFile(file, OPTIONS)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses a file over 50 MB that reports no size', async () => {
  const file = {
    fileName: 'a.csv',
    byteCount: null,
    readBytes: async () => new Uint8Array(50 * 1024 * 1024 + 1),
  };

  await expect(readImportFile(file, OPTIONS)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('refuses more than 300,000 rows', async () => {
  const content = `Date,Fund\n${'2026-01-31,1\n'.repeat(300_001)}`;

  await expect(importCsv(content)).rejects.toMatchObject({
    code: 'tooManyRows',
  });
});

test('refuses more than 300,000 values in fewer rows', async () => {
  const content = `Date${',Fund'.repeat(100)}\n${`2026-01-31${',1'.repeat(100)}\n`.repeat(3001)}`;

  await expect(importCsv(content)).rejects.toMatchObject({
    code: 'tooManyValues',
  });
});

test.each(['Net worth in thousands', 'Net worth (£000s)'])(
  'refuses the amounts of a file titled "%s"',
  async title => {
    await expect(
      importCsv(`${title}\nDate,House\n2026-01-31,250`),
    ).rejects.toMatchObject({ code: 'scaledAmounts', line: 1 });
  },
);
