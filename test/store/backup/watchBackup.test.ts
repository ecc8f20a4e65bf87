import { UNDO_DATABASE_FILE_NAME } from '../../../src/database/fileNames';
import { writeUndoCopy } from '../../../src/database/undoCopyRepository';
import { selectIsBackupPending } from '../../../src/store/backup/backupSelectors';
import {
  BACKUP_DEBOUNCE_MS,
  watchBackup,
} from '../../../src/store/backup/watchBackup';
import { createStore } from '../../../src/store/createStore';
import { closeApp, launchApp } from '../../../src/store/session/loadApp';
import { createTables } from '../../backup/backupFixtures';
import { createTestStore } from '../../support/createTestStore';
import { addTeardown } from '../../support/teardown';
import {
  addAccount,
  createBackedUpStore,
  waitForBackupEnd,
} from './backupActions';

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

async function relaunchWithWatcher({ store, services }) {
  await store.dispatch(closeApp());
  const watchedStore = createStore(services);
  addTeardown(watchedStore.dispatch(watchBackup()));
  await watchedStore.dispatch(launchApp());
  await waitForBackupEnd(watchedStore);
  return watchedStore;
}

async function waitForDebounce(store) {
  await jest.advanceTimersByTimeAsync(BACKUP_DEBOUNCE_MS);
  await waitForBackupEnd(store);
}

function countUploads({ services }) {
  return services.backupStore.calls.filter(call => call === 'upload').length;
}

test('sends consecutive edits in one upload', async () => {
  const device = await createBackedUpStore();
  const store = await relaunchWithWatcher(device);

  await addAccount(store);
  await addAccount(store);
  await waitForDebounce(store);

  expect(countUploads(device)).toBe(2);
  expect(selectIsBackupPending(store.getState())).toBe(false);
});

test('sends unsent changes at launch', async () => {
  const device = await createBackedUpStore();
  await addAccount(device.store);

  const store = await relaunchWithWatcher(device);

  expect(selectIsBackupPending(store.getState())).toBe(false);
});

test('sends nothing at launch when nothing is unsent', async () => {
  const device = await createBackedUpStore();

  await relaunchWithWatcher(device);

  expect(countUploads(device)).toBe(1);
});

test('retries a failed backup on return to the foreground', async () => {
  const device = await createBackedUpStore();
  await addAccount(device.store);
  device.services.network.isOnline = false;
  const store = await relaunchWithWatcher(device);

  device.services.network.isOnline = true;
  device.services.lifecycle.setActivity('active');
  await waitForBackupEnd(store);

  expect(selectIsBackupPending(store.getState())).toBe(false);
});

test('sends an edit made during an upload afterwards', async () => {
  const device = await createBackedUpStore();
  const store = await relaunchWithWatcher(device);
  await addAccount(store);
  const resumeCalls = device.services.backupStore.pauseCalls();
  await jest.advanceTimersByTimeAsync(BACKUP_DEBOUNCE_MS);

  await addAccount(store);
  await jest.advanceTimersByTimeAsync(BACKUP_DEBOUNCE_MS);
  resumeCalls();
  await waitForBackupEnd(store);
  await waitForDebounce(store);

  expect(selectIsBackupPending(store.getState())).toBe(false);
});

test('calls neither Drive nor the network monitor with backup off', async () => {
  const device = await createTestStore({ tables: createTables(1) });
  const store = await relaunchWithWatcher(device);

  await addAccount(store);
  await waitForDebounce(store);
  device.services.lifecycle.setActivity('background');
  device.services.lifecycle.setActivity('active');
  await waitForDebounce(store);

  expect(device.services.backupStore.calls).toEqual([]);
  expect(device.services.network.callCount).toBe(0);
});

test('expires the undo copy of a restore that never finished', async () => {
  const device = await createTestStore();
  const { databases } = device.services;
  await writeUndoCopy(databases, '2026-12-01T12:00:00.000Z', ['{}']);

  const store = await relaunchWithWatcher(device);
  await store.dispatch(closeApp());

  expect(await databases.exists(UNDO_DATABASE_FILE_NAME)).toBe(false);
});
