import { screen, waitFor } from '@testing-library/react-native';
import { createHoldingTables } from '../../support/holdingFixtures';
import { renderApp } from '../../support/renderApp';
import { findControl, press } from '../../support/userActions';

const TABLES = createHoldingTables({ valuations: { '2026-06-30': '100' } });

async function openExportSheet(tables) {
  const { services } = await renderApp({ tables });
  await press('Settings');
  await press('Export to CSV');
  return services.files;
}

test('says that the file is not encrypted', async () => {
  await openExportSheet(TABLES);

  expect(screen.getByText('This file is not encrypted')).toBeOnTheScreen();
});

test('shares a dated file', async () => {
  const files = await openExportSheet(TABLES);

  await press('Export');

  await waitFor(() =>
    expect(files.sharedFiles).toMatchObject([
      { fileName: 'kinworth-2027-01-11.csv', mimeType: 'text/csv' },
    ]),
  );
});

test('shares text when no file can be written', async () => {
  const files = await openExportSheet(TABLES);
  files.failingOperations.add('shareFile');

  await press('Export');

  await waitFor(() =>
    expect(files.sharedTexts).toEqual([expect.stringContaining('2026-06-30')]),
  );
});

test('says when text cannot be shared either', async () => {
  const files = await openExportSheet(TABLES);
  files.failingOperations.add('shareFile').add('shareText');

  await press('Export');

  expect(
    await screen.findByText('The export could not be shared'),
  ).toBeOnTheScreen();
});

test('stays open when the share sheet is cancelled', async () => {
  const files = await openExportSheet(TABLES);
  files.shareResult = 'cancelled';

  await press('Export');

  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  expect(await findControl('Export')).toBeOnTheScreen();
});

test('says when there is nothing to export', async () => {
  await openExportSheet({});

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});
