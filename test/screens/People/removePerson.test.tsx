import { screen } from '@testing-library/react-native';
import { createSavedView } from '../../support/factories';
import {
  createOwnerTables,
  getOwnerIdsByName,
  personA,
  personB,
  personC,
} from '../../support/ownerTables';
import { renderApp } from '../../support/renderApp';
import { findControl, press } from '../../support/userActions';

const views = [
  createSavedView({ name: 'Only A', personIds: [personA.id] }),
  createSavedView({ name: 'Both', personIds: [personA.id, personB.id] }),
];

async function openRemovalOfA(people) {
  const app = await renderApp({ tables: createOwnerTables({ people, views }) });
  await press('People');
  await press(/^A, /);
  await press('Remove');
  await screen.findByText('Remove A?');
  return app;
}

describe('with two people remaining', () => {
  const people = [personA, personB, personC];

  test('states the holdings and preselects Joint', async () => {
    await openRemovalOfA(people);

    expect(
      screen.getByText('Choose who gets A’s 1 holding, worth $300.00.'),
    ).toBeOnTheScreen();
    expect(await findControl('Joint')).toBeChecked();
  });

  test('gives the holdings to the chosen person', async () => {
    await openRemovalOfA(people);

    await press('C');
    await press('Remove');

    expect(await findControl('C, 1 holding, $300.00')).toBeOnTheScreen();
  });

  test('names the emptied view and deletes it instead of widening it', async () => {
    const app = await openRemovalOfA(people);
    expect(
      screen.getByText(/^The view “Only A” will be deleted too/),
    ).toBeOnTheScreen();

    await press('Remove');

    expect((await app.readTables()).views).toEqual([
      { ...views[1], personIds: [personB.id] },
    ]);
  });

  test('Undo restores the person, the owners and the views', async () => {
    const app = await openRemovalOfA(people);
    const { holdings } = await app.readTables();
    await press('Remove');

    await press('Undo');

    expect(await app.readTables()).toMatchObject({
      people: expect.arrayContaining(people),
      holdings: expect.arrayContaining(holdings),
      views: expect.arrayContaining(views),
    });
  });

  test('a failed write changes nothing and keeps the choice', async () => {
    const app = await openRemovalOfA(people);
    const tables = await app.readTables();
    await press('C');
    app.services.databases.isFailingWrites = true;

    await press('Remove');
    await press('Go back without saving');

    expect(await findControl('C')).toBeChecked();
    expect(await app.readTables()).toEqual(tables);
  });
});

describe('with one person remaining', () => {
  const people = [personA, personB];

  test('states every consequence and offers no choice of owner', async () => {
    await openRemovalOfA(people);

    expect(screen.getByText(/all holdings become joint/)).toBeOnTheScreen();
    expect(screen.getByText(/“Only A” will be deleted/)).toBeOnTheScreen();
    expect(
      screen.getByText(/“Both” will no longer filter by person/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('makes every holding joint and clears the person filters', async () => {
    const app = await openRemovalOfA(people);

    await press('Remove');

    const tables = await app.readTables();
    expect(Object.values(getOwnerIdsByName(tables))).toEqual([
      null,
      null,
      null,
    ]);
    expect(tables.views).toEqual([{ ...views[1], personIds: [] }]);
  });
});
