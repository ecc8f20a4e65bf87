import { expect, test } from '../support/chromium/fixtures';

test('First run', async ({ preview, capture }) => {
  await preview.open({ isFirstRun: true });
  await capture('first-run');
  await preview.press(/^Your currency/);
  await capture('currency-list');
  await preview.fill('Search currencies', 'zzz');
  await expect(preview.getText('No currency found')).toBeVisible();
  await capture('currency-no-match');
});

test('Settings', async ({ preview, capture }) => {
  await preview.open({ sample: 'extreme' });
  await preview.press('Settings');
  await capture('settings', { isFullLength: true });
  await preview.press(/^Currency/);
  await preview.press(/^AUD/);
  await capture('currency-confirmation');
  await preview.press('Cancel');
  await preview.press('Erase all data');
  await capture('erase');
  await preview.press('Cancel');
  await preview.press('How your data is kept');
  await capture('privacy', { isFullLength: true });
  await preview.press('Back');
  await preview.press(/^Appearance/);
  await expect(preview.getControl('System')).toBeChecked();
  await capture('appearance');
});

test('Lock', async ({ preview, capture }) => {
  await preview.open({
    settings: { appLock: true },
    conditions: { authenticationResult: 'failed' },
  });
  await expect(preview.getText('Kinworth is locked')).toBeVisible();
  await capture('lock');
});

test('Failed write', async ({ preview, capture }) => {
  await preview.open({ sample: 'typical' });
  await preview.press('Add account');
  await preview.fill('Name', 'Savings');
  await preview.setConditions({ isFailingWrites: true });
  await preview.press('Save');
  await expect(preview.getControl('Retry')).toBeVisible();
  await capture('write-failure');
});

test('Newer database', async ({ preview, capture }) => {
  await preview.open({ schemaVersion: 99 });
  await expect(preview.getControl('Restore a backup')).toBeVisible();
  await capture('newer-database');
});
