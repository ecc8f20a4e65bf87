import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { createMeasurement } from '../../../src/domain/holdings/records';
import {
  createAccount,
  createHolding,
  createValuation,
  TODAY,
} from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import {
  fill,
  findField,
  press,
  runAndSettle,
} from '../../support/userActions';

/** One account whose holdings were last valued on 2026-12-31. */
export function createRowTables(rows) {
  const account = createAccount();
  const holdings = rows.map(
    ({ name, symbol = null, units, archived = false }) =>
      createHolding({
        accountId: account.id,
        name,
        symbol,
        archived,
        mode: units ? 'units' : 'valued',
      }),
  );
  return {
    accounts: [account],
    holdings,
    valuations: rows.map(({ amount = '100', units = null }, index) =>
      createValuation({
        holdingId: holdings[index].id,
        date: '2026-12-31',
        ...createMeasurement(amount, units),
      }),
    ),
  };
}

export async function openUpdateValues(tables, options = {}) {
  const app = await renderApp({ tables, ...options });
  await press('Update values');
  await screen.findByText('As of');
  return app;
}

/** Returns the stored values dated today, keyed by holding name. */
export async function readNewValues(app) {
  const { holdings, valuations } = await app.readTables();
  return Object.fromEntries(
    valuations
      .filter(({ date }) => date === TODAY)
      .map(({ holdingId, value }) => [
        holdings.find(({ id }) => id === holdingId).name,
        value,
      ]),
  );
}

export async function tapField(label) {
  const input = await findField(label);
  await runAndSettle(() => fireEvent(input, 'focus'));
}

/** Types into a field and closes the keyboard, which reveals errors and hints. */
export async function enterText(label, text) {
  await fill(label, text);
  await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide'));
}

/** Returns the input on which the app last called `focus()`. */
export function getFocusedField() {
  const { props } = TextInput.prototype.focus.mock.contexts.at(-1);
  return screen.getByLabelText(props['aria-label']);
}
