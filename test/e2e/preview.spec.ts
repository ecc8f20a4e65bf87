import { expect, test } from '../support/chromium/fixtures';
import { LONG_WAIT } from '../support/chromium/PreviewPage';

test('starts as a fresh install that fills a phone-sized window', async ({
  page,
  preview,
}) => {
  await page.goto('/preview');

  await expect(preview.getControl('Start')).toBeVisible(LONG_WAIT);
  expect(await page.locator('#root').boundingBox()).toMatchObject(
    page.viewportSize(),
  );
});

test('names a bad URL parameter', async ({ page }) => {
  await page.goto('/preview?today=2027-02-31');

  await expect(page.getByRole('alert')).toContainText(
    'received "2027-02-31"',
    LONG_WAIT,
  );
});

test('a second tab waits until the first one is closed', async ({
  context,
  page,
  preview,
}) => {
  await preview.open({ isFirstRun: true });
  const secondTab = await context.newPage();
  await secondTab.goto('/preview');
  await expect(
    secondTab.getByText('Kinworth is open in another tab'),
  ).toBeVisible(LONG_WAIT);

  await page.close();

  await expect(secondTab.getByRole('button', { name: 'Start' })).toBeVisible();
});

test.describe('in a German browser', () => {
  test.use({ locale: 'de-DE' });

  test('proposes the euro', async ({ preview }) => {
    await preview.open({ isFirstRun: true });

    await expect(preview.getControl(/^Your currency, EUR/)).toBeVisible();
  });
});
