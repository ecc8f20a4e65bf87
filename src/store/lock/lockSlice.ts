import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LockState {
  /** `lockedAtLaunch` mounts no screen; `relocked` keeps them mounted, hidden. */
  status: 'unlocked' | 'lockedAtLaunch' | 'relocked';
  isAuthenticating: boolean;
  /** When the app went to the background, in epoch milliseconds; else null. */
  backgroundedAt: number | null;
}

const initialState: LockState = {
  status: 'unlocked',
  isAuthenticating: false,
  backgroundedAt: null,
};

const RELOCK_TIMEOUT_MS = 60_000;

const slice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockedAtLaunch: state => {
      state.status = 'lockedAtLaunch';
    },
    unlocked: (state, { payload: now }: PayloadAction<number>) => {
      state.status = 'unlocked';
      // Android's passcode prompt sends the app to the background. Counting the
      // time spent in it would lock the app again right after it was unlocked.
      if (state.backgroundedAt !== null) {
        state.backgroundedAt = now;
      }
    },
    authenticationStarted: state => {
      state.isAuthenticating = true;
    },
    authenticationEnded: state => {
      state.isAuthenticating = false;
    },
    backgroundEntered: (state, { payload: now }: PayloadAction<number>) => {
      state.backgroundedAt ??= now;
    },
    foregroundEntered: (state, { payload: now }: PayloadAction<number>) => {
      const elapsedMs = now - (state.backgroundedAt ?? now);
      // A negative duration means that the device's clock was set back.
      const hasTimedOut = elapsedMs >= RELOCK_TIMEOUT_MS || elapsedMs < 0;
      if (hasTimedOut && state.status === 'unlocked') {
        state.status = 'relocked';
      }
      state.backgroundedAt = null;
    },
  },
});

export const lockReducer = slice.reducer;
export const {
  lockedAtLaunch,
  unlocked,
  authenticationStarted,
  authenticationEnded,
  backgroundEntered,
  foregroundEntered,
} = slice.actions;
