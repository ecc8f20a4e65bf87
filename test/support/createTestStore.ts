import { createStore } from '../../src/store/createStore';
import { closeApp, launchApp } from '../../src/store/session/loadApp';
import { createTestDevice, type TestDeviceOptions } from './createTestDevice';

/** Launches the real store, without screens or background watchers. */
export async function createTestStore(options: TestDeviceOptions = {}) {
  const device = await createTestDevice(options);
  let runningStore;

  async function launchStore() {
    await runningStore?.dispatch(closeApp());
    runningStore = createStore(device.services);
    await runningStore.dispatch(launchApp());
    return runningStore;
  }

  return {
    ...device,
    store: await launchStore(),
    /** Closes the store, and returns a new one over the same files. */
    restart: launchStore,
  };
}
