import { screen } from '@testing-library/react-native';
import { REGIONS } from '../support/regions';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

test("Start stores the region's currency", async () => {
  const app = await renderApp({ isFirstRun: true, region: REGIONS['de-CH'] });

  await press('Start');

  expect((await app.readSettings()).baseCurrency).toBe('CHF');
});

test('a currency can be found by its country', async () => {
  await renderApp({ isFirstRun: true });
  await press(/^Your currency/);

  await fill('Search currencies', 'korea');
  await press('KRW, Won');
  await press('Start');

  expect(await screen.findByLabelText('Total value ₩0.00')).toBeOnTheScreen();
});

test('a search without a match says what to try', async () => {
  await renderApp({ isFirstRun: true });
  await press(/^Your currency/);

  await fill('Search currencies', 'zzz');

  expect(screen.getByText('No currency found')).toBeOnTheScreen();
});

test('First run is not shown again after a restart', async () => {
  const app = await renderApp({ isFirstRun: true });
  await press('Start');

  await app.restart();

  expect(await screen.findByText('Add your first account')).toBeOnTheScreen();
});

test('a key left by an earlier installation is removed', async () => {
  const app = await renderApp({
    isFirstRun: true,
    beforeLaunch: services => services.keyStore.setKey('b2xk'),
  });

  expect(app.services.keyStore.key).toBeNull();
});
