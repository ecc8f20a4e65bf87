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

/** The same `seed` gives the same input, as long as nothing is saved. */
async function performWithFailureAt(offset, { device, name, seed }) {
  const { databases } = device.services;
  databases.failStatementAt(offset);
  const outcome = await performAction(device, new RandomInput(seed), name);
  databases.clearFailures();
  return outcome;
}

/** Performs random actions until `name` has an input that runs a statement. */
async function prepareAction(name) {
  const random = new RandomInput(WRITING_ACTION_NAMES.indexOf(name) + 1);
  const device = await ModelDevice.create();

  for (let count = 1; ; count++) {
    await performAction(device, random, pickActionName(device, random));
    const action = { device, name, seed: random.getInteger(1, 1_000_000) };
    if (
      count >= MIN_PRECEDING_ACTION_COUNT &&
      ACTIONS[name].listTargets(device).length > 0
    ) {
      const previous = await takeSnapshot(device);
      if ((await performWithFailureAt(0, action)) === 'failed') {
        return { device, random, action, previous };
      }
    }
  }
}

test.each(WRITING_ACTION_NAMES)(
  'a failure at any statement of %s leaves the database and the store as they were',
  async name => {
    const { device, action, previous } = await prepareAction(name);

    let offset = 0;
    while ((await performWithFailureAt(offset, action)) === 'failed') {
      expect(await takeSnapshot(device)).toEqual(previous);
      offset += 1;
    }

    expect(offset).toBeGreaterThanOrEqual(getMinStatementCount(name));
  },
);

test.each(EDIT_ACTION_NAMES)('Retry saves %s exactly once', async name => {
  const { device, random, action, previous } = await prepareAction(name);
  device.writeFailureAnswer = 'retry';

  const offset = getMinStatementCount(name) - 1;
  const outcome = await performWithFailureAt(offset, action);

  const database = await device.readDatabase();
  expect(outcome).toBe('completed');
  expect(database.settings.revision).toBe(previous.state.settings.revision + 1);
  await expectConsistentDevice(device, database, random);
});
