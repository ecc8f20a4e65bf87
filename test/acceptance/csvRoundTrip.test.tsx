import { screen, waitFor } from '@testing-library/react-native';
import fixture from '../fixtures/household.json';
import { createHoldingTables } from '../support/holdingFixtures';
import { renderApp } from '../support/renderApp';
import { fill, findControl, press } from '../support/userActions';

/** Exports and erases. Returns the exported text. */
async function exportAndErase({ services: { files } }) {
  await press('Settings');
  await press('Export to CSV');
  await press('Export');
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  await press('Erase all data');
  await fill(/ERASE/, 'ERASE');
  await press(/^Erase/);
  await press('Start');
  return files.sharedFiles[0].content;
}

async function previewFile({ services: { files } }, content: string) {
  files.queueFile('export.csv', content);
  await press('Settings');
  await press('Import from CSV');
  await press('Choose a CSV file');
}

function listIds({ people, accounts, holdings, valuations, cashFlows }) {
  return [people, accounts, holdings, valuations, cashFlows].map(rows =>
    rows.map(({ id }) => id).sort(),
  );
}

test('exporting, erasing and importing restores every row', async () => {
  const app = await renderApp({ tables: fixture });
  const content = await exportAndErase(app);

  await previewFile(app, content);
  await press('Import');

  await findControl('Undo');
  expect(listIds(await app.readTables())).toEqual(listIds(fixture));
});

test('importing an export twice gives one identical holding', async () => {
  const name = 'Müller, "A"';
  const app = await renderApp({
    tables: createHoldingTables({
      valuations: { '2026-03-01': ['1.234567', '30'] },
      holding: { name },
    }),
  });
  const content = await exportAndErase(app);
  await previewFile(app, content);
  await press('Import');
  await findControl('Undo');

  await previewFile(app, content);

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
  expect(await findControl('Import')).toBeDisabled();
  expect(await app.readTables()).toMatchObject({
    holdings: [{ name, mode: 'units' }],
    valuations: [{ units: '1.234567', price: '30', value: '37.04' }],
    cashFlows: [{ amount: '37.04', isInitialContribution: true }],
  });
});
