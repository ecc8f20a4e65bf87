import { selectPreferences } from '../selectors';
import { toastShown } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import {
  preferencesChanged,
  preferencesSchema,
  type Preferences,
} from './preferencesSlice';

const PREFERENCES_KEY = 'preferences';

export function loadPreferences(): AppThunk {
  return async (dispatch, _, { services }) => {
    try {
      const json = await services.flags.getItem(PREFERENCES_KEY);
      dispatch(
        preferencesChanged(preferencesSchema.parse(JSON.parse(json ?? '{}'))),
      );
    } catch {
      // The user may have hidden the amounts, so showing them could leak them.
      dispatch(preferencesChanged({ areAmountsHidden: true }));
    }
  };
}

/** Applies `patch` at once and stores it in the background. */
export function updatePreferences(patch: Partial<Preferences>): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    dispatch(preferencesChanged(patch));
    services.flags
      .setItem(PREFERENCES_KEY, JSON.stringify(selectPreferences(getState())))
      .catch(() =>
        dispatch(
          toastShown({
            message: 'This choice could not be saved for next time.',
          }),
        ),
      );
  };
}
