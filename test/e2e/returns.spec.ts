import { expect, test } from '../support/chromium/fixtures';
import { createHoldingTables } from '../support/holdingFixtures';

test('Returns follows a value saved on one of its holdings', async ({
  preview,
  page,
}) => {
  const tables = createHoldingTables({ valuations: { '2026-01-11': '1000' } });
  await preview.open({ tables });
  await preview.press(/^Yearly return,/);

  await preview.press(/^Fund,/);
  await preview.press('Update value');
  await preview.fill('Value', '1080');
  await preview.press('Save');
  await preview.press('Back');

  await expect(page.getByLabel(/^Growth, \+\$80\.00\./)).toBeVisible();
  await expect(page.getByLabel(/^2027 so far, \+\$80\.00/)).toBeVisible();
});
