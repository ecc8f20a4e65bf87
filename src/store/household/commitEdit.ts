import { writeChangeSet } from '../../database/householdRepository';
import { runTransaction } from '../../database/runTransaction';
import { writeSettings } from '../../database/settingsRepository';
import {
  deletesPersonAccountOrHolding,
  isChangeSetEmpty,
  type ChangeSet,
  type EditContext,
} from '../../domain/household/changeSet';
import type { Household } from '../../domain/household/household';
import { invertChangeSet } from '../../domain/household/invertChangeSet';
import { advanceRevision } from '../../domain/household/settings';
import { createEditContext } from '../createEditContext';
import { selectHousehold, selectSettings } from '../selectors';
import { refreshToday } from '../session/refreshToday';
import { runWrite } from '../session/runWrite';
import { toastDismissed, toastShown } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { changesCommitted } from './householdSlice';

export type EditPlan = (
  household: Household,
  context: EditContext,
) => ChangeSet;

export interface CommitOptions {
  /** The toast to show after saving. */
  message?: string;
  /** Adds Undo to the toast. */
  canUndo?: boolean;
  /**
   * Makes the next backup start a new Drive file. Deleting a person, account
   * or holding always does.
   */
  isDestructive?: boolean;
  onProgress?: (fraction: number) => void;
  /**
   * Runs together with the store update, so that closing a sheet and showing
   * its result take one render. Not called for an empty change set.
   */
  onCommitted?: () => void;
}

/**
 * Writes one user action in one transaction, and resolves to whether it was
 * saved. `plan` runs after every earlier write, so it sees their result.
 */
export function commitEdit(
  plan: EditPlan,
  {
    message,
    canUndo = false,
    isDestructive = false,
    onProgress,
    onCommitted,
  }: CommitOptions = {},
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) =>
    dispatch(
      runWrite(async database => {
        dispatch(refreshToday());
        const household = selectHousehold(getState());
        const context = createEditContext(services);
        const changes = plan(household, context);
        if (isChangeSetEmpty(changes)) {
          return;
        }
        const settings = advanceRevision(
          selectSettings(getState()),
          context.now,
          isDestructive || deletesPersonAccountOrHolding(changes),
        );
        await runTransaction(database, async () => {
          await writeChangeSet(database, changes, onProgress);
          await writeSettings(database, settings);
        });

        dispatch(changesCommitted({ changes, settings }));
        onCommitted?.();
        if (message) {
          const undo = canUndo
            ? {
                changes: invertChangeSet(household, changes),
                editedHousehold: selectHousehold(getState()),
                isDestructive,
              }
            : undefined;
          dispatch(toastShown({ message, undo }));
        }
      }),
    );
}

/** Reverts the edit that the current toast reports. */
export function undoLastEdit(): AppThunk {
  return async (dispatch, getState) => {
    const { toast } = getState();
    const undo = toast?.undo;
    if (!undo) {
      return;
    }
    dispatch(toastDismissed());
    const isSaved = await dispatch(
      commitEdit(
        household => (household === undo.editedHousehold ? undo.changes : {}),
        {
          message: 'Undone',
          isDestructive: undo.isDestructive,
        },
      ),
    );
    if (!isSaved) {
      // The toast holds the only copy of the rows that the edit deleted.
      dispatch(toastShown(toast));
    }
  };
}
