import { generateSample } from '../../dev/samples/generateSample';
import {
  selectHoldings,
  selectPreferences,
  selectSettings,
} from '../../src/store/selectors';
import { createTestStore } from '../support/createTestStore';
import { TODAY } from '../support/factories';

test('stores every row of a sample', async () => {
  const tables = generateSample('typical', TODAY);

  const { store, readTables } = await createTestStore({ tables });

  expect(await readTables()).toEqual(tables);
  expect(selectHoldings(store.getState())).toHaveLength(40);
});

test('stores settings and preferences for later launches', async () => {
  const { restart } = await createTestStore({
    settings: { baseCurrency: 'EUR' },
    preferences: { areAmountsHidden: true },
  });

  const state = (await restart()).getState();

  expect(selectSettings(state).baseCurrency).toBe('EUR');
  expect(selectPreferences(state).areAmountsHidden).toBe(true);
});
