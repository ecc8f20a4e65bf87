import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { findField, press, runAndSettle } from '../../support/userActions';
import {
  createRowTables,
  getFocusedField,
  openUpdateValues,
  readNewValues,
  tapField,
} from './updateValuesFixtures';

function createNames(count) {
  return Array.from({ length: count }, (_, index) => `Fund ${index + 1}`);
}

function createTables(names) {
  return createRowTables(names.map(name => ({ name })));
}

/** The list mounts rows beyond its first batch only once it knows its size. */
async function reportListSize() {
  const list = await screen.findByTestId('value-list');
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  await runAndSettle(() => {
    fireEvent(list, 'layout', { nativeEvent: { layout } });
    fireEvent(list, 'contentSizeChange', 390, 2500);
  });
}

test('35 holdings take one tap to open, one per row and one to save', async () => {
  const names = createNames(35);
  const app = await renderApp({ tables: createTables(names) });
  const tap = jest.fn(action => action());

  await tap(() => press('Update values'));
  await reportListSize();
  for (const [index, name] of names.entries()) {
    const label = `${name}, new value`;
    await tap(() => (index === 0 ? tapField(label) : press('Next')));
    await waitFor(() =>
      expect(getFocusedField()).toHaveProp('aria-label', label),
    );
    await runAndSettle(() => fireEvent.changeText(getFocusedField(), '110'));
  }
  await tap(() => press('Save 35 values'));

  expect(tap).toHaveBeenCalledTimes(1 + 35 + 1);
  expect(await readNewValues(app)).toEqual(
    Object.fromEntries(names.map(name => [name, '110.00'])),
  );
});

test('Next focuses a row that is mounted only afterwards', async () => {
  await openUpdateValues(createTables(createNames(12)));
  await tapField('Fund 10, new value');
  await press('Next');
  expect(screen.queryByText('Fund 11')).toBeNull();

  await reportListSize();

  const nextField = await findField('Fund 11, new value');
  await waitFor(() => expect(getFocusedField()).toBe(nextField));
});

test('a keystroke renders no other row', async () => {
  await openUpdateValues(createTables(createNames(3)));
  await tapField('Fund 1, new value');
  const typedField = await findField('Fund 1, new value');
  const otherField = await findField('Fund 2, new value');
  // Every render of a row gives its input a new callback.
  const { onChangeText } = otherField.props;

  await runAndSettle(() => fireEvent.changeText(typedField, '110'));

  expect(screen.getByLabelText('Change, +$10.00')).toBeOnTheScreen();
  expect(otherField.props.onChangeText).toBe(onChangeText);
});
