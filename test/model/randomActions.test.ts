import { REGIONS } from '../support/regions';
import { performAction, pickActionName } from './actions/allActions';
import { expectConsistentDevice } from './checks/expectConsistentDevice';
import { expectEqual } from './checks/expectEqual';
import { ModelDevice } from './ModelDevice';
import { RandomInput } from './RandomInput';

// For a long run: MODEL_ACTION_COUNT=100000 npx jest randomActions
// To repeat one sequence: MODEL_SEED=17 MODEL_ACTION_COUNT=250 npx jest randomActions
const ACTION_COUNT = Number(process.env.MODEL_ACTION_COUNT ?? 1000);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCE_LENGTH = 250;

const seeds = Array.from(
  { length: Math.ceil(ACTION_COUNT / SEQUENCE_LENGTH) },
  (_, index) => FIRST_SEED + index,
);

test.each(seeds)(
  `${SEQUENCE_LENGTH} random actions keep the store, the database and the figures consistent (seed %d)`,
  async seed => {
    const random = new RandomInput(seed);
    const regions = Object.values(REGIONS);
    const region = regions[seed % regions.length];
    const device = await ModelDevice.create({ region });
    let previousDatabase = await device.readDatabase();

    for (let index = 0; index < SEQUENCE_LENGTH; index++) {
      const name = pickActionName(device, random);
      try {
        const outcome = await performAction(device, random, name);
        const database = await device.readDatabase();

        expect(outcome).not.toBe('failed');
        if (outcome === 'refused') {
          expectEqual(database, previousDatabase);
        }
        await expectConsistentDevice(device, database, random);
        previousDatabase = database;
      } catch (cause) {
        throw new Error(`Action ${index} (${name}) failed`, { cause });
      }
    }
  },
);
