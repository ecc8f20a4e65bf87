import { writeSettings } from '../../database/settingsRepository';
import {
  advanceRevision,
  type Settings,
} from '../../domain/household/settings';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { selectSettings } from '../selectors';
import { runWrite } from '../session/runWrite';
import type { AppThunk } from '../types';
import { settingsStored } from './settingsSlice';

/** A function runs after every earlier write, so it sees their result. */
type SettingsPatch =
  Partial<Settings> | ((settings: Settings) => Partial<Settings>);

function writePatch(database: SqlDatabase, patch: SettingsPatch): AppThunk {
  return async (dispatch, getState) => {
    const current = selectSettings(getState());
    const settings = {
      ...current,
      ...(typeof patch === 'function' ? patch(current) : patch),
    };
    await writeSettings(database, settings);
    dispatch(settingsStored(settings));
  };
}

/** Shows the storage error on failure, and resolves to whether it saved. */
export function updateSettings(
  patch: SettingsPatch,
): AppThunk<Promise<boolean>> {
  return dispatch =>
    dispatch(runWrite(database => dispatch(writePatch(database, patch))));
}

/** For a write that the user did not start. Rejects without showing an error. */
export function updateSettingsInBackground(patch: SettingsPatch): AppThunk {
  return (dispatch, _, { database }) =>
    database.run(connection => dispatch(writePatch(connection, patch)));
}

export function completeFirstRun(
  baseCurrency: string,
): AppThunk<Promise<boolean>> {
  return (dispatch, _, { services }) =>
    dispatch(
      updateSettings({
        baseCurrency,
        startedAt: services.clock.getNow().toISOString(),
      }),
    );
}

export function changeBaseCurrency(
  baseCurrency: string,
): AppThunk<Promise<boolean>> {
  return (dispatch, _, { services }) =>
    dispatch(
      updateSettings(settings =>
        advanceRevision(
          { ...settings, baseCurrency },
          services.clock.getNow().toISOString(),
          false,
        ),
      ),
    );
}
