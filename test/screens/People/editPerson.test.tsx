import { screen } from '@testing-library/react-native';
import { createPerson } from '../../support/factories';
import { createOwnerTables, personA } from '../../support/ownerTables';
import { renderApp } from '../../support/renderApp';
import { fill, findControl, findField, press } from '../../support/userActions';

async function openPeople(tables = {}) {
  const app = await renderApp({ tables });
  await press('People');
  return app;
}

async function addPerson(name) {
  await press('Add person');
  await fill('Name', name);
  await press('Save');
}

test('asks for the user first when there is no person', async () => {
  await openPeople();

  expect(await screen.findByText('Add yourself first')).toBeOnTheScreen();
});

test('explains after the first person that owners appear from two', async () => {
  await openPeople();

  await press('Add yourself');
  await fill('Name', '  Maya ');
  await press('Save');

  expect(await findControl('Maya')).toBeOnTheScreen();
  expect(screen.getByText('Owners appear from two people')).toBeOnTheScreen();
});

test('lists the total of each person and of the joint holdings', async () => {
  await openPeople(createOwnerTables());

  expect(await findControl('A, 1 holding, $300.00')).toBeOnTheScreen();
  expect(await findControl('B, 1 holding, $500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Joint, 1 holding, $200.00')).toBeOnTheScreen();
});

test('preselects an unused color for a new person', async () => {
  await openPeople(createOwnerTables());

  await press('Add person');

  expect(await findControl('Amber')).toBeChecked();
});

test('saves a new name and color', async () => {
  const app = await openPeople(createOwnerTables());

  await press(/^A, /);
  await fill('Name', 'Maya');
  await press('Coral');
  await press('Save');

  expect(await findControl('Maya, 1 holding, $300.00')).toBeOnTheScreen();
  expect((await app.readTables()).people).toContainEqual({
    ...personA,
    name: 'Maya',
    color: '#FCA1A2',
  });
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
  ['b', 'Someone already has this name. Add an initial or a nickname.'],
  ['joint', '“Joint” is already there for what you own together.'],
])('refuses the name "%s" and keeps the input', async (name, message) => {
  const app = await openPeople(createOwnerTables());

  await addPerson(name);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await findField('Name')).toHaveDisplayValue(name);
  expect((await app.readTables()).people).toHaveLength(2);
});

test('saves a color for a restored person whose name is a duplicate', async () => {
  const app = await openPeople({
    people: [personA, createPerson({ name: 'a' })],
  });

  await press(/^A, /);
  await press('Coral');
  await press('Save');

  expect((await app.readTables()).people).toContainEqual({
    ...personA,
    color: '#FCA1A2',
  });
});

test('offers to assign owners when the second person is added', async () => {
  await openPeople(createOwnerTables({ people: [personA] }));

  await addPerson('B');
  await press('Assign owners');

  expect(await findControl('Fund B: Joint')).toBeChecked();
});

test.each([
  ['there is no holding', { people: [personA] }],
  ['the person is the third', createOwnerTables()],
])('does not offer to assign owners when %s', async (_, tables) => {
  await openPeople(tables);

  await addPerson('New');

  expect(await findControl('New, No holdings, $0.00')).toBeOnTheScreen();
  expect(screen.queryByText('Who owns what?')).toBeNull();
});

test('keeps the typed name after a failed write', async () => {
  const app = await openPeople(createOwnerTables());
  app.services.databases.isFailingWrites = true;

  await addPerson('Leo');
  await press('Go back without saving');

  expect(await findField('Name')).toHaveDisplayValue('Leo');
  expect((await app.readTables()).people).toHaveLength(2);
});
