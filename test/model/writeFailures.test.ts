import { ACTIONS, performAction, pickActionName } from './actions/allActions';
import { expectConsistentDevice } from './checks/expectConsistentDevice';
import { ModelDevice } from './ModelDevice';
import { RandomInput } from './RandomInput';

/** These write no row, or delete the database file as a whole. */
const EXCLUDED_ACTION_NAMES = [
  'exportCsv',
  'saveBackupFile',
  'advanceDate',
  'crossDateLine',
  'restartApp',
  'eraseAllData',
];
/** A restore reports its own failure, without the storage error's Retry. */
const RESTORE_ACTION_NAMES = ['restoreBackupFile', 'undoRestore'];

const WRITING_ACTION_NAMES = Object.keys(ACTIONS).filter(
  name => !EXCLUDED_ACTION_NAMES.includes(name),
);
const EDIT_ACTION_NAMES = WRITING_ACTION_NAMES.filter(
  name => !RESTORE_ACTION_NAMES.includes(name),
);

const MIN_PRECEDING_ACTION_COUNT = 20;

/** An edit runs BEGIN, its rows, the settings and COMMIT. */
function getMinStatementCount(name) {
  return name === 'changeCurrency' ? 1 : 4;
}

async function takeSnapshot(device) {
  return { state: device.state, database: await device.readDatabase() };
}

/**
 * Performs random actions until `name` has an input that reaches the database.
 * The returned function repeats it with the statement at `offset` failing.
 */
async function prepareAction(name) {
  const random = new RandomInput(WRITING_ACTION_NAMES.indexOf(name) + 1);
  const device = await ModelDevice.create();
  const { databases } = device.services;

  for (let count = 1; ; count++) {
    await performAction(device, random, pickActionName(device, random));
    const inputSeed = random.getInteger(1, 1_000_000);
    const performWithFailure = async offset => {
      databases.failStatementAt(offset);
      const input = new RandomInput(inputSeed);
      const outcome = await performAction(device, input, name);
      databases.clearFailures();
      return outcome;
    };
    const isReady =
      count >= MIN_PRECEDING_ACTION_COUNT &&
      ACTIONS[name].listTargets(device).length > 0;
    const previous = isReady && (await takeSnapshot(device));
    if (isReady && (await performWithFailure(0)) === 'failed') {
      return { device, random, previous, performWithFailure };
    }
  }
}

test.each(WRITING_ACTION_NAMES)(
  'a failure at any statement of %s leaves the database and the store as they were',
  async name => {
    const { device, previous, performWithFailure } = await prepareAction(name);

    let offset = 0;
    while ((await performWithFailure(offset)) === 'failed') {
      expect(await takeSnapshot(device)).toEqual(previous);
      offset += 1;
    }

    expect(offset).toBeGreaterThanOrEqual(getMinStatementCount(name));
  },
);

test.each(EDIT_ACTION_NAMES)('Retry saves %s exactly once', async name => {
  const { device, random, previous, performWithFailure } =
    await prepareAction(name);
  device.writeFailureAnswer = 'retry';

  const outcome = await performWithFailure(getMinStatementCount(name) - 1);

  const database = await device.readDatabase();
  expect(outcome).toBe('completed');
  expect(database.settings.revision).toBe(previous.state.settings.revision + 1);
  await expectConsistentDevice(device, database, random);
});
