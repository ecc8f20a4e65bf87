import { fireEvent, screen } from '@testing-library/react-native';
import { createSavedView } from '../../support/factories';
import { createOwnerTables } from '../../support/ownerTables';
import { renderApp } from '../../support/renderApp';
import { findControl, press, runAndSettle } from '../../support/userActions';

async function openViews(names = ['First', 'Second', 'Third']) {
  const views = names.map(name => createSavedView({ name }));
  const app = await renderApp({ tables: createOwnerTables({ views }) });
  await press('Views');
  return app;
}

async function runAction(name, actionName) {
  const card = await findControl(name);
  await runAndSettle(() =>
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

async function findListedNames() {
  const cards = await screen.findAllByLabelText(/, All holdings, /);
  return cards.map(card => card.props.accessibilityLabel.split(',')[0]);
}

test('explains views when there are none', async () => {
  await openViews([]);

  expect(
    await screen.findByText('A page for each person or goal'),
  ).toBeOnTheScreen();
});

test.each([
  ['moveUp', ['Second', 'First', 'Third']],
  ['moveDown', ['First', 'Third', 'Second']],
])('the %s action stores a new order', async (actionName, expectedNames) => {
  const app = await openViews();

  await runAction(/^Second, /, actionName);
  await app.restart();
  await press('Views');

  expect(await findListedNames()).toEqual(expectedNames);
});

test.each([
  [/^First, /, 'Move down'],
  [/^Third, /, 'Move up'],
])('%s offers only %s', async (name, label) => {
  await openViews();

  const { accessibilityActions } = (await findControl(name)).props;

  expect(accessibilityActions.map(action => action.label)).toEqual([label]);
});

test('shows the stored order again after a failed write', async () => {
  const app = await openViews();
  app.services.databases.isFailingWrites = true;

  await runAction(/^Second, /, 'moveUp');
  await press('Go back without saving');

  expect(await findListedNames()).toEqual(['First', 'Second', 'Third']);
});

test('deletes a view', async () => {
  await openViews();

  await press(/^Second, /);
  await press('Delete view');

  expect(await findListedNames()).toEqual(['First', 'Third']);
});

test('Undo restores a deleted view at its index', async () => {
  await openViews();
  await press(/^Second, /);
  await press('Delete view');

  await press('Undo');

  expect(await findListedNames()).toEqual(['First', 'Second', 'Third']);
});
