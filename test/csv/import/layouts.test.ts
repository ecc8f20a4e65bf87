import { importCsv, joinLines } from '../csvHelpers';

const EXPECTED_VALUES = {
  Pension: { '2026-01-31': '1000.50', '2026-02-28': '1100.00' },
  Savings: { '2026-01-31': '200.00', '2026-02-28': '250.00' },
};

const TABLES = {
  down: [
    ['Date', 'Pension', 'Savings'],
    ['2026-01-31', '1000.50', '200'],
    ['2026-02-28', '1100', '250'],
  ],
  across: [
    ['Holding', '2026-01-31', '2026-02-28'],
    ['Pension', '1000.50', '1100'],
    ['Savings', '200', '250'],
  ],
  records: [
    ['Date', 'Holding', 'Value'],
    ['2026-01-31', 'Pension', '1000.50'],
    ['2026-01-31', 'Savings', '200'],
    ['2026-02-28', 'Pension', '1100'],
    ['2026-02-28', 'Savings', '250'],
  ],
};

function serialize(rows, delimiter = ',', lineEnd = '\n') {
  return rows.map(row => row.join(delimiter) + lineEnd).join('');
}

function mapCells(rows, convertCell) {
  return rows.map(row => row.map(convertCell));
}

const VARIATIONS = {
  'no change': rows => serialize(rows),
  tabs: rows => serialize(rows, '\t'),
  'semicolons and decimal commas': rows =>
    serialize(rows, ';').replaceAll('.', ','),
  'CRLF and a byte order mark': rows => `\uFEFF${serialize(rows, ',', '\r\n')}`,
  'CR line ends': rows => serialize(rows, ',', '\r'),
  'mixed line ends': rows => serialize(rows).replace('\n', '\r\n'),
  'stray spaces': rows => serialize(mapCells(rows, cell => ` ${cell}  `)),
  'a space before quoted cells': rows =>
    serialize(
      mapCells(rows, cell => `"${cell}"`),
      ', ',
    ),
  'a capital first heading': ([[first, ...others], ...body]) =>
    serialize([[first.toUpperCase(), ...others], ...body]),
  'a title and details': rows =>
    serialize([['Our money'], ['Saved on', '2027-01-05'], [], ...rows]),
  'a separator hint': rows => `sep=;\n${serialize(rows, ';')}`,
  'blank rows': rows => serialize(rows.flatMap(row => [row, ['', '', '']])),
  'a total row': rows => serialize([...rows, ['Total', '', '450']]),
  'a footnote': rows => serialize([...rows, ['Checked by Maya']]),
  'empty outer columns': rows => serialize(rows.map(row => ['', ...row, ''])),
  'reversed rows': ([header, ...body]) =>
    serialize([header, ...body.reverse()]),
  'reversed columns': rows => serialize(rows.map(row => [...row].reverse())),
  'a repeated header': rows =>
    serialize([...rows.slice(0, 2), rows[0], ...rows.slice(2)]),
  'a column of notes': ([header, ...body]) =>
    serialize([[...header, 'Notes'], ...body.map(row => [...row, 'fine'])]),
};

describe.each(Object.keys(TABLES))('the %s layout', layout => {
  test.each(Object.keys(VARIATIONS))('is read with %s', async variation => {
    const { values, problems } = await importCsv(
      VARIATIONS[variation](TABLES[layout]),
    );

    expect(values).toEqual(EXPECTED_VALUES);
    expect(problems).toEqual([]);
  });
});

test.each([
  [
    'a row of currencies under the header',
    'Date,Pension,Savings\n,USD,(USD)\n2026-01-31,1000.5,200\n2026-02-28,1100,250',
  ],
  [
    'yearly blocks of dates across',
    ',Jan 2026\nPension,1000.5\nSavings,200\n\n,Feb 2026\nSavings,250\nPension,1100',
  ],
  [
    'blocks whose columns change places',
    'Date,Pension,Savings\n2026-01-31,1000.5,200\nDate,Savings,Pension\n2026-02-28,250,1100',
  ],
  [
    'a column of opening dates beside dates across',
    'Name,Opened,Jan 2026,Feb 2026\nPension,2019-05-01,1000.5,1100\nSavings,2020-01-01,200,250',
  ],
  [
    'German record headings',
    'Datum;Konto;Wert (EUR)\n31.01.2026;Pension;1.000,50\n31.01.2026;Savings;200\n28.02.2026;Pension;1.100\n28.02.2026;Savings;250',
  ],
  [
    'an unknown heading over the names',
    'When,Pot,Value\n2026-01-31,Pension,1000.5\n2026-01-31,Savings,200\n2026-02-28,Pension,1100\n2026-02-28,Savings,250',
  ],
  [
    'percentages after the dates and before the names',
    'Jan 2026,Feb 2026,Change,\n1000.5,1100,9.9%,Pension\n200,250,25%,Savings',
  ],
  [
    'total and change columns',
    'Date,Pension,Savings,Net worth,Change,Change %\n2026-01-31,1000.5,200,1200.5,,\n2026-02-28,1100,250,1350,149.5,12%',
  ],
  [
    'a sum under an ordinary name',
    'Date,Pension,Savings,Assets\n2026-01-31,1000.5,200,1200.5\n2026-02-28,1100,250,1350',
  ],
])('reads a file with %s', async (_, content) => {
  const { values, problems } = await importCsv(content);

  expect(values).toEqual(EXPECTED_VALUES);
  expect(problems).toEqual([]);
});

test('reads years across', async () => {
  const { values } = await importCsv('Name,2024,2025\nHouse,2000,2050');

  expect(values).toEqual({
    House: { '2024-12-31': '2000.00', '2025-12-31': '2050.00' },
  });
});

test('reads columns named like record headings as holdings', async () => {
  const { values } = await importCsv('Date,Fund,Balance\n2026-01-31,10,20');

  expect(Object.keys(values)).toEqual(['Fund', 'Balance']);
});

test('reads columns named "Shares" and "Cash" as holdings', async () => {
  const { values } = await importCsv('Date,Shares,Cash\n2026-01-31,10,20');

  expect(Object.keys(values)).toEqual(['Shares', 'Cash']);
});

test('does not take a column of mostly unreadable values for names', async () => {
  const { values } = await importCsv(
    joinLines(
      'Date,Plan,Gold,Total',
      '2026-01-31,40,7,47',
      ...Array(2).fill('2026-02-28,50,about 8,'),
    ),
  );

  expect(Object.keys(values)).toEqual(['Plan', 'Gold']);
});

test('names the only holding of a file after the file', async () => {
  const { values } = await importCsv('Date,Balance\n2026-01-31,10', {
    fileName: 'Work pension.csv',
  });

  expect(Object.keys(values)).toEqual(['Work pension']);
});

test('takes accounts from the row above equal column names', async () => {
  const { household } = await importCsv(
    ',Maya,,Daniel,\nDate,ISA,Cash,ISA,Cash\n2026-01-31,1,2,4,8',
  );

  expect(household.accounts.map(({ name }) => name)).toEqual([
    'Maya',
    'Daniel',
  ]);
  expect(household.holdings).toHaveLength(4);
});

test('names the columns that it does not read', async () => {
  const { file } = await importCsv(
    'Date,Holding,Value,Cost\n2026-01-31,Fund,10,8',
  );

  expect([...file.source.skippedColumns]).toEqual(['Cost']);
});

test('does not read a list of trades as units held', async () => {
  const { values, problems } = await importCsv(
    'Date,Type,Symbol,Quantity,Price\n2026-01-31,Buy,VT,10,25',
  );

  expect(values).toEqual({});
  expect(problems).toEqual([[2, 'unknownRecordType']]);
});

test('counts blank lines and line breaks in cells in line numbers', async () => {
  const { problems } = await importCsv(
    joinLines('Date,Fund,Note', '', '2026-01-31,1,"a\nb"', '2026-02-30,2,'),
  );

  expect(problems).toEqual([[5, 'invalidDate']]);
});

test('keeps neither of two different values for one date', async () => {
  const { values, problems } = await importCsv(
    'Date,Fund\n2026-01-31,1\n2026-01-31,2\n2026-02-28,3\n2026-02-28,3',
  );

  expect(values.Fund).toEqual({ '2026-02-28': '3.00' });
  expect(problems).toEqual([
    [2, 'conflictingValues'],
    [3, 'conflictingValues'],
  ]);
});

test.each([
  ['2026-01-31,,,,5', 'missingName'],
  [`2026-01-31,${'x'.repeat(61)},,,5`, 'nameTooLong'],
  ['2026-01-31,Fund,10,,', 'incompleteUnits'],
  ['2026-01-31,Fund,10,2500,250', 'valueMismatch'],
  ['2026-01-31,Fund,-10,25,', 'negativeValue'],
])('lists the record %s as %s', async (row, code) => {
  const { problems } = await importCsv(
    joinLines('Date,Holding,Units,Price,Value', '2026-01-31,Cash,,,5', row),
  );

  expect(problems).toEqual([[3, code]]);
});

test('derives the price from units and value', async () => {
  const { plan } = await importCsv(
    'Date,Holding,Units,Value\n2026-01-31,Fund,8,100',
  );

  expect(plan.changes.saved.valuations).toMatchObject([
    { units: '8', price: '12.5', value: '100.00' },
  ]);
});

test('finds the delimiter in a very long header', async () => {
  const names = Array.from({ length: 200 }, (_, index) =>
    `Fund ${index}`.padEnd(60, 'x'),
  );

  const { plan } = await importCsv(
    `Date;${names.join(';')}\n2026-01-31${';1'.repeat(200)}`,
  );

  expect(plan.summary.holdingCount).toBe(200);
});
