import { configure, render } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createTestDevice, type TestDeviceOptions } from './createTestDevice';
import { addTeardown } from './teardown';
import { runAndSettle } from './userActions';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

/** Launches the real app on a device of its own, past First run by default. */
export async function renderApp(options: TestDeviceOptions = {}) {
  const device = await createTestDevice(options);
  const { clock, lifecycle } = device.services;
  let app: ReturnType<typeof render>;

  async function launch() {
    // The whole app runs on real timers (toasts, list batches, animations),
    // whose updates no act() scope can enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    app = render(
      <SafeAreaFrameContext value={FRAME}>
        <SafeAreaInsetsContext value={INSETS}>
          <App services={device.services} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>,
    );
    await runAndSettle();
  }

  const quit = () => runAndSettle(() => app.unmount());

  await launch();
  addTeardown(quit);

  return {
    ...device,
    quit,

    /** Quits, and launches again over the same files and stand-ins. */
    async restart() {
      await quit();
      await launch();
    },

    /** Sends the app to the background, and returns after `durationMs`. */
    async leaveFor(durationMs: number) {
      await runAndSettle(() => lifecycle.setActivity('background'));
      clock.advanceBy(durationMs);
      await runAndSettle(() => lifecycle.setActivity('active'));
    },

    async setToday(today: string) {
      clock.setToday(today);
      await runAndSettle(() => lifecycle.setActivity('active'));
    },
  };
}
