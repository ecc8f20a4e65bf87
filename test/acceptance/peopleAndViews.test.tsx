import { screen } from '@testing-library/react-native';
import { createSavedView } from '../support/factories';
import { createOwnerTables, personA } from '../support/ownerTables';
import { renderApp } from '../support/renderApp';
import { fill, findControl, findField, press } from '../support/userActions';

async function openHoldingEditor() {
  await press(/^Shared broker/);
  await press('Add holding');
  await findField('Name');
}

describe('5. Person fields shown', () => {
  test('the holding editor has no owner picker with one person', async () => {
    await renderApp({ tables: createOwnerTables({ people: [personA] }) });

    await openHoldingEditor();

    expect(screen.queryByText('Owner')).toBeNull();
    expect(screen.queryByText('Joint')).toBeNull();
  });

  test('the owner picker appears after a second person is added', async () => {
    await renderApp({ tables: createOwnerTables({ people: [personA] }) });
    await press('People');
    await press('Add person');
    await fill('Name', 'B');
    await press('Save');
    await press('Not now');
    await press('Back');

    await openHoldingEditor();

    expect(screen.getByText('Owner')).toBeOnTheScreen();
    expect(await findControl('A')).not.toBeChecked();
    expect(await findControl('B')).not.toBeChecked();
    expect(await findControl('Joint')).toBeChecked();
  });
});

test('6. View filter: A totals 300, and 500 with joint holdings', async () => {
  await renderApp({ tables: createOwnerTables() });
  await press('Views');
  await press('Add view');
  await fill('Name', 'Mine');
  await press('A');
  expect(await findControl('Include joint holdings')).not.toBeChecked();
  await press('Save');
  await press('Mine, A · all accounts, $300.00');

  await press('Include joint holdings');
  await press('Save');

  expect(
    await findControl('Mine, A and joint · all accounts, $500.00'),
  ).toBeOnTheScreen();
});

test('7. Goal bar: 500 of 1,000 is 50%, and 1,000 is Reached', async () => {
  const view = createSavedView({ name: 'Mine', personIds: [personA.id] });
  await renderApp({ tables: createOwnerTables({ views: [view] }) });
  await press('Views');
  await press(/^Mine, /);
  await fill('Target', '1,000');
  await press('Save');
  expect(await screen.findByText('50%')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  await press('Back');

  await press('Update values');
  await fill('Fund A, new value', '800');
  await press('Save 1 value');
  await press('Views');

  expect(await screen.findByText('Reached')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 100,
  });
});
