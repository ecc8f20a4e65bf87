import { screen } from '@testing-library/react-native';
import { findSelectedTab } from '../../support/dashboardActions';
import { createSavedView } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { createOwnerTables, personA } from '../../support/ownerTables';
import { renderApp } from '../../support/renderApp';
import {
  findControl,
  findField,
  pickDate,
  press,
} from '../../support/userActions';
import {
  createRowTables,
  enterText,
  openUpdateValues,
  readNewValues,
  tapField,
} from './updateValuesFixtures';

const ROWS = [
  { name: 'Stock', units: '10', amount: '25' },
  { name: 'Pension', amount: '1000' },
];

describe('rows', () => {
  test('show the last price or value and its date', async () => {
    await openUpdateValues(createRowTables(ROWS));

    expect(
      await findControl('Stock, 10 units · price on Dec 31'),
    ).toBeOnTheScreen();
    expect(await findField('Stock, new price')).toHaveProp(
      'placeholder',
      '25.00',
    );
    expect(await findControl('Pension, Value on Dec 31')).toBeOnTheScreen();
    expect(await findField('Pension, new value')).toHaveProp(
      'placeholder',
      '1,000.00',
    );
  });

  test('show the age of a stale value', async () => {
    await openUpdateValues(
      createHoldingTables({ valuations: { '2026-08-01': '100' } }),
    );

    expect(await findControl('Fund, Value 5 months ago')).toBeOnTheScreen();
  });

  test('show their change, and the footer shows the sum', async () => {
    await openUpdateValues(createRowTables(ROWS));

    await enterText('Stock, new price', '30');
    await enterText('Pension, new value', '980');

    expect(await findControl('Stock, 10 units · +$50.00')).toBeOnTheScreen();
    expect(await findControl('Pension, −$20.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change, +$30.00')).toBeOnTheScreen();
  });

  test('count a lower loan as a positive change', async () => {
    await openUpdateValues(
      createHoldingTables({
        account: { type: 'loan' },
        valuations: { '2026-12-31': '1000' },
      }),
    );

    await enterText('Fund, new amount owed', '900');

    expect(await findControl('Fund, $100.00 less owed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change, +$100.00')).toBeOnTheScreen();
  });

  test('name the owner of holdings with the same name', async () => {
    const tables = createOwnerTables();
    tables.holdings[2].name = 'Fund A';

    await openUpdateValues(tables);

    expect(await findControl('Fund A, A, Value on Dec 31')).toBeOnTheScreen();
    expect(
      await findControl('Fund A, Joint, Value on Dec 31'),
    ).toBeOnTheScreen();
  });

  test('exclude closed holdings', async () => {
    await openUpdateValues(
      createRowTables([...ROWS, { name: 'Sold', archived: true }]),
    );

    expect(screen.queryByText('Sold')).toBeNull();
  });

  test('cover only the account that the screen was opened from', async () => {
    await renderApp({ tables: createOwnerTables() });

    await press(/^Work plan/);
    await press('Update values');

    expect(await findField('Fund B, new value')).toBeOnTheScreen();
    expect(screen.queryByText('Fund A')).toBeNull();
  });

  test('cover only the view that the screen was opened from', async () => {
    const view = createSavedView({ name: 'Mine', personIds: [personA.id] });
    await renderApp({ tables: createOwnerTables({ views: [view] }) });

    await press('Mine');
    await findSelectedTab('Mine');
    await press('Update values');

    expect(await findField('Fund A, new value')).toBeOnTheScreen();
    expect(screen.queryByText('Fund B')).toBeNull();
  });

  test('hide every amount and unit count under Hide amounts', async () => {
    await openUpdateValues(createRowTables(ROWS), {
      preferences: { areAmountsHidden: true },
    });

    await enterText('Stock, new price', '30');

    expect(await findControl('Stock, •••• units · ••••')).toBeOnTheScreen();
    expect(await findField('Stock, new price')).toHaveDisplayValue('••••');
    expect(await findField('Pension, new value')).toHaveProp(
      'placeholder',
      '••••',
    );
    expect(screen.getByLabelText('Change, ••••')).toBeOnTheScreen();
  });
});

describe('Save', () => {
  test('is disabled while every row is empty', async () => {
    await openUpdateValues(createRowTables(ROWS));

    expect(await findControl('Save values')).toBeDisabled();
  });

  test('writes nothing for an empty row', async () => {
    const app = await openUpdateValues(createRowTables(ROWS));

    await enterText('Stock, new price', '30');
    await press('Save 1 value');

    expect(await readNewValues(app)).toEqual({ Stock: '300.00' });
  });

  test('repeats the last value of a row confirmed as unchanged', async () => {
    const app = await openUpdateValues(createRowTables(ROWS));

    await tapField('Stock, new price');
    await press('Unchanged');
    await press('Unchanged');
    await press('Save 2 values');

    expect(await readNewValues(app)).toEqual({
      Stock: '250.00',
      Pension: '1000.00',
    });
  });

  test('is not blocked by the hint for a value that more than doubles', async () => {
    const app = await openUpdateValues(createRowTables(ROWS));
    await enterText('Pension, new value', '10000');
    expect(screen.getByText(/more than double/)).toBeOnTheScreen();

    await press('Save 1 value');

    expect(await readNewValues(app)).toEqual({ Pension: '10000.00' });
  });

  test('is reverted for every row by one Undo', async () => {
    const app = await openUpdateValues(createRowTables(ROWS));
    const tables = await app.readTables();
    await enterText('Stock, new price', '30');
    await enterText('Pension, new value', '980');
    await press('Save 2 values');

    await press('Undo');

    expect(await app.readTables()).toEqual(tables);
  });

  test('leaves no input behind for the next update', async () => {
    await openUpdateValues(createRowTables(ROWS));
    await enterText('Stock, new price', '30');
    await press('Save 1 value');

    await press('Update values');

    expect(await findField('Stock, new price')).toHaveDisplayValue('');
  });
});

describe('a price typed for a symbol', () => {
  const SYMBOL_ROWS = [
    { name: 'First', symbol: 'VT', units: '1' },
    { name: 'Second', symbol: 'vt', units: '2' },
    { name: 'Third', symbol: 'VT', units: '3' },
    { name: 'Other', symbol: 'BND', units: '4' },
  ];

  test('fills the untouched rows with that symbol', async () => {
    const app = await openUpdateValues(createRowTables(SYMBOL_ROWS));

    await enterText('Second, new price', '110');
    await press('Save 3 values');

    expect(await readNewValues(app)).toEqual({
      First: '110.00',
      Second: '220.00',
      Third: '330.00',
    });
  });

  test('skips a holding that had no value yet on the date', async () => {
    const tables = createRowTables(SYMBOL_ROWS);
    tables.valuations[1].date = '2027-01-05';
    await openUpdateValues(tables);
    await pickDate('As of', '2027-01-02');

    await enterText('First, new price', '110');

    expect(await findField('Second, new price')).toHaveDisplayValue('');
  });

  test('follows a correction, except in a row that was edited', async () => {
    await openUpdateValues(createRowTables(SYMBOL_ROWS));
    await enterText('First, new price', '110');
    await enterText('Second, new price', '120');

    await enterText('First, new price', '111');

    expect(await findField('Second, new price')).toHaveDisplayValue('120.00');
    expect(await findField('Third, new price')).toHaveDisplayValue('111.00');
  });

  test.each(['', 'abc'])('is withdrawn when it becomes "%s"', async text => {
    await openUpdateValues(createRowTables(SYMBOL_ROWS));
    await enterText('First, new price', '110');

    await enterText('First, new price', text);

    expect(await findField('Second, new price')).toHaveDisplayValue('');
  });
});
