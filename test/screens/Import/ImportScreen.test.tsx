import { screen } from '@testing-library/react-native';
import { readImportFixture } from '../../csv/csvHelpers';
import { renderApp } from '../../support/renderApp';
import { findControl, press } from '../../support/userActions';
import { openImportScreen, openPreview } from './importActions';

test('a clean file goes in with one tap from the empty Dashboard', async () => {
  const app = await renderApp();
  app.services.files.queueFile('a.csv', readImportFixture('dates-down.csv'));
  await press(/^Import a spreadsheet/);
  await press('Choose a CSV file');

  await press('Import');

  expect(await screen.findByText('Imported 3 holdings')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/\$14,150\.00$/)).toBeOnTheScreen();
  expect((await app.readTables()).valuations).toHaveLength(10);
});

test('the preview says what was understood, and writes nothing', async () => {
  const app = await openPreview('dates-down.csv');

  expect(screen.getByLabelText('Holdings, 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Values, 10')).toBeOnTheScreen();
  expect(screen.getByText('Sep 30, 2026 – Dec 31, 2026')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Total after import, $14,150.00'),
  ).toBeOnTheScreen();
  expect(await findControl('Total, Left out')).toBeOnTheScreen();
  expect((await app.readTables()).accounts).toEqual([]);
});

test('Undo removes everything that the import added', async () => {
  const app = await openPreview('one-row-per-value.csv');
  const tablesBefore = await app.readTables();
  await press('Import');

  await press('Undo');

  await screen.findByText('Undone');
  expect(await app.readTables()).toEqual(tablesBefore);
});

test('an import makes the next backup start a new file', async () => {
  const app = await openPreview('dates-down.csv');

  await press('Import');

  await findControl('Undo');
  const { destructiveRevision, revision } = await app.readSettings();
  expect(destructiveRevision).toBe(revision);
});

test('lists unreadable rows with line and cause, and imports the rest', async () => {
  const app = await openPreview('row-errors.csv');

  for (const label of [
    'Line 3, “2026-02-30” is not a valid date.',
    'Line 4 · Pension, “#REF!” is not a number.',
    'Line 5, “2099-01-31” is in the future.',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  await press('Import');

  await findControl('Undo');
  expect((await app.readTables()).valuations).toHaveLength(2);
});

test('warns when the holdings do not add up to the total in the file', async () => {
  await openPreview('a.csv', {
    content: 'Date,House,Honda,Net worth\n2026-01-31,100,30,70',
  });

  expect(
    screen.getByText(/the file says \$70\.00, and they give \$130\.00/),
  ).toBeOnTheScreen();
});

test('a long list of unreadable rows opens in a sheet', async () => {
  const rows = ['a', 'b', 'c', 'd'].map(text => `2026-02-28,${text}`);
  await openPreview('a.csv', {
    content: ['Date,Fund', '2026-01-31,1', ...rows].join('\n'),
  });

  await press('Show all 4');

  expect(await screen.findByText('“d” is not a number.')).toBeOnTheScreen();
});

test('closing the preview writes nothing', async () => {
  const app = await openPreview('row-errors.csv');

  await press('Close');

  await findControl('Import from CSV');
  expect((await app.readTables()).valuations).toEqual([]);
});

test('the answer to the date question is what gets saved', async () => {
  const app = await openPreview('ambiguous-dates.csv');
  expect(await findControl('Jan 2, 2026, Month first')).toBeChecked();

  await press('Feb 1, 2026, Day first');
  await screen.findByText('Feb 1, 2026 – Apr 1, 2026');
  await press('Import');

  await findControl('Undo');
  const { valuations } = await app.readTables();
  expect(valuations.map(({ date }) => date).sort()).toEqual([
    '2026-02-01',
    '2026-03-01',
    '2026-04-01',
  ]);
});

test('the answer to the number question changes the total', async () => {
  await openPreview('a.csv', { content: 'Date;Fund\n2026-01-31;1.234' });

  await press(/^A little over one/);

  expect(
    await screen.findByLabelText('Total after import, $1.23'),
  ).toBeOnTheScreen();
});

test('says that amounts in another currency are not converted', async () => {
  await openPreview('german-excel.csv');

  expect(screen.getByText('The file has amounts in €')).toBeOnTheScreen();
});

test.each([
  ['a.csv', '', 'This file is empty'],
  ['a.xlsx', 'PK', 'This is a workbook, not a CSV file'],
  ['a.jpg', 'x', 'This is a picture or PDF, not a CSV file'],
  ['a.csv', 'Name,Value\nFund,1', 'No dates with values found'],
  ['a.csv', readImportFixture('windows-1252.csv'), /save.* as “CSV UTF-8”/],
])('names the cause for %s, case %#', async (fileName, content, message) => {
  const app = await openImportScreen();
  app.services.files.queueFile(fileName, content);

  await press('Choose a CSV file');

  await findControl('Choose another file');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect((await app.readTables()).accounts).toEqual([]);
});

test('names the size limit', async () => {
  const app = await openImportScreen();
  app.services.files.queueFile('a.csv', 'x', 60_000_000);

  await press('Choose a CSV file');

  expect(
    await screen.findByText('This file is larger than 50 MB'),
  ).toBeOnTheScreen();
});

test('says when the file cannot be opened', async () => {
  const app = await openImportScreen();
  app.services.files.queueFile('a.csv', 'x');
  app.services.files.failingOperations.add('readBytes');

  await press('Choose a CSV file');

  expect(
    await screen.findByText('The file could not be opened'),
  ).toBeOnTheScreen();
});

test('cancelling the file chooser stays on the first step', async () => {
  await openImportScreen();

  await press('Choose a CSV file');

  expect(screen.getByText('Bring your history along')).toBeOnTheScreen();
});

test('shares the template', async () => {
  const app = await openImportScreen();

  await press('Share a template');

  expect(app.services.files.sharedFiles).toMatchObject([
    { fileName: 'kinworth-template.csv', mimeType: 'text/csv' },
  ]);
});

test('a write that fails midway saves nothing, and Retry saves all', async () => {
  const app = await openPreview('dates-down.csv');
  app.services.databases.failStatementAt(3);

  await press('Import');
  await findControl('Retry');
  expect((await app.readTables()).accounts).toEqual([]);
  await press('Retry');

  await findControl('Undo');
  expect((await app.readTables()).valuations).toHaveLength(10);
});

test('with amounts hidden, the preview shows none', async () => {
  await openPreview('a.csv', {
    content: 'Date,Fund\n2026-01-31,777\n2026-02-28,777\n2026-03-31,about 777',
    preferences: { areAmountsHidden: true },
  });

  expect(screen.queryByText(/777/)).toBeNull();
  expect(screen.queryByLabelText(/777/)).toBeNull();
});
