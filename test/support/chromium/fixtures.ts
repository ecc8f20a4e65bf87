import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import {
  captureScreen,
  getColorSchemes,
  type CaptureOptions,
} from './captureScreen';
import { PreviewPage } from './PreviewPage';

interface Fixtures {
  pageGuard: void;
  preview: PreviewPage;
  /** Writes build/screenshots/<spec file>/<name>.<scheme>-<width>.png. */
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}

function isLocalUrl(url: string) {
  const { hostname, protocol } = new URL(url);
  return hostname === 'localhost' || ['blob:', 'data:'].includes(protocol);
}

export const test = baseTest.extend<Fixtures>({
  // Fails the test on an uncaught error or a request that leaves localhost.
  pageGuard: [
    async ({ context }, provide) => {
      const urls: string[] = [];
      const errors: string[] = [];
      context.on('request', request => urls.push(request.url()));
      context.on('page', page =>
        page.on('websocket', socket => urls.push(socket.url())),
      );
      context.on('weberror', error => errors.push(error.error().stack));

      await provide();

      expect(
        urls.filter(url => !isLocalUrl(url)),
        'outside requests',
      ).toEqual([]);
      expect(errors, 'uncaught errors').toEqual([]);
    },
    { auto: true },
  ],

  preview: ({ page }, provide) => provide(new PreviewPage(page)),

  capture: async ({ page, viewport }, provide, testInfo) => {
    testInfo.skip(
      getColorSchemes(viewport.width).length === 0,
      'SCREENSHOT_VARIANT selects another size',
    );
    const directory = path.join(
      path.dirname(testInfo.config.configFile),
      'build/screenshots',
      path.basename(testInfo.file, '.spec.ts'),
    );
    await provide((name, options) =>
      captureScreen(page, path.join(directory, name), options),
    );
  },
});

export { expect };
