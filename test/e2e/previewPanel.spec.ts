import { expect, test } from '../support/chromium/fixtures';
import { LONG_WAIT } from '../support/chromium/PreviewPage';

test.use({ viewport: { width: 1280, height: 900 } });

async function openPanel(page, query = '?sample=typical&today=2027-01-11') {
  await page.goto(`/preview${query}`);
  const panel = page.getByRole('complementary');
  await expect(panel).toBeVisible(LONG_WAIT);
  return { panel, phone: page.frameLocator('iframe') };
}

const getButton = (scope, name) => scope.getByRole('button', { name }).first();

test('keeps a sheet inside the phone frame', async ({ page }) => {
  const { phone } = await openPanel(page, '');

  await getButton(phone, 'Your currency').click();

  const sheet = phone.getByRole('dialog');
  await expect(sheet).toBeVisible();
  expect((await sheet.boundingBox()).width).toBe(390);
});

test('loads a sample from the panel', async ({ page }) => {
  const { panel, phone } = await openPanel(page, '');

  await getButton(panel, 'typical').click();

  await expect(getButton(phone, 'Family brokerage')).toBeVisible(LONG_WAIT);
});

test('loads the sample of the URL once, so a reload keeps changes', async ({
  page,
}) => {
  const { phone } = await openPanel(page);
  await getButton(phone, 'Hide amounts').click();

  await page.reload();

  await expect(getButton(phone, 'Show amounts')).toBeVisible(LONG_WAIT);
});

test('changes today in the running app and in the URL', async ({ page }) => {
  const { panel, phone } = await openPanel(page);

  await panel.getByLabel('Today').fill('2027-07-15');

  await expect(getButton(phone, 'Family brokerage')).toContainText(
    'Updated 6 months ago',
  );
  await expect(page).toHaveURL(/today=2027-07-15/);
});

test('makes a write fail until the switch is turned off', async ({ page }) => {
  const { panel, phone } = await openPanel(page, '');
  await expect(getButton(phone, 'Start')).toBeVisible();

  await panel.getByLabel('Database writes fail').check();
  await getButton(phone, 'Start').click();
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await panel.getByLabel('Database writes fail').uncheck();
  await getButton(phone, 'Retry').click();

  await expect(phone.getByText('Add your first account')).toBeVisible();
});

test('resets to a fresh install that still finds the files in Drive', async ({
  page,
}) => {
  const { panel, phone } = await openPanel(page);
  await phone
    .locator('body')
    .evaluate(() =>
      window.preview.services.backupStore.putFile('backup.json', '{}'),
    );

  await getButton(panel, 'Reset to a fresh install').click();
  await getButton(phone, 'Restore a backup').click(LONG_WAIT);
  await getButton(phone, 'Restore from Google Drive').click();

  await expect(phone.getByText('Latest')).toBeVisible();
});

test('a swipe with the mouse turns the page and opens nothing', async ({
  page,
}) => {
  const { phone } = await openPanel(page);
  const { x, y } = await getButton(phone, 'Yearly return').boundingBox();

  await page.mouse.move(x + 120, y + 30);
  await page.mouse.down();
  await page.mouse.move(x - 160, y + 30, { steps: 8 });
  await page.mouse.up();

  await expect(
    phone.getByRole('tab', { name: 'Maya', selected: true }),
  ).toBeVisible();
});
