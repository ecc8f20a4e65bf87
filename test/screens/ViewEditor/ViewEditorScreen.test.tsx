import { screen } from '@testing-library/react-native';
import { createSavedView } from '../../support/factories';
import { broker, createOwnerTables, personA } from '../../support/ownerTables';
import { REGIONS } from '../../support/regions';
import { renderApp } from '../../support/renderApp';
import {
  fill,
  findControl,
  findField,
  pickDate,
  press,
} from '../../support/userActions';

async function openNewView(options = {}) {
  const app = await renderApp({ tables: createOwnerTables(), ...options });
  await press('Views');
  await press('Add view');
  return app;
}

async function chooseFilter(rowName, optionName) {
  await press(rowName);
  await press(optionName);
  await press('Done');
}

describe('filters', () => {
  test.each([
    [[], '3 holdings match, $1,000.00'],
    [['A'], '1 holding matches, $300.00'],
    [['A', 'Include joint holdings'], '2 holdings match, $500.00'],
    [['A', 'B'], '2 holdings match, $800.00'],
    [['A', 'A'], '3 holdings match, $1,000.00'],
  ])('pressing %j previews "%s"', async (controlNames, expectedLabel) => {
    await openNewView();

    for (const name of controlNames) {
      await press(name);
    }

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('the joint switch is on and disabled until a person is chosen', async () => {
    await openNewView();

    const jointSwitch = await findControl('Include joint holdings');

    expect(jointSwitch).toBeChecked();
    expect(jointSwitch).toBeDisabled();
  });

  test('person filters are hidden with one person', async () => {
    await openNewView({ tables: createOwnerTables({ people: [personA] }) });

    expect(await findControl('Accounts, All')).toBeOnTheScreen();
    expect(screen.queryByText('People')).toBeNull();
    expect(screen.queryByText('Include joint holdings')).toBeNull();
  });

  test('says when no holding matches all filters', async () => {
    await openNewView();

    await chooseFilter('Accounts, All', 'Shared broker');
    await chooseFilter('Account types, All', 'Pensions');

    expect(screen.getByText('Nothing matches these filters')).toBeOnTheScreen();
    expect(screen.getByLabelText('No holdings match, $0.00')).toBeOnTheScreen();
  });

  test('"All accounts" empties the account filter', async () => {
    await openNewView();
    await chooseFilter('Accounts, All', 'Shared broker');

    await chooseFilter('Accounts, Shared broker', 'All accounts');

    expect(await findControl('Accounts, All')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('stores every field, reading the target in the region', async () => {
    const app = await openNewView({ region: REGIONS['de-DE'] });

    await fill('Name', ' House ');
    await press('A');
    await chooseFilter('Accounts, All', 'Shared broker');
    await chooseFilter('Account types, All', 'Brokers');
    await fill('Target', '10.000');
    await pickDate('Target date', '2031-08-31');
    await press('Save');

    expect((await app.readTables()).views).toEqual([
      {
        id: expect.any(String),
        name: 'House',
        personIds: [personA.id],
        accountIds: [broker.id],
        accountTypes: ['broker'],
        includeJoint: false,
        targetAmount: '10000.00',
        targetDate: '2031-08-31',
        sortOrder: 0,
      },
    ]);
  });

  test('previews the monthly amount', async () => {
    await openNewView();

    await fill('Target', '2200');
    await pickDate('Target date', '2028-01-11');

    // (2,200 − 1,000) ÷ 12 months
    expect(screen.getByText(/^\$100\.00 a month/)).toBeOnTheScreen();
  });

  test('renames a view whose target date has passed', async () => {
    const view = createSavedView({
      targetAmount: '5000.00',
      targetDate: '2026-06-30',
    });
    const app = await renderApp({
      tables: createOwnerTables({ views: [view] }),
    });
    await press('Views');
    await press(/^View, /);

    await fill('Name', 'Renamed');
    await press('Save');

    expect((await app.readTables()).views).toEqual([
      { ...view, name: 'Renamed' },
    ]);
  });

  test('asks before discarding a changed filter', async () => {
    await openNewView();

    await press('A');
    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the form after a failed write', async () => {
    const app = await openNewView();
    app.services.databases.isFailingWrites = true;

    await fill('Name', 'House');
    await press('Save');
    await press('Go back without saving');

    expect(await findField('Name')).toHaveDisplayValue('House');
    expect((await app.readTables()).views).toEqual([]);
  });
});

describe('invalid input', () => {
  test.each([
    ['Name', ' ', 'Enter a name for this view.'],
    ['Name', 'x'.repeat(31), 'Use at most 30 characters.'],
    ['Target', '0.00', 'Enter a number above 0.'],
    ['Target', '-5', 'Enter it without a minus sign.'],
    ['Target', 'abc', 'Enter a number, such as 1250.50.'],
    ['Target', '1.2345', 'Use at most 2 decimal places.'],
    ['Target', '10000000000000', 'Enter a number below 10 trillion.'],
  ])('%s "%s" gets a message and stays', async (label, text, message) => {
    const app = await openNewView();
    await fill('Name', 'House');

    await fill(label, text);
    await press('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await findField(label)).toHaveDisplayValue(text);
    expect((await app.readTables()).views).toEqual([]);
  });

  test('a target date needs a target', async () => {
    await openNewView();
    await fill('Name', 'House');

    await pickDate('Target date', '2031-08-31');
    await press('Save');

    expect(
      await screen.findByText('Enter a target, or clear the date.'),
    ).toBeOnTheScreen();
  });

  test('clearing the target date removes that message', async () => {
    await openNewView();
    await fill('Name', 'House');
    await pickDate('Target date', '2031-08-31');
    await press('Save');

    await press('Clear Target date');

    expect(screen.queryByText('Enter a target, or clear the date.')).toBeNull();
  });
});
