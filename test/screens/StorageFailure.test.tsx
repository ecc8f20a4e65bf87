import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { MAIN_DATABASE_FILE_NAME } from '../../src/database/fileNames';
import fixture from '../fixtures/household.json';
import { renderApp } from '../support/renderApp';
import { fill, findControl, findField, press } from '../support/userActions';

describe('a failed write', () => {
  async function failToSaveAccount() {
    const app = await renderApp({ tables: fixture });
    await press('Add account');
    await fill('Name', 'Savings');
    app.services.databases.isFailingWrites = true;
    await press('Save');
    await screen.findByText('Your change was not saved');
    return app;
  }

  test('blocks the form', async () => {
    await failToSaveAccount();

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test("keeps the form's input", async () => {
    await failToSaveAccount();

    await press('Go back without saving');

    expect(await findField('Name')).toHaveDisplayValue('Savings');
  });

  test('is saved by Retry once storage works', async () => {
    const app = await failToSaveAccount();
    app.services.databases.isFailingWrites = false;

    await press('Retry');

    expect(await findControl(/^Savings/)).toBeOnTheScreen();
  });

  test('offers an export that shares text when no file can be written', async () => {
    const { services } = await failToSaveAccount();
    services.files.failingOperations.add('shareFile');

    await press('Export to CSV');
    await press('Export');
    await findControl('Retry');

    expect(services.files.sharedTexts[0]).toContain('World equity fund');
  });
});

describe('a database that cannot be opened', () => {
  const getPath = services =>
    services.databaseFiles.getFilePath(MAIN_DATABASE_FILE_NAME);

  test('is explained and left unchanged when damaged', async () => {
    const content = 'not a database'.repeat(100);

    const { services } = await renderApp({
      beforeLaunch: device => fs.writeFileSync(getPath(device), content),
    });

    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
    expect(fs.readFileSync(getPath(services), 'utf8')).toBe(content);
  });

  test('asks for an update when it is newer than the app', async () => {
    await renderApp({
      beforeLaunch: async ({ databaseFiles }) => {
        const database = await databaseFiles.open(MAIN_DATABASE_FILE_NAME);
        await database.execAsync('PRAGMA user_version = 99');
        await database.closeAsync();
      },
    });

    expect(
      screen.getByText('Update Kinworth to open your data'),
    ).toBeOnTheScreen();
  });

  test('opens on Retry when the failure has passed', async () => {
    const { services } = await renderApp({
      tables: fixture,
      beforeLaunch: ({ databases }) => {
        databases.isFailingOpen = true;
      },
    });
    services.databases.isFailingOpen = false;

    await press('Retry');

    expect(
      await screen.findByLabelText('Net worth $313,125.61'),
    ).toBeOnTheScreen();
  });
});
