import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BackupFailure } from './backupFailure';

interface BackupState {
  /** The encrypted fraction of the running backup; null when none runs. */
  progress: number | null;
  /** Why the latest backup was not sent. */
  failure: BackupFailure | null;
  /** When each undo copy was replaced, newest first. */
  undoTimestamps: string[];
}

const initialState: BackupState = {
  progress: null,
  failure: null,
  undoTimestamps: [],
};

const slice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupProgressed: (state, action: PayloadAction<number>) => {
      state.progress = action.payload;
      // Progress shows that the phone is online and has its key.
      if (action.payload > 0) {
        state.failure = null;
      }
    },
    backupEnded: (state, action: PayloadAction<BackupFailure | null>) => {
      state.progress = null;
      state.failure = action.payload;
    },
    backupFailureCleared: state => {
      state.failure = null;
    },
    undoCopiesListed: (state, action: PayloadAction<string[]>) => {
      state.undoTimestamps = action.payload;
    },
  },
});

export const backupReducer = slice.reducer;
export const {
  backupProgressed,
  backupEnded,
  backupFailureCleared,
  undoCopiesListed,
} = slice.actions;
