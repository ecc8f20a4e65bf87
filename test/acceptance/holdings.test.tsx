import { screen } from '@testing-library/react-native';
import { createAccount, TODAY } from '../support/factories';
import {
  fillFields,
  getHeaderFigures,
  openHolding,
  openNewHolding,
  updateValue,
} from '../support/holdingActions';
import { findControl, press } from '../support/userActions';

test('check 2: 10 units at 25 give a value and a total of 250.00', async () => {
  await openNewHolding(createAccount({ name: 'Broker' }));

  await fillFields({ Name: 'Fund', Units: '10', Price: '25' });
  await press('Save');

  expect(await findControl(/^Fund, .*\$250\.00/)).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByLabelText('Total value $250.00')).toBeOnTheScreen();
});

test('check 3: a price of 30 on the same day gives 300.00 and a gain of 50.00', async () => {
  await openHolding({ valuations: { [TODAY]: ['10', '25'] } });

  await updateValue({ Price: '30' });

  expect(await getHeaderFigures()).toEqual([
    'Value $300.00',
    '+$50.00 gain, +20.0%',
  ]);
  await press('Back');
  await press('Back');
  expect(await screen.findByLabelText('Total value $300.00')).toBeOnTheScreen();
});

test('check 4: a value updated on a later date has two history entries', async () => {
  const app = await openNewHolding(
    createAccount({ name: 'Retirement', type: 'pension' }),
  );
  await fillFields({ Name: 'Pension', Value: '10,000' });
  await press('Save');
  await press(/^Pension, /);

  await app.setToday('2027-02-11');
  await updateValue({ Value: '10,500' });

  expect(await screen.findByLabelText('Value $10,500.00')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /2027, Value, / })).toHaveLength(
    2,
  );
});
