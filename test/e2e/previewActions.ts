import { expect } from '../support/chromium/fixtures';
import type { PreviewPage } from '../support/chromium/PreviewPage';

type TextByLabel = Record<string, string>;

const matchRow = (name: string) => new RegExp(`^${name}, `);

export async function fillFields(preview: PreviewPage, fields: TextByLabel) {
  for (const [label, text] of Object.entries(fields)) {
    await preview.fill(label, text);
  }
}

export async function addAccountWithHolding(
  preview: PreviewPage,
  account: { name: string; type: string },
  holdingFields: TextByLabel,
) {
  await preview.press('Add account');
  await preview.fill('Name', account.name);
  await preview.press(account.type);
  await preview.press('Save');

  await preview.press(matchRow(account.name));
  await preview.press('Add holding');
  await fillFields(preview, holdingFields);
  await preview.press('Save');
  await expect(preview.getControl(matchRow(holdingFields.Name))).toBeVisible();
  await preview.press('Back');
}

/** Runs `action` on the holding's screen, then returns to the Dashboard. */
export async function withHolding(
  preview: PreviewPage,
  accountName: string,
  holdingName: string,
  action: () => Promise<void>,
) {
  await preview.press(matchRow(accountName));
  await preview.press(matchRow(holdingName));
  await action();
  await preview.press('Back');
  await preview.press('Back');
}

/** Fills and saves the Update values screen. */
export async function updateValues(preview: PreviewPage, fields: TextByLabel) {
  await preview.press('Update values');
  await fillFields(preview, fields);
  await preview.press(/^Save \d+ value/);
}

export async function unlockBackup(preview: PreviewPage, passphrase: string) {
  await preview.fill('Passphrase', passphrase);
  await preview.press('Unlock');
}

/** Checks the headline and the Gain tile of the Everything page. */
export async function expectFigures(
  preview: PreviewPage,
  expected: { netWorth: string; gain: string; gainPercent: string },
) {
  await expect(preview.page.getByLabel(/^Net worth /)).toHaveAttribute(
    'aria-label',
    `Net worth ${expected.netWorth}`,
  );
  await expect(preview.getControl(/^Gain, /)).toHaveAccessibleName(
    `Gain, ${expected.gain}, ${expected.gainPercent}`,
  );
}
