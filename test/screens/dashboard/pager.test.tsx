import { fireEvent, screen } from '@testing-library/react-native';
import { findSelectedTab } from '../../support/dashboardActions';
import { createSavedView } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { renderApp } from '../../support/renderApp';
import {
  fill,
  findControl,
  press,
  runAndSettle,
} from '../../support/userActions';

/** View N has a target of N, which identifies its page. */
function renderViews(viewCount: number) {
  const views = Array.from({ length: viewCount }, (_, index) =>
    createSavedView({
      name: `View ${index + 1}`,
      targetAmount: `${index + 1}`,
    }),
  );
  const valuations = { '2026-12-31': '1000' };
  return renderApp({
    tables: { ...createHoldingTables({ valuations }), views },
  });
}

async function selectView(number: number) {
  await press(`View ${number}`);
  await screen.findByText(`Goal · $${number}.00`);
}

function getMountedGoals() {
  return screen
    .queryAllByText(/^Goal · /, { includeHiddenElements: true })
    .map(element => element.props.children);
}

test('shows no tabs without a saved view', async () => {
  await renderViews(0);

  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('mounts only the selected page and its neighbours', async () => {
  await renderViews(20);

  await selectView(10);

  expect(getMountedGoals()).toEqual([
    'Goal · $9.00',
    'Goal · $10.00',
    'Goal · $11.00',
  ]);
});

test('unmounts the neighbours while another screen is open', async () => {
  await renderViews(3);
  await selectView(2);

  await press('Settings');

  expect(getMountedGoals()).toEqual(['Goal · $2.00']);
});

test('keeps its page after an account is edited', async () => {
  await renderViews(3);
  await selectView(2);

  await press(/^Broker, /);
  await press('Edit account');
  await fill('Name', 'Shares');
  await press('Save');

  await findSelectedTab('View 2');
  expect(await findControl(/^Shares, /)).toBeOnTheScreen();
});

test('follows the selected view when it is moved', async () => {
  await renderViews(3);
  await selectView(2);

  await press('Views');
  const viewCard = await findControl(/^View 2, /);
  await runAndSettle(() =>
    fireEvent(viewCard, 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  );
  await press('Back');

  expect(screen.getAllByRole('tab').at(-1)).toBe(
    await findSelectedTab('View 2'),
  );
  expect(screen.getByText('Goal · $2.00')).toBeOnTheScreen();
});

test('returns to Everything when the selected view is deleted', async () => {
  await renderViews(3);
  await selectView(3);

  await press('Views');
  await press(/^View 3, /);
  await press('Delete view');
  await press('Back');

  await findSelectedTab('Everything');
  expect(screen.getByLabelText('Total value $1,000.00')).toBeOnTheScreen();
  expect(screen.queryByText(/^Goal · /)).toBeNull();
});
