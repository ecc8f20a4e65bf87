import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { applyChangeSet } from '../../domain/household/applyChangeSet';
import type { ChangeSet } from '../../domain/household/changeSet';
import {
  EMPTY_HOUSEHOLD,
  type Household,
} from '../../domain/household/household';
import type { Settings } from '../../domain/household/settings';

/** The whole household was read, at launch or after a restore. */
export const householdLoaded = createAction<{
  household: Household;
  settings: Settings;
}>('household/loaded');

/** A transaction wrote `changes` and `settings`. */
export const changesCommitted = createAction<{
  changes: ChangeSet;
  settings: Settings;
}>('household/changesCommitted');

/** A plain reducer, because createSlice would deep-freeze every loaded row. */
export function householdReducer(
  household = EMPTY_HOUSEHOLD,
  action: UnknownAction,
): Household {
  if (householdLoaded.match(action)) {
    return action.payload.household;
  }
  if (changesCommitted.match(action)) {
    return applyChangeSet(household, action.payload.changes);
  }
  return household;
}
