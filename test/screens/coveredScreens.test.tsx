import { screen } from '@testing-library/react-native';
import { createHoldingTables } from '../support/holdingFixtures';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

test('the Dashboard catches up with a value saved two screens above it', async () => {
  const tables = createHoldingTables({
    valuations: { '2026-12-31': '100.00' },
  });
  await renderApp({ tables });
  await press(new RegExp(`^${tables.accounts[0].name},`));
  await press(new RegExp(`^${tables.holdings[0].name},`));
  await press('Update value');
  await fill('Value', '120');
  await press('Save');

  await press('Back');
  await press('Back');

  expect(screen.getByLabelText('Total value $120.00')).toBeOnTheScreen();
});
