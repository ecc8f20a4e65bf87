import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import type { ChangeSet } from '../../domain/household/changeSet';
import type { Household } from '../../domain/household/household';
import { changesCommitted, householdLoaded } from '../household/householdSlice';

interface ToastContent {
  readonly message: string;
  readonly undo?: {
    readonly changes: ChangeSet;
    /** The only household to which `changes` apply. */
    readonly editedHousehold: Household;
    readonly isDestructive: boolean;
  };
}

export const toastShown = createAction<ToastContent>('toast/shown');
export const toastDismissed = createAction('toast/dismissed');

const invalidatesUndo = isAnyOf(changesCommitted, householdLoaded);

/** A plain reducer, because createSlice would deep-freeze the rows of `undo`. */
export function toastReducer(
  toast: ToastContent | null = null,
  action: UnknownAction,
): ToastContent | null {
  if (toastShown.match(action)) {
    return action.payload;
  }
  if (
    toastDismissed.match(action) ||
    (toast?.undo && invalidatesUndo(action))
  ) {
    return null;
  }
  return toast;
}
