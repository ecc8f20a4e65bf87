import { expect, test } from '../support/chromium/fixtures';
import { createHoldingTables } from '../support/holdingFixtures';

test.beforeEach(async ({ preview }) => {
  const valuations = { '2026-01-15': ['10', '25'] };
  await preview.open({ tables: createHoldingTables({ valuations }) });
  await preview.press(/^Broker, /);
  await preview.press(/^Fund, /);
});

test('typing replaces the prefilled price, and the value survives a reload', async ({
  preview,
  page,
}) => {
  await preview.press('Update value');
  await expect(preview.getField('Price')).toHaveJSProperty('selectionStart', 0);

  await page.keyboard.type('30');
  await preview.press('Save');
  await expect(preview.getText('Value saved')).toBeVisible();
  await preview.restart();

  await expect(page.getByLabel('Total value $300.00')).toBeVisible();
});

test('Undo takes back a purchase with its cash flow', async ({ preview }) => {
  await preview.press('Update value');
  await preview.fill('Units', '20');
  await preview.press('Save');
  await expect(preview.getControl(/Bought 10 units$/)).toBeVisible();

  await preview.press('Undo');

  await expect(preview.getText('10 units × $25.00')).toBeVisible();
  await expect(preview.getControl(/Bought 10 units$/)).toBeHidden();
});
