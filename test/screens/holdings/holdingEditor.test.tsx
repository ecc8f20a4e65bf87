import { fireEvent, screen } from '@testing-library/react-native';
import { createAccount, createPerson, TODAY } from '../../support/factories';
import {
  fillFields,
  getFieldText,
  openHolding,
  openNewHolding,
} from '../../support/holdingActions';
import { createHoldingTables } from '../../support/holdingFixtures';
import {
  fill,
  findControl,
  press,
  runAndSettle,
} from '../../support/userActions';

const FUND = { Name: 'Fund', Units: '10', Price: '25' };

describe('a new holding', () => {
  test('shows its value and suggests it as the amount paid in', async () => {
    await openNewHolding(createAccount());

    await fillFields(FUND);

    expect(screen.getByLabelText('Value today, $250.00')).toBeOnTheScreen();
    expect(await getFieldText('Paid in so far')).toBe('250.00');
  });

  test('keeps a typed contribution when the price changes', async () => {
    const app = await openNewHolding(createAccount());

    await fillFields({ ...FUND, 'Paid in so far': '200' });
    await fill('Price', '30');
    await press('Save');

    expect((await app.readTables()).cashFlows).toMatchObject([
      { amount: '200.00' },
    ]);
  });

  test('can be tracked by value in a broker account', async () => {
    const app = await openNewHolding(createAccount());

    await press('Track by value');
    await fillFields({ Name: 'Managed portfolio', Value: '900' });
    await press('Save');

    expect((await app.readTables()).valuations).toMatchObject([
      { date: TODAY, units: null, value: '900.00' },
    ]);
  });

  test('is everyday cash in a bank account', async () => {
    await openNewHolding(createAccount({ name: 'Checking', type: 'bank' }));

    expect(await findControl(/^Everyday cash/)).toBeChecked();
    expect(screen.queryByLabelText('Paid in so far')).toBeNull();
  });

  test('is subtracted from the total in a loan account', async () => {
    await openNewHolding(createAccount({ name: 'Mortgage', type: 'loan' }));

    await fillFields({ Name: 'Home loan', 'Amount owed': '200,000' });
    await press('Save');
    await press('Back');

    expect(
      await screen.findByLabelText('Net worth −$200,000.00'),
    ).toBeOnTheScreen();
  });

  test('belongs to the chosen owner', async () => {
    const account = createAccount();
    const people = [
      createPerson({ name: 'Maya' }),
      createPerson({ name: 'Leo' }),
    ];
    const app = await openNewHolding(account, {
      tables: { accounts: [account], people },
    });

    await fillFields(FUND);
    await press('Leo');
    await press('Save');

    expect((await app.readTables()).holdings[0].ownerPersonId).toBe(
      people[1].id,
    );
  });

  test('survives a restart', async () => {
    const app = await openNewHolding(createAccount());
    await fillFields(FUND);
    await press('Save');

    await app.restart();

    expect(
      await screen.findByLabelText('Total value $250.00'),
    ).toBeOnTheScreen();
  });

  test('is saved once when Save is tapped twice', async () => {
    const app = await openNewHolding(createAccount());
    await fillFields(FUND);
    const saveButton = await findControl('Save');

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect((await app.readTables()).holdings).toHaveLength(1);
  });

  test('asks before its input is discarded', async () => {
    await openNewHolding(createAccount());
    await fill('Name', 'Fund');

    await press('Close');
    await press('Keep editing');

    expect(await getFieldText('Name')).toBe('Fund');
  });

  test('keeps its input after a failed write', async () => {
    const app = await openNewHolding(createAccount());
    await fillFields(FUND);
    app.services.databases.isFailingWrites = true;

    await press('Save');
    await press('Go back without saving');

    expect(await getFieldText('Price')).toBe('25.00');
    expect((await app.readTables()).holdings).toEqual([]);
  });
});

test.each([
  { label: 'Name', text: '', message: 'Enter a name for this holding.' },
  {
    label: 'Name',
    text: 'x'.repeat(61),
    message: 'Use at most 60 characters.',
  },
  { label: 'Units', text: '', message: 'Enter the units.' },
  {
    label: 'Units',
    text: '1.1234567',
    message: 'Use at most 6 decimal places.',
  },
  { label: 'Price', text: '1e5', message: /^Enter a number, such as/ },
  { label: 'Price', text: '-25', message: 'Enter it without a minus sign.' },
  {
    label: 'Price',
    text: '9999999999999.00',
    message: /amount that is too large/,
  },
  { label: 'Paid in so far', text: 'abc', message: /^Enter a number, such as/ },
])(
  'refuses "$text" in $label and keeps it',
  async ({ label, text, message }) => {
    const app = await openNewHolding(createAccount());

    await fillFields({ ...FUND, [label]: text });
    await press('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await getFieldText(label)).toBe(text);
    expect((await app.readTables()).holdings).toEqual([]);
  },
);

describe('an existing holding', () => {
  const fund = { valuations: { '2026-01-15': ['10', '25'] } };

  test('is renamed without a new valuation', async () => {
    const app = await openHolding(fund);

    await press('Edit holding');
    await fillFields({ Name: 'World fund', Symbol: 'VWRL' });
    await press('Save');

    expect(
      await screen.findByRole('heading', { name: 'World fund' }),
    ).toBeOnTheScreen();
    expect((await app.readTables()).valuations).toHaveLength(1);
  });

  describe('in a household with a pension and a mortgage', () => {
    async function openAccountChoice() {
      const tables = createHoldingTables(fund);
      tables.accounts.push(
        createAccount({ name: 'Retirement', type: 'pension' }),
        createAccount({ name: 'Mortgage', type: 'loan' }),
      );
      await openHolding(fund, { tables });
      await press('Edit holding');
      await press('Account, Broker');
    }

    test('moves to the pension', async () => {
      await openAccountChoice();

      await press('Retirement');
      await press('Save');

      expect(
        await screen.findByLabelText('Account, Retirement'),
      ).toBeOnTheScreen();
    });

    test('cannot move to the mortgage', async () => {
      await openAccountChoice();

      expect(await findControl('Retirement')).toBeOnTheScreen();
      expect(screen.queryByRole('radio', { name: 'Mortgage' })).toBeNull();
    });
  });
});

test('turning everyday cash off shows the gain that saving would give', async () => {
  await openHolding({
    valuations: { '2026-01-15': '1000', [TODAY]: '9000' },
    holding: { isCashBalance: true },
  });
  await press('Edit holding');

  await press(/^Everyday cash/);

  expect(
    screen.getByLabelText('Value today, $9,000.00, Gain +$8,000.00'),
  ).toBeOnTheScreen();
});
