import fs from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Conditions } from '../../../dev/preview/conditions';
import type { Installation } from '../../../dev/preview/installation';
import {
  CONDITIONS_KEY,
  INSTALLATION_KEY,
} from '../../../dev/preview/storageKeys';
import { TODAY } from '../factories';
import { dragFinger } from './dragFinger';

/** For a launch or a task over a whole household. */
export const LONG_WAIT = { timeout: 120_000 };

const TALL_PHONE_HEIGHT = 800;

const PRESSABLE_ROLES = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
] as const;

interface OpenOptions extends Installation {
  conditions?: Partial<Conditions>;
  isProduction?: boolean;
  today?: string;
}

type Name = string | RegExp;

/** Drives the preview at phone size. A string name has to match exactly. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  /** Replaces the device's data and launches the app. Drive keeps its files. */
  async open({
    conditions = {},
    isProduction,
    today = TODAY,
    ...installation
  }: OpenOptions = {}) {
    // Any page of the origin can write the session's storage.
    await this.page.goto('/preview/logo.svg');
    await this.page.evaluate(items => Object.assign(sessionStorage, items), {
      [CONDITIONS_KEY]: JSON.stringify(conditions),
      [INSTALLATION_KEY]: JSON.stringify(installation),
    });
    const insets =
      this.page.viewportSize().height > TALL_PHONE_HEIGHT ? '47,34' : '20,0';
    await this.page.goto(
      `/preview?today=${today}&insets=${insets}${isProduction ? '&production' : ''}`,
    );
    await this.waitForLaunch();
  }

  async restart() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async setConditions(conditions: Partial<Conditions>) {
    await this.page.evaluate(
      patch => window.preview.setConditions(patch),
      conditions,
    );
  }

  async setToday(today: string) {
    await this.page.evaluate(date => window.preview.setToday(date), today);
  }

  getControl(name: Name): Locator {
    return PRESSABLE_ROLES.map(role =>
      this.page.getByRole(role, { name, exact: true }),
    )
      .reduce((union, locator) => union.or(locator))
      .first();
  }

  getField(label: Name): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).first();
  }

  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first();
  }

  /** Presses a button, tab, radio button, checkbox or switch. */
  async press(name: Name) {
    await this.getControl(name).click();
  }

  async fill(label: Name, text: string) {
    await this.getField(label).fill(text);
  }

  async pickDate(label: string, date: string) {
    await this.press(new RegExp(`^${label}, `));
    const picker = this.page.locator('.date-picker');
    await picker.locator('input').fill(date);
    await picker.getByRole('button').click();
  }

  /** Presses the control that opens the file chooser, and chooses a file. */
  async chooseFile(
    controlName: Name,
    file: string | { name: string; content: string | Buffer },
  ) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(controlName);
    await (
      await chooser
    ).setFiles(
      typeof file === 'string'
        ? file
        : {
            name: file.name,
            mimeType: 'application/octet-stream',
            buffer: Buffer.from(file.content),
          },
    );
  }

  /** Presses the control that shares a file, and returns that file. */
  async downloadFile(controlName: Name) {
    const pendingDownload = this.page.waitForEvent('download', LONG_WAIT);
    await this.press(controlName);
    const download = await pendingDownload;
    return {
      name: download.suggestedFilename(),
      content: fs.readFileSync(await download.path()),
    };
  }

  async swipe(direction: 'left' | 'right', y = 360) {
    const { width } = this.page.viewportSize();
    const [startX, endX] =
      direction === 'left' ? [width - 40, 40] : [40, width - 40];
    await dragFinger(this.page, { x: startX, y }, { x: endX, y });
  }

  private async waitForLaunch() {
    await this.page
      .locator('#load-status')
      .waitFor({ state: 'detached', ...LONG_WAIT });
    expect(await this.page.locator('.page-notice').allInnerTexts()).toEqual([]);
  }
}
