import type { AuthenticationResult } from '../../services/Authenticator';
import { selectSettings } from '../selectors';
import { updateSettings } from '../settings/updateSettings';
import { toastShown } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { writeAppLockFlag } from './appLockFlag';
import {
  authenticationEnded,
  authenticationStarted,
  backgroundEntered,
  foregroundEntered,
  unlocked,
} from './lockSlice';

/** Unlocks the app on success, and when the device has no credential. */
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
    if (result === 'authenticated' || result === 'notEnrolled') {
      dispatch(unlocked(services.clock.getNow().getTime()));
    }
    return result;
  };
}

export function unlockApp(): AppThunk<Promise<AuthenticationResult>> {
  return async dispatch => {
    const result = await dispatch(authenticate('Unlock Kinworth'));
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
  return async (dispatch, _, { services }) => {
    const promptResult = await dispatch(
      authenticate(appLock ? 'Turn on app lock' : 'Turn off app lock'),
    );
    // Without a credential on the device, the lock could never be turned off.
    const result =
      !appLock && promptResult === 'notEnrolled'
        ? 'authenticated'
        : promptResult;
    if (
      result === 'authenticated' &&
      (await dispatch(updateSettings({ appLock })))
    ) {
      await writeAppLockFlag(services.flags, appLock);
    }
    return result;
  };
}

/** Measures the time spent in the background, until stopped. */
export function watchBackgroundTime(): AppThunk<() => void> {
  return (dispatch, getState, { services: { clock, lifecycle } }) =>
    lifecycle.subscribe(activity => {
      const now = clock.getNow().getTime();
      if (activity === 'active') {
        dispatch(foregroundEntered(now));
      }
      if (activity === 'background' && selectSettings(getState()).appLock) {
        dispatch(backgroundEntered(now));
      }
    });
}
