import type { AuthenticationResult } from '../../services/Authenticator';
import { selectSettings } from '../selectors';
import { updateSettings } from '../settings/updateSettings';
import { toastShown } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import {
  authenticationEnded,
  authenticationStarted,
  backgroundEntered,
  foregroundEntered,
  unlocked,
} from './lockSlice';

function authenticate(
  promptMessage: string,
): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, getState, { services }) => {
    if (getState().lock.isAuthenticating) {
      return 'cancelled';
    }
    dispatch(authenticationStarted());
    const result = await services.authenticator.authenticate(promptMessage);
    dispatch(authenticationEnded());
    return result;
  };
}

export function unlockApp(): AppThunk<Promise<AuthenticationResult>> {
  return async dispatch => {
    const result = await dispatch(authenticate('Unlock Kinworth'));
    if (result === 'authenticated' || result === 'notEnrolled') {
      dispatch(unlocked());
    }
    if (result === 'notEnrolled') {
      dispatch(
        toastShown({
          message:
            'App lock is not protecting Kinworth. Set a passcode on this phone to use it again.',
        }),
      );
    }
    return result;
  };
}

/** Resolves to the result of the prompt. The setting changes only on success. */
export function setAppLock(
  appLock: boolean,
): AppThunk<Promise<AuthenticationResult>> {
  return async dispatch => {
    const promptResult = await dispatch(
      authenticate(appLock ? 'Turn on app lock' : 'Turn off app lock'),
    );
    // Without a credential on the device, the lock could never be turned off.
    const result =
      !appLock && promptResult === 'notEnrolled'
        ? 'authenticated'
        : promptResult;
    if (result === 'authenticated') {
      await dispatch(updateSettings({ appLock }));
    }
    return result;
  };
}

/** Measures the time spent in the background, until stopped. */
export function watchBackgroundTime(): AppThunk<() => void> {
  return (dispatch, getState, { services: { clock, lifecycle } }) =>
    lifecycle.subscribe(activity => {
      const now = clock.getNow().getTime();
      const state = getState();
      if (activity === 'active') {
        dispatch(foregroundEntered(now));
      }
      // Android's passcode prompt sends the app to the background. Counting
      // that time would lock the app again right after it was unlocked.
      if (
        activity === 'background' &&
        selectSettings(state).appLock &&
        !state.lock.isAuthenticating
      ) {
        dispatch(backgroundEntered(now));
      }
    });
}
