import { readHouseholdTables } from '../../database/householdRepository';
import { NewerSchemaError } from '../../database/migrations/migrateDatabase';
import { readSettings } from '../../database/settingsRepository';
import { buildHousehold } from '../../domain/household/applyChangeSet';
import { householdLoaded } from '../household/householdSlice';
import { readAppLockFlag } from '../lock/appLockFlag';
import { lockedAtLaunch } from '../lock/lockSlice';
import { loadPreferences } from '../preferences/preferenceThunks';
import { selectLoadStatus, selectSettings } from '../selectors';
import { settingsStored } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { databaseOpened, databaseOpenFailed } from './sessionSlice';

/** Without this, a restore over an unreadable database would drop the lock. */
function recoverAppLock(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const settings = selectSettings(getState());
    if (!settings.appLock && (await readAppLockFlag(services.flags))) {
      dispatch(settingsStored({ ...settings, appLock: true }));
      dispatch(lockedAtLaunch());
    }
  };
}

/** Reads the settings first, so that a screen can show while the rows load. */
export function loadApp(): AppThunk {
  return async (dispatch, _, { database }) => {
    await dispatch(loadPreferences());
    try {
      await database.run(async connection => {
        const settings = await readSettings(connection);
        dispatch(settingsStored(settings));
        if (settings.appLock) {
          dispatch(lockedAtLaunch());
        }
        dispatch(databaseOpened());

        const household = buildHousehold(await readHouseholdTables(connection));
        dispatch(householdLoaded({ household, settings }));
      });
    } catch (error) {
      await dispatch(recoverAppLock());
      dispatch(
        databaseOpenFailed(
          error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable',
        ),
      );
    }
  };
}

/** Loads the app, then removes what an earlier launch or installation left. */
export function launchApp(): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(loadApp());
    const state = getState();
    // iOS keeps keychain items after the app is uninstalled.
    const isFreshInstall =
      selectLoadStatus(state) === 'ready' &&
      selectSettings(state).startedAt === null;
    // A failed cleanup is repeated at the next launch.
    await Promise.allSettled([
      services.files.deleteTemporaryFiles(),
      isFreshInstall && services.keyStore.clear(),
    ]);
  };
}

export function closeApp(): AppThunk {
  return (_, __, { database }) => database.close();
}
