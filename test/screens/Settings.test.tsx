import { screen } from '@testing-library/react-native';
import { THEMES } from '../../src/styles/theme';
import fixture from '../fixtures/household.json';
import { renderApp } from '../support/renderApp';
import { findControl, press } from '../support/userActions';

async function openSettings(options = {}) {
  const app = await renderApp({ tables: fixture, ...options });
  await press('Settings');
  return app;
}

async function chooseCurrency(name) {
  await press('Currency, USD');
  await press(name);
}

test('the currency confirmation shows the total before and after', async () => {
  await openSettings();

  await chooseCurrency('AUD, Australian Dollar');

  expect(
    screen.getByLabelText('Your total now, $313,125.61'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('After the change, A$313,125.61'),
  ).toBeOnTheScreen();
});

test('changing the currency converts nothing', async () => {
  await openSettings();

  await chooseCurrency('AUD, Australian Dollar');
  await press('Change');
  await press('Back');

  expect(
    await screen.findByLabelText('Net worth A$313,125.61'),
  ).toBeOnTheScreen();
});

test('a changed currency is an unsent change', async () => {
  const app = await openSettings();

  await chooseCurrency('AUD, Australian Dollar');
  await press('Change');

  expect(await app.readSettings()).toMatchObject({
    revision: 1,
    backedUpRevision: 0,
  });
});

test('the dark appearance applies after a restart', async () => {
  const app = await openSettings();
  await press('Appearance, System');
  await press('Dark');

  await app.restart();

  expect(await screen.findByText('Kinworth')).toHaveStyle({
    color: THEMES.dark.colors.text,
  });
});

test('Hide amounts applies after a restart', async () => {
  const app = await openSettings();
  await press('Hide amounts');

  await app.restart();

  expect(await findControl('Show amounts')).toBeOnTheScreen();
});

test('the privacy page shows the version', async () => {
  const app = await openSettings();

  await press('How your data is kept');

  expect(
    screen.getByText(`Kinworth ${app.services.appVersion}`),
  ).toBeOnTheScreen();
});
