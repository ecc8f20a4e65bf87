import { act, fireEvent, screen } from '@testing-library/react-native';
import { DATE_PICKER_LABEL } from '../../dev/fakes/FakeDatePicker';

const PRESSABLE_ROLE = /^(button|tab|radio|checkbox|switch)$/;

type Name = string | RegExp;

/** Runs `action`, then every promise and render that needs no timer. */
export async function runAndSettle(action: () => unknown = () => {}) {
  await act(async () => {
    action();
  });
}

/** Waits for a button, tab, radio button, checkbox or switch. */
export function findControl(name: Name) {
  return screen.findByRole(PRESSABLE_ROLE, { name });
}

/**
 * Sends the event of a screen reader's double tap. `fireEvent.press` would call
 * an ancestor's `onPress` prop even when the control ignores presses.
 */
async function pressElement(element) {
  await runAndSettle(() => fireEvent(element, 'click', { nativeEvent: {} }));
}

export async function press(name: Name) {
  await pressElement(await findControl(name));
}

/** Waits for the text input with this label. */
export async function findField(label: Name) {
  const elements = await screen.findAllByLabelText(label);
  const inputs = elements.filter(element => element.type === 'TextInput');
  if (inputs.length !== 1) {
    throw new Error(
      `findField: expected 1 input labelled "${label}", found ${inputs.length}`,
    );
  }
  return inputs[0];
}

/** Focuses a field, replaces its text and leaves it. */
export async function fill(label: Name, text: string) {
  const input = await findField(label);
  await runAndSettle(() => fireEvent(input, 'focus'));
  await runAndSettle(() => fireEvent.changeText(input, text));
  await runAndSettle(() => fireEvent(input, 'blur'));
}

/** Opens the date field with this label, and picks `date`. */
export async function pickDate(label: Name, date: string) {
  await press(typeof label === 'string' ? new RegExp(`^${label}, `) : label);
  const picker = await findField(DATE_PICKER_LABEL);
  await runAndSettle(() => fireEvent.changeText(picker, date));
}
