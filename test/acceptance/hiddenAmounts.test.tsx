import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields } from '../support/holdingActions';
import { renderApp } from '../support/renderApp';
import { press, runAndSettle } from '../support/userActions';
import { findAmounts } from './hiddenAmounts/findAmounts';
import { SCENARIOS } from './hiddenAmounts/scenarios';
import { TABLES } from './hiddenAmounts/tables';

const autoFocusedInputs = new WeakSet();

/** A phone focuses these fields on mount, and a focused field shows its text. */
async function focusAutoFocusFields() {
  const inputs = screen.UNSAFE_root.findAll(
    node =>
      node.type === 'TextInput' &&
      node.props.autoFocus &&
      !autoFocusedInputs.has(node),
  );
  for (const input of inputs) {
    autoFocusedInputs.add(input);
    await runAndSettle(() => fireEvent(input, 'focus'));
  }
}

/** Runs the steps, and returns the amounts that appeared after any of them. */
async function collectAmounts(steps, { areAmountsHidden }) {
  const app = await renderApp({
    tables: TABLES,
    preferences: { areAmountsHidden },
  });
  const amounts = findAmounts();
  for (const step of steps) {
    if (typeof step === 'function') {
      await step(app);
    } else if (typeof step === 'string' || step instanceof RegExp) {
      await press(step);
      await focusAutoFocusFields();
    } else {
      await fillFields(step);
    }
    amounts.push(...findAmounts());
  }
  return [...new Set(amounts)];
}

test('every screen has a scenario', () => {
  const screenNames = readdirSync(join(__dirname, '../../src/screens'));

  expect(new Set(Object.keys(SCENARIOS))).toEqual(new Set(screenNames));
});

describe.each(Object.entries(SCENARIOS))('%s', (_screenName, scenarios) => {
  test.each(Object.entries(scenarios))(
    'hides amounts: %s',
    async (_, steps) => {
      expect(await collectAmounts(steps, { areAmountsHidden: true })).toEqual(
        [],
      );
    },
  );
});

describe('with amounts shown', () => {
  test.each([
    ['text', [], '$105,000.00'],
    ['a spoken label', [], 'Net worth $70,600.00'],
    ['a chart axis', [], '100K'],
    ['a placeholder', ['Update values'], '5,600.00'],
    ['a unit count', [/^Brokerage, /, /^Fund, /, 'Update value'], '750'],
    ['a field value', ['Views', /^Car, /], '250,000.00'],
  ])('the check finds %s', async (_, steps, expectedText) => {
    expect(await collectAmounts(steps, { areAmountsHidden: false })).toContain(
      expectedText,
    );
  });
});
