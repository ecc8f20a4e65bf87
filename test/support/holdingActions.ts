import { screen } from '@testing-library/react-native';
import { createHoldingTables } from './holdingFixtures';
import { renderApp } from './renderApp';
import { fill, findField, pickDate, press } from './userActions';

/** Launches with one holding (see `createHoldingTables`), on its screen. */
export async function openHolding(holdingOptions, appOptions = {}) {
  const tables = createHoldingTables(holdingOptions);
  const app = await renderApp({ tables, ...appOptions });
  await press(new RegExp(`^${tables.accounts[0].name}, `));
  if (tables.holdings[0].archived) {
    await press(/^Closed holdings/);
  }
  await press(new RegExp(`^${tables.holdings[0].name}, `));
  return app;
}

/** Launches with an empty `account`, on the editor for its first holding. */
export async function openNewHolding(account, appOptions = {}) {
  const app = await renderApp({
    tables: { accounts: [account] },
    ...appOptions,
  });
  await press(new RegExp(`^${account.name}, `));
  await press('Add holding');
  return app;
}

/** Fills the fields in order. `Date` is picked. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await (label === 'Date' ? pickDate(label, text) : fill(label, text));
  }
}

export async function updateValue(textByLabel: Record<string, string>) {
  await press('Update value');
  await fillFields(textByLabel);
  await press('Save');
}

export async function getFieldText(label) {
  return (await findField(label)).props.value;
}

/** Returns what the holding's header says: its value, then its gain. */
export async function getHeaderFigures() {
  const value = await screen.findByLabelText(/^Value [^t]+$/);
  const gain = screen.getByLabelText(/ gain, /);
  return [value, gain].map(
    element => element.props['aria-label'] ?? element.props.accessibilityLabel,
  );
}
