import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { MIN_DATE } from '../../domain/limits';
import { householdLoaded } from '../household/householdSlice';

type OpenFailure = 'unreadable' | 'newerSchema';

interface SessionState {
  today: CalendarDate;
  /** `loading`: the settings have been read, and the household has not. */
  loadStatus: 'opening' | 'loading' | 'ready' | OpenFailure;
  hasWriteFailure: boolean;
}

const initialState: SessionState = {
  today: MIN_DATE,
  loadStatus: 'opening',
  hasWriteFailure: false,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    todayChanged: (state, action: PayloadAction<CalendarDate>) => {
      state.today = action.payload;
    },
    databaseOpened: state => {
      state.loadStatus = 'loading';
    },
    databaseOpenFailed: (state, action: PayloadAction<OpenFailure>) => {
      state.loadStatus = action.payload;
    },
    writeFailed: state => {
      state.hasWriteFailure = true;
    },
    writeFailureAnswered: (state, _: PayloadAction<'retry' | 'cancel'>) => {
      state.hasWriteFailure = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(householdLoaded, state => {
      state.loadStatus = 'ready';
    }),
});

/** Resets every slice to its initial state. */
export const dataErased = createAction('session/dataErased');

export const sessionReducer = slice.reducer;
export const {
  todayChanged,
  databaseOpened,
  databaseOpenFailed,
  writeFailed,
  writeFailureAnswered,
} = slice.actions;
