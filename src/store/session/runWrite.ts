import type { SqlDatabase } from '../../services/SqlDatabase';
import type { AppThunk } from '../types';
import { writeFailed, writeFailureAnswered } from './sessionSlice';

/** Shows the storage error, and resolves to whether the user chose Retry. */
function askToRetryWrite(): AppThunk<Promise<boolean>> {
  return (dispatch, _, { startListening }) =>
    new Promise(resolve => {
      startListening({
        actionCreator: writeFailureAnswered,
        effect: ({ payload }, listener) => {
          listener.unsubscribe();
          resolve(payload === 'retry');
        },
      });
      dispatch(writeFailed());
    });
}

/**
 * Runs `write` until it succeeds or the user stops retrying, and resolves to
 * whether it succeeded. The calling form stays mounted in the meantime.
 */
export function runWrite(
  write: (database: SqlDatabase) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { database }) => {
    try {
      await database.run(write);
      return true;
    } catch {
      return (await dispatch(askToRetryWrite())) && dispatch(runWrite(write));
    }
  };
}
