import { writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { MAIN_DATABASE_FILE_NAME } from '../../src/database/fileNames';
import fixture from '../fixtures/household.json';
import { renderApp } from '../support/renderApp';
import { fill, findField, press, runAndSettle } from '../support/userActions';
import { pickBackupFile, unlockBackup } from './backup/backupSteps';

const LOCK_TITLE = 'Kinworth is locked';
const TOTAL_LABEL = 'Net worth $313,125.61';

function launchWithLock(result) {
  return renderApp({
    tables: fixture,
    settings: { appLock: true },
    beforeLaunch: ({ authenticator }) => {
      authenticator.result = result;
    },
  });
}

async function launchAndUnlock() {
  const app = await launchWithLock('authenticated');
  await screen.findByLabelText(TOTAL_LABEL);
  app.services.authenticator.result = 'cancelled';
  return app;
}

test.each(['cancelled', 'failed'])(
  'a %s prompt at launch mounts no screen',
  async result => {
    await launchWithLock(result);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(
      screen.queryByLabelText('Settings', { includeHiddenElements: true }),
    ).toBeNull();
  },
);

test('Unlock prompts again and opens the Dashboard', async () => {
  const app = await launchWithLock('cancelled');
  app.services.authenticator.result = 'authenticated';

  await press('Unlock');

  expect(await screen.findByLabelText(TOTAL_LABEL)).toBeOnTheScreen();
});

test('a phone without a credential opens with a notice', async () => {
  await launchWithLock('notEnrolled');

  expect(
    await screen.findByText(/^App lock is not protecting/),
  ).toBeOnTheScreen();
});

test('59 seconds in the background do not lock', async () => {
  const app = await launchAndUnlock();

  await app.leaveFor(59_000);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('60 seconds in the background hide the figures from screen readers', async () => {
  const app = await launchAndUnlock();

  await app.leaveFor(60_000);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText(TOTAL_LABEL)).toBeNull();
});

test('setting the clock back locks', async () => {
  const app = await launchAndUnlock();

  await app.leaveFor(-3_600_000);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('the lock covers an open sheet, which keeps its input', async () => {
  const app = await launchAndUnlock();
  await press('Settings');
  await press('Currency, USD');
  await fill('Search currencies', 'yen');

  await app.leaveFor(60_000);
  expect(screen.queryByLabelText('Search currencies')).toBeNull();
  app.services.authenticator.result = 'authenticated';
  await press('Unlock');

  expect(await findField('Search currencies')).toHaveDisplayValue('yen');
});

test('time spent in the passcode prompt does not lock again', async () => {
  let finishPrompt;
  const { services } = await launchWithLock(
    new Promise(resolve => (finishPrompt = resolve)),
  );
  await runAndSettle(() => services.lifecycle.setActivity('background'));
  services.clock.advanceBy(120_000);

  await runAndSettle(() => finishPrompt('authenticated'));
  await runAndSettle(() => services.lifecycle.setActivity('active'));

  expect(services.authenticator.promptMessages).toHaveLength(1);
});

test('leaving while a prompt is open still locks', async () => {
  const app = await launchAndUnlock();
  const { authenticator, clock, lifecycle } = app.services;
  let finishPrompt;
  authenticator.result = new Promise(resolve => (finishPrompt = resolve));
  await press('Settings');
  await press(/^App lock/);

  await runAndSettle(() => lifecycle.setActivity('background'));
  await runAndSettle(() => finishPrompt('cancelled'));
  clock.advanceBy(60_000);
  await runAndSettle(() => lifecycle.setActivity('active'));

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

describe('with a database that cannot be opened', () => {
  async function relaunchWithDamagedDatabase(result) {
    const app = await renderApp();
    await press('Settings');
    await press(/^App lock/);
    await app.quit();
    writeFileSync(
      app.services.databaseFiles.getFilePath(MAIN_DATABASE_FILE_NAME),
      'not a database'.repeat(100),
    );
    app.services.authenticator.result = result;
    await app.restart();
    return app;
  }

  test('the app still locks at launch', async () => {
    await relaunchWithDamagedDatabase('cancelled');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('a restore keeps the lock on', async () => {
    const app = await relaunchWithDamagedDatabase('authenticated');
    await press('Restore a backup');
    await pickBackupFile(app);
    await unlockBackup();

    await press('Restore this backup');
    await screen.findByText('Backup restored');

    expect((await app.readSettings()).appLock).toBe(true);
  });
});

test('with the lock off, the background never locks', async () => {
  const app = await renderApp();

  await app.leaveFor(3_600_000);

  expect(app.services.authenticator.promptMessages).toEqual([]);
});

test.each([
  [false, 'authenticated', true],
  [false, 'cancelled', false],
  [false, 'notEnrolled', false],
  [true, 'authenticated', false],
  [true, 'failed', true],
  [true, 'notEnrolled', false],
])(
  'with appLock %s, the switch and a result of %s store %s',
  async (appLock, result, expected) => {
    const app = await renderApp({ settings: { appLock } });
    await press('Settings');
    app.services.authenticator.result = result;

    await press(/^App lock/);

    expect((await app.readSettings()).appLock).toBe(expected);
  },
);
