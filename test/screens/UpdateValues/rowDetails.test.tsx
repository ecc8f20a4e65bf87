import { screen } from '@testing-library/react-native';
import { TODAY } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { findField, pickDate, press } from '../../support/userActions';
import {
  enterText,
  getFocusedField,
  openUpdateValues,
  readNewValues,
  tapField,
} from './updateValuesFixtures';

const TEN_UNITS = { valuations: { '2026-12-31': ['10', '25'] } };
const VALUED = { valuations: { '2026-12-31': '1000' } };

async function openExpandedRow(holdingOptions) {
  const app = await openUpdateValues(createHoldingTables(holdingOptions));
  await press(/^Fund, /);
  return app;
}

async function readByDate(app, tableName, column) {
  const rows = (await app.readTables())[tableName];
  return Object.fromEntries(rows.map(row => [row.date, row[column]]));
}

async function readNewCashFlow(app) {
  return (await readByDate(app, 'cashFlows', 'amount'))[TODAY];
}

describe('units', () => {
  test.each([
    ['20', '600.00', '300.00'],
    ['4', '120.00', '-180.00'],
  ])(
    'going from 10 to %s at 30 saves the value %s and the cash flow %s',
    async (units, expectedValue, expectedAmount) => {
      const app = await openExpandedRow(TEN_UNITS);

      await enterText('Fund, new price', '30');
      await enterText('Units', units);
      await press('Save 1 value');

      expect(await readNewValues(app)).toEqual({ Fund: expectedValue });
      expect(await readNewCashFlow(app)).toBe(expectedAmount);
    },
  );

  test('a typed amount replaces difference × price', async () => {
    const app = await openExpandedRow(TEN_UNITS);
    await enterText('Fund, new price', '30');
    await enterText('Units', '20');

    await enterText('Paid for the 10 new units', '280');
    await press('Save 1 value');

    expect(await readNewCashFlow(app)).toBe('280.00');
  });

  test('the amount of a trade is ignored once the units are cleared', async () => {
    const app = await openExpandedRow(TEN_UNITS);
    await enterText('Fund, new price', '30');
    await enterText('Units', '20');
    await enterText('Paid for the 10 new units', '280');

    await enterText('Units', '');
    await press('Save 1 value');

    expect(await readNewCashFlow(app)).toBeUndefined();
  });

  test('an unchanged price applies to the new units', async () => {
    const app = await openExpandedRow(TEN_UNITS);

    await press('The price is unchanged');
    await enterText('Units', '20');
    await press('Save 1 value');

    expect(await readNewValues(app)).toEqual({ Fund: '500.00' });
  });

  test('Next visits the fields of an expanded row', async () => {
    await openExpandedRow(TEN_UNITS);
    await tapField('Fund, new price');

    await press('Next');

    expect(getFocusedField()).toBe(await findField('Units'));
  });
});

describe('payments', () => {
  test.each([
    ['Paid in', 'Amount paid in', '200.00'],
    ['Taken out', 'Amount taken out', '-200.00'],
  ])(
    '%s is saved without changing the typed value',
    async (direction, label, expectedAmount) => {
      const app = await openExpandedRow(VALUED);

      await enterText('Fund, new value', '1100');
      await press(direction);
      await enterText(label, '200');
      await press('Save 1 value');

      expect(await readNewValues(app)).toEqual({ Fund: '1100.00' });
      expect(await readNewCashFlow(app)).toBe(expectedAmount);
    },
  );

  test('a payment without a value blocks Save', async () => {
    const app = await openExpandedRow(VALUED);

    await enterText('Amount paid in', '200');
    await press('Save 1 value');

    expect(
      screen.getByText('Enter the value too, or mark it as unchanged.'),
    ).toBeOnTheScreen();
    expect(await readNewCashFlow(app)).toBeUndefined();
  });

  test('a cash balance has no payment field', async () => {
    await openExpandedRow({ ...VALUED, holding: { isCashBalance: true } });

    expect(screen.getByText('The value is unchanged')).toBeOnTheScreen();
    expect(screen.queryByText('Amount paid in')).toBeNull();
  });
});

describe('an earlier date', () => {
  async function enterBackdatedUnits(laterUnits, units) {
    const app = await openExpandedRow({
      valuations: {
        '2026-10-31': ['10', '25'],
        '2026-12-31': [laterUnits, '25'],
      },
    });
    await pickDate('As of', '2026-11-30');
    await enterText('Fund, new price', '25');
    await enterText('Units', units);
    return app;
  }

  test('names the value that it replaces, and overwrites it', async () => {
    const app = await openUpdateValues(createHoldingTables(VALUED));
    await pickDate('As of', '2026-12-31');
    await enterText('Fund, new value', '1100');
    expect(screen.getByText(/^Replaces .*\$1,000\.00/)).toBeOnTheScreen();

    await press('Save 1 value');

    expect(await readByDate(app, 'valuations', 'value')).toEqual({
      '2026-12-31': '1100.00',
    });
  });

  test('adds new units to a later valuation that has the old count', async () => {
    const app = await enterBackdatedUnits('10', '15');

    await press('Save 1 value');

    expect(await readByDate(app, 'valuations', 'units')).toEqual({
      '2026-10-31': '10',
      '2026-11-30': '15',
      '2026-12-31': '15',
    });
  });

  test('needs an answer when the later count is neither old nor new', async () => {
    const app = await enterBackdatedUnits('12', '15');
    await press('Save 1 value');
    expect(screen.getByText(/^Choose whether the later/)).toBeOnTheScreen();

    await press(/^Yes/);
    await press('Save 1 value');

    expect(await readByDate(app, 'valuations', 'units')).toMatchObject({
      '2026-12-31': '17',
    });
  });

  test('refuses a sale that makes a later count negative', async () => {
    await enterBackdatedUnits('2', '5');

    await press(/^Yes/);

    expect(
      screen.getByText(/sell more units than were held on Dec 31, 2026/),
    ).toBeOnTheScreen();
  });

  test('before the first valuation keeps the total paid in', async () => {
    const app = await openUpdateValues(createHoldingTables(VALUED));

    await pickDate('As of', '2026-06-30');
    await enterText('Fund, new value', '700');
    await press('Save 1 value');

    expect(await readByDate(app, 'cashFlows', 'amount')).toEqual({
      '2026-06-30': '700.00',
      '2026-12-31': '300.00',
    });
  });

  test('before the first valuation accepts another total paid in', async () => {
    const app = await openExpandedRow(VALUED);

    await pickDate('As of', '2026-06-30');
    await enterText('Fund, new value', '700');
    await enterText('Total paid in by Dec 31, 2026', '700');
    await press('Save 1 value');

    expect(await readByDate(app, 'cashFlows', 'amount')).toEqual({
      '2026-06-30': '700.00',
    });
  });
});
