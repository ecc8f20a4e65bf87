import path from 'node:path';
import { expect, test } from '../support/chromium/fixtures';

const FULL_LENGTH = { isFullLength: true };
const LONG_NAME =
  'Worldwide sustainable small and mid cap equity index fund A1';

function getFixturePath(fileName: string) {
  return path.join(__dirname, '../fixtures/import', fileName);
}

function createFile(...lines: string[]) {
  return { name: 'Family finances.csv', content: lines.join('\n') };
}

async function openImport(preview, options = {}) {
  await preview.open(options);
  await preview.press('Settings');
  await preview.press('Import from CSV');
}

async function previewFile(preview, file) {
  await preview.chooseFile(/^Choose (a CSV|another) file$/, file);
  await expect(preview.getText(file.name ?? path.basename(file))).toBeVisible();
}

test('choosing a file', async ({ preview, capture }) => {
  await openImport(preview);
  await capture('start');
  await preview.chooseFile(
    'Choose a CSV file',
    getFixturePath('windows-1252.csv'),
  );
  await preview.press('List');
  await capture('refused', FULL_LENGTH);
});

test('previews', async ({ preview, capture }) => {
  await openImport(preview);
  for (const name of ['dates-down', 'row-errors', 'one-row-per-value']) {
    await previewFile(preview, getFixturePath(`${name}.csv`));
    await capture(`preview-${name}`, FULL_LENGTH);
  }
  await preview.press(/^World fund/);
  await capture('holding-new');
  await preview.press(/^Account, /);
  await capture('account-list');
});

test('questions and long lists', async ({ preview, capture }) => {
  await openImport(preview);
  await previewFile(
    preview,
    createFile('Date;Gold;Notes', '01/02/2026;1.250 €;', '01/03/2026;1.300;ok'),
  );
  await capture('preview-questions', FULL_LENGTH);
  await preview.chooseFile(
    'Choose another file',
    createFile(
      `Date,${LONG_NAME}`,
      '2026-01-31,1',
      '2026-02-28,9999999999.99',
      ...Array(30).fill('2026-03-31,see the statement from the bank'),
    ),
  );
  await expect(preview.getControl('Show all 30')).toBeVisible();
  await capture('preview-extreme', FULL_LENGTH);
  await preview.press('Show all 30');
  await capture('problems');
  await preview.press('Close');
  await preview.press(new RegExp(`^${LONG_NAME}`));
  await preview.fill('Paid in so far', 'abc');
  await capture('holding-extreme');
});

test('a total that differs', async ({ preview, capture }) => {
  await openImport(preview);
  await previewFile(
    preview,
    createFile(
      'Date,Old pension,Savings,Net worth',
      '2026-10-31,4000,1000,5000',
      '2026-11-30,,5300,5300',
    ),
  );
  await capture('preview-total-mismatch', FULL_LENGTH);
});

test('into a household', async ({ preview, capture }) => {
  await preview.open({ sample: 'typical' });
  await preview.press('Settings');
  await preview.press('Export to CSV');
  await capture('export');
  const exported = await preview.downloadFile('Export');
  await preview.press('Import from CSV');
  await previewFile(preview, exported);
  await capture('preview-nothing-new');

  await previewFile(
    preview,
    createFile('Date,World equity fund', '2010-12-31,100'),
  );
  await preview.press(/^World equity fund/);
  await capture('holding-earlier-history');
  await preview.press(/^Add to, /);
  await capture('holding-list');
});

test('empty export and finished import', async ({ preview, capture }) => {
  await preview.open();
  await preview.press('Settings');
  await preview.press('Export to CSV');
  await capture('export-empty');
  await preview.press('Close');
  await preview.press('Import from CSV');
  await previewFile(preview, getFixturePath('dates-down.csv'));
  await preview.press('Import');
  await expect(preview.getControl('Undo')).toBeVisible();
  await capture('imported');
});

test('reading', async ({ preview, capture, page }) => {
  await openImport(preview);
  await page.evaluate(() => {
    window.preview.services.files.pickFile = async () => ({
      fileName: 'Family finances.csv',
      byteCount: 1,
      readBytes: () => new Promise(() => {}),
    });
  });
  await preview.press('Choose a CSV file');
  await capture('reading');
});
