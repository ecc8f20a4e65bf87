import { deleteStagingDatabase } from '../../database/stagingDatabase';
import { selectLoadStatus, selectSettings } from '../selectors';
import { todayChanged } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { selectBackupProgress, selectIsBackupPending } from './backupSelectors';
import { sendBackup } from './sendBackup';
import { refreshUndoCopies } from './undoCopies';

/** Edits that follow each other within this time share one upload. */
export const BACKUP_DEBOUNCE_MS = 5000;

/**
 * Sends unsent changes shortly after an edit, at launch, and on entering or
 * leaving the foreground, and expires undo copies, until stopped.
 */
export function watchBackup(): AppThunk<() => void> {
  return (dispatch, getState, { services, startListening }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleBackup() {
      clearTimeout(timer);
      if (selectIsBackupPending(getState())) {
        timer = setTimeout(sendPendingBackup, BACKUP_DEBOUNCE_MS);
      }
    }

    function sendPendingBackup() {
      clearTimeout(timer);
      if (selectBackupProgress(getState()) !== null) {
        scheduleBackup();
      } else if (selectIsBackupPending(getState())) {
        void dispatch(sendBackup());
      }
    }

    const stopFunctions = [
      startListening({
        predicate: (_, state, previousState) =>
          selectSettings(state).revision !==
          selectSettings(previousState).revision,
        effect: scheduleBackup,
      }),
      startListening({
        predicate: (_, state, previousState) =>
          selectLoadStatus(previousState) === 'loading' &&
          selectLoadStatus(state) === 'ready',
        effect: async () => {
          sendPendingBackup();
          // An interrupted restore leaves its staging file.
          await Promise.allSettled([
            deleteStagingDatabase(services.databases),
            dispatch(refreshUndoCopies()),
          ]);
        },
      }),
      startListening({
        actionCreator: todayChanged,
        effect: () => dispatch(refreshUndoCopies()),
      }),
      services.lifecycle.subscribe(activity => {
        if (activity !== 'inactive') {
          sendPendingBackup();
        }
      }),
    ];
    return () => {
      clearTimeout(timer);
      stopFunctions.forEach(stop => stop());
    };
  };
}
