import { deleteAllDatabases } from '../../database/databaseFiles';
import type { AppThunk } from '../types';
import { loadApp } from './loadApp';
import { refreshToday } from './refreshToday';
import { dataErased } from './sessionSlice';

/**
 * Removes everything that the app stored and returns to First run. Rejects when
 * a step fails; the household is deleted last, so the user can try again.
 */
export function eraseAllData(): AppThunk {
  return async (dispatch, _, { database, services }) => {
    await services.backupStore.disconnect();
    await services.keyStore.clear();
    await services.files.deleteTemporaryFiles();
    await services.flags.clear();
    await database.close(async () => {
      await deleteAllDatabases(services.databases);
      dispatch(dataErased());
      dispatch(refreshToday());
    });
    await dispatch(loadApp());
  };
}
