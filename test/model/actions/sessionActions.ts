import { refreshUndoCopies } from '../../../src/store/backup/undoCopies';
import { undoLastEdit } from '../../../src/store/household/commitEdit';
import { eraseAllData } from '../../../src/store/session/eraseAllData';
import {
  changeBaseCurrency,
  completeFirstRun,
} from '../../../src/store/settings/updateSettings';
import { allowAlways, allowIf, type ModelActions } from './ModelAction';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Also does what the app's backup watcher does on a new date. */
async function advanceDays(device, dayCount) {
  device.advanceClock(dayCount * MILLISECONDS_PER_DAY);
  await device.dispatch(refreshUndoCopies());
  return 'completed';
}

export const SESSION_ACTIONS: ModelActions = {
  undoEdit: {
    weight: 8,
    listTargets: ({ state }) => allowIf(!!state.toast?.undo),
    async perform(device) {
      await device.dispatch(undoLastEdit());
      if (device.state.toast?.message !== 'Undone') {
        return 'failed';
      }
      expect(device.content.tables).toEqual(device.contentBeforeEdit.tables);
      return 'completed';
    },
  },

  changeCurrency: {
    weight: 0.5,
    listTargets: () => ['USD', 'EUR', 'JPY', 'KRW'],
    perform: (device, _, currency) => device.save(changeBaseCurrency(currency)),
  },

  advanceDate: {
    weight: 6,
    listTargets: () => [1, 1, 7, 19, 30, 31, 91, 365],
    perform: (device, _, dayCount) => advanceDays(device, dayCount),
  },

  // After travel to the west, today's records are dated tomorrow.
  crossDateLine: {
    weight: 0.5,
    listTargets: allowAlways,
    perform: device => advanceDays(device, -1),
  },

  restartApp: {
    weight: 2,
    listTargets: allowAlways,
    async perform(device) {
      const { content } = device;
      await device.restart();
      await device.dispatch(refreshUndoCopies());
      expect(device.content).toEqual(content);
      return 'completed';
    },
  },

  eraseAllData: {
    weight: 0.1,
    listTargets: allowAlways,
    async perform(device) {
      await device.dispatch(eraseAllData());
      expect(Object.values(device.content.tables).flat()).toEqual([]);
      return device.save(completeFirstRun('USD'));
    },
  },
};
