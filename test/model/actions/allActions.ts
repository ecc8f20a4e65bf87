import { FILE_ACTIONS } from './fileActions';
import { ACCOUNT_ACTIONS, HOLDING_ACTIONS } from './holdingActions';
import { PEOPLE_ACTIONS, VIEW_ACTIONS } from './peopleAndViewActions';
import { RECORD_ACTIONS } from './recordActions';
import { SESSION_ACTIONS } from './sessionActions';

export const ACTIONS = {
  ...ACCOUNT_ACTIONS,
  ...HOLDING_ACTIONS,
  ...RECORD_ACTIONS,
  ...PEOPLE_ACTIONS,
  ...VIEW_ACTIONS,
  ...FILE_ACTIONS,
  ...SESSION_ACTIONS,
};

const ACTION_DURATION_MS = 10_000;

/** Picks among the available actions, in proportion to their weights. */
export function pickActionName(device, random) {
  const available = Object.entries(ACTIONS).filter(
    ([, action]) => action.listTargets(device).length > 0,
  );
  let remainingWeight = random.getNumber(
    0,
    available.reduce((sum, [, { weight }]) => sum + weight, 0),
  );
  const [name] = available.find(([, { weight }]) => {
    remainingWeight -= weight;
    return remainingWeight < 0;
  });
  return name;
}

export function performAction(device, random, name) {
  const { listTargets, perform } = ACTIONS[name];
  device.advanceClock(ACTION_DURATION_MS);
  return perform(device, random, random.pickItem(listTargets(device)));
}
