import path from 'node:path';
import { expect, test } from '../support/chromium/fixtures';

const FIXTURE = path.join(__dirname, '../fixtures/import/german-excel.csv');

test('imports a chosen file and downloads its export', async ({ preview }) => {
  await preview.open();
  await preview.press(/^Import a spreadsheet/);
  await preview.chooseFile('Choose a CSV file', FIXTURE);
  await preview.press('Import');
  await expect(preview.getText('Imported 3 holdings')).toBeVisible();

  await preview.restart();
  await preview.press('Settings');
  await preview.press('Export to CSV');
  const { name, content } = await preview.downloadFile('Export');

  expect(name).toBe('kinworth-2027-01-11.csv');
  expect(content.toString()).toMatch(/^\uFEFFRecord type,Date,/);
  expect(content.toString()).toContain(
    'value,2026-12-31,Rente Müller,Rente Müller,,,,10400.00,',
  );
});
