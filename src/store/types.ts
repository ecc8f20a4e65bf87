import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { MainDatabase } from '../database/MainDatabase';
import type { Services } from '../services/Services';
import type { rootReducer } from './rootReducer';

export interface ThunkDependencies {
  readonly services: Services;
  readonly database: MainDatabase;
  /** Subscribes an effect to actions, and returns its unsubscribe function. */
  readonly startListening: TypedStartListening<RootState>;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
