import { screen } from '@testing-library/react-native';
import {
  createOwnerTables,
  getOwnerIdsByName,
  personB,
} from '../../support/ownerTables';
import { renderApp } from '../../support/renderApp';
import { findControl, press } from '../../support/userActions';

async function openAssignOwners() {
  const app = await renderApp({ tables: createOwnerTables() });
  await press('People');
  await press('Assign owners');
  return app;
}

test('saves the owners of several holdings at once', async () => {
  const app = await openAssignOwners();

  await press('Fund A: Joint');
  await press('Joint fund: B');
  await press('Save 2 changes');

  expect(await findControl('B, 2 holdings, $700.00')).toBeOnTheScreen();
  expect(getOwnerIdsByName(await app.readTables())).toEqual({
    'Fund A': null,
    'Fund B': personB.id,
    'Joint fund': personB.id,
  });
});

test('does not count an owner that was changed back', async () => {
  await openAssignOwners();

  await press('Fund A: B');
  await press('Fund A: A');

  expect(await findControl('Done')).toBeOnTheScreen();
});

test('asks before discarding changed owners', async () => {
  await openAssignOwners();

  await press('Fund A: B');
  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the choices after a failed write', async () => {
  const app = await openAssignOwners();
  const tables = await app.readTables();
  app.services.databases.isFailingWrites = true;

  await press('Fund A: B');
  await press('Save 1 change');
  await press('Go back without saving');

  expect(await findControl('Fund A: B')).toBeChecked();
  expect(await app.readTables()).toEqual(tables);
});
