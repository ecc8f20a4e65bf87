import { screen } from '@testing-library/react-native';
import { createAccount } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { findControl, press } from '../support/userActions';

test('opening another screen ends the offer to undo', async () => {
  await renderApp({
    tables: { accounts: [createAccount({ name: 'Savings' })] },
  });
  await press(/^Savings/);
  await press('Edit account');
  await press('Delete account');
  await press('Delete');
  await findControl('Undo');

  await press('Add account');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
