import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { planBulkUpdate } from '../../domain/bulkUpdate/planBulkUpdate';
import { findPriceRecipients } from '../../domain/bulkUpdate/valueDraft';
import { findRowAsOf } from '../../domain/figures/datedRows';
import { formatCount } from '../../domain/formatting/textFormatters';
import { readNumberField } from '../../domain/forms/fieldSchemas';
import type { Holding } from '../../domain/household/entities';
import { commitEdit } from '../household/commitEdit';
import { refreshToday } from '../session/refreshToday';
import type { AppThunk } from '../types';
import {
  selectActiveField,
  selectBulkDate,
  selectBulkUpdateSummary,
  selectDraftEvaluation,
  selectIsRowExpanded,
} from './bulkUpdateSelectors';
import {
  activeFieldChanged,
  bulkUpdateReset,
  draftsChanged,
  saveRefused,
} from './bulkUpdateSlice';

type Items = readonly HoldingListItem[];

/** Sets a row's text, and copies a valid price to the untouched rows of its symbol. */
export function enterPriceOrValue(
  items: Items,
  holding: Holding,
  text: string,
): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const date = selectBulkDate(getState());
    // A copy before a holding's first valuation would invent earlier history.
    const candidates = items
      .filter(({ figures }) => findRowAsOf(figures.valuations, date))
      .map(({ figures }) => figures.holding);
    const recipients = findPriceRecipients(
      holding,
      candidates,
      getState().bulkUpdate.drafts,
    );
    const patch = {
      priceOrValue: text,
      priceSourceId: holding.id,
      isUnchanged: false,
    };
    dispatch(draftsChanged({ holdingIds: [holding.id], patch }));
    if (recipients.length > 0) {
      const isValid = !readNumberField(text, 'price', services.region).error;
      dispatch(
        draftsChanged({
          holdingIds: recipients.map(({ id }) => id),
          patch: isValid ? patch : { priceOrValue: '', priceSourceId: null },
        }),
      );
    }
  };
}

/** Also clears the row's price and the copies of it. */
export function setUnchanged(
  items: Items,
  holding: Holding,
  isUnchanged: boolean,
): AppThunk<void> {
  return dispatch => {
    dispatch(enterPriceOrValue(items, holding, ''));
    dispatch(
      draftsChanged({ holdingIds: [holding.id], patch: { isUnchanged } }),
    );
  };
}

/** Activates the following field and returns true, or false after the last one. */
export function activateNextField(items: Items): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const active = selectActiveField(state);
    const rowIndex = items.findIndex(
      ({ figures }) => figures.holding.id === active?.holdingId,
    );
    const item = items[rowIndex];
    if (active && item && selectIsRowExpanded(state, active.holdingId)) {
      const { fields } = selectDraftEvaluation(
        state,
        services.region,
        item.figures,
      ).facts;
      const field = fields.find(
        (_, index) => fields[index - 1] === active.field,
      );
      if (field) {
        dispatch(activeFieldChanged({ ...active, field }));
        return true;
      }
    }
    const holdingId = items[rowIndex + 1]?.figures.holding.id;
    dispatch(
      activeFieldChanged(
        holdingId ? { holdingId, field: 'priceOrValue' } : null,
      ),
    );
    return holdingId !== undefined;
  };
}

/** Saves every filled row in one transaction, or activates the first invalid field. */
export function saveBulkUpdate(items: Items): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    // The rows must be checked against the same date as the write.
    dispatch(refreshToday());
    const { inputs, firstInvalidField } = selectBulkUpdateSummary(
      getState(),
      services.region,
      items,
    );
    if (firstInvalidField) {
      dispatch(saveRefused(firstInvalidField));
      return false;
    }
    const isSaved = await dispatch(
      commitEdit(
        (household, context) => planBulkUpdate(household, inputs, context),
        {
          message: `${formatCount(inputs.length, 'value')} saved`,
          canUndo: true,
        },
      ),
    );
    if (isSaved) {
      dispatch(bulkUpdateReset());
    }
    return isSaved;
  };
}
