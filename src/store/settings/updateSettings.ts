import { writeSettings } from '../../database/settingsRepository';
import {
  advanceRevision,
  type Settings,
} from '../../domain/household/settings';
import { selectSettings } from '../selectors';
import { runWrite } from '../session/runWrite';
import type { AppThunk } from '../types';
import { settingsStored } from './settingsSlice';

type SettingsPatch =
  Partial<Settings> | ((settings: Settings) => Partial<Settings>);

/**
 * Resolves to whether `patch` was saved. A function runs after every earlier
 * write, so it sees their result.
 */
export function updateSettings(
  patch: SettingsPatch,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      runWrite(async database => {
        const current = selectSettings(getState());
        const settings = {
          ...current,
          ...(typeof patch === 'function' ? patch(current) : patch),
        };
        await writeSettings(database, settings);
        dispatch(settingsStored(settings));
      }),
    );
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
