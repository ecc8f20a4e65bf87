import { screen } from '@testing-library/react-native';
import { findField, pickDate, press } from '../../support/userActions';
import {
  createRowTables,
  enterText,
  getFocusedField,
  openUpdateValues,
  readNewValues,
} from './updateValuesFixtures';

const ROWS = [
  { name: 'Stock', units: '1000', amount: '25' },
  { name: 'Pension', amount: '1000' },
];

async function openWithTypedValue(options = {}) {
  const app = await openUpdateValues(createRowTables(ROWS), options);
  await enterText('Pension, new value', '1100');
  return app;
}

describe('an invalid row', () => {
  test.each([
    ['12,34,5', 'Enter a number, such as 1250.50.'],
    ['-3', 'Enter it without a minus sign.'],
    ['1.123456789', 'Use at most 8 decimal places.'],
    ['9999999999999', /an amount that is too large/],
  ])('"%s" blocks Save with its message', async (text, message) => {
    const app = await openWithTypedValue();

    await enterText('Stock, new price', text);
    await press('Save 2 values');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readNewValues(app)).toEqual({});
  });

  test('takes the focus on Save, expanding its row if needed', async () => {
    await openWithTypedValue();
    await press(/^Stock, /);
    await enterText('Units', 'abc');
    await press(/^Stock, /);

    await press('Save 2 values');

    expect(getFocusedField()).toBe(await findField('Units'));
  });

  test('costs no other row its input', async () => {
    const app = await openWithTypedValue();
    await enterText('Stock, new price', 'abc');
    await press('Save 2 values');

    await enterText('Stock, new price', '26');
    await press('Save 2 values');

    expect(await readNewValues(app)).toEqual({
      Stock: '26000.00',
      Pension: '1100.00',
    });
  });
});

describe('typed values', () => {
  test('survive the background', async () => {
    const app = await openWithTypedValue();

    await app.leaveFor(600_000);

    expect(await findField('Pension, new value')).toHaveDisplayValue(
      '1,100.00',
    );
  });

  test('survive the app lock', async () => {
    const app = await openWithTypedValue({ settings: { appLock: true } });
    app.services.authenticator.result = 'failed';
    await app.leaveFor(600_000);
    expect(await screen.findByText('Kinworth is locked')).toBeOnTheScreen();

    app.services.authenticator.result = 'authenticated';
    await press('Unlock');
    await press('Save 1 value');

    expect(await readNewValues(app)).toEqual({ Pension: '1100.00' });
  });

  test('survive a cancelled Close', async () => {
    await openWithTypedValue();

    await press('Close');
    await press('Keep editing');

    expect(await findField('Pension, new value')).toHaveDisplayValue(
      '1,100.00',
    );
  });

  test('survive a write that fails at any statement, which saves no row', async () => {
    const app = await openWithTypedValue();
    await enterText('Stock, new price', '26');
    let failureCount = 0;

    app.services.databases.failStatementAt(failureCount);
    await press('Save 2 values');
    while (!app.services.databases.hasPendingFailure()) {
      await press('Go back without saving');
      expect(await readNewValues(app)).toEqual({});
      app.services.databases.failStatementAt(++failureCount);
      await press('Save 2 values');
    }

    expect(failureCount).toBeGreaterThan(2);
    expect(await readNewValues(app)).toEqual({
      Stock: '26000.00',
      Pension: '1100.00',
    });
  });
});

test('a date that a time zone change put after today is an error in the row', async () => {
  const app = await openWithTypedValue();
  await pickDate('As of', '2027-01-10');
  app.services.clock.setToday('2027-01-09');

  await press('Save 1 value');

  expect(
    screen.getByText('Choose today or an earlier date.'),
  ).toBeOnTheScreen();
});
