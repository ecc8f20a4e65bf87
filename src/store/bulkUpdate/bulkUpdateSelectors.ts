import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import type { DraftContext } from '../../domain/bulkUpdate/draftFacts';
import { evaluateDraft } from '../../domain/bulkUpdate/evaluateDraft';
import { summarizeOutcomes } from '../../domain/bulkUpdate/summarizeOutcomes';
import { getDraft } from '../../domain/bulkUpdate/valueDraft';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import type { NumberSeparators } from '../../domain/numbers/parseNumber';
import { selectHousehold, selectToday } from '../selectors';
import type { RootState } from '../types';

export const selectBulkDate = (state: RootState) =>
  state.bulkUpdate.date ?? selectToday(state);

export const selectActiveField = (state: RootState) =>
  state.bulkUpdate.activeField;

export const selectDraft = (state: RootState, holdingId: string) =>
  getDraft(state.bulkUpdate.drafts, holdingId);

export const selectIsRowExpanded = (state: RootState, holdingId: string) =>
  state.bulkUpdate.expandedIds[holdingId] ?? false;

/** True while errors and hints would only describe half-typed text. */
export const selectIsRowBeingTyped = (state: RootState, holdingId: string) =>
  selectActiveField(state)?.holdingId === holdingId &&
  !state.bulkUpdate.isSaveRefused;

const selectDraftContext = createSelector(
  [
    selectHousehold,
    selectBulkDate,
    selectToday,
    (_: RootState, separators: NumberSeparators) => separators,
  ],
  (household, date, today, separators): DraftContext => ({
    household,
    date,
    today,
    separators,
  }),
);

/** Cached per draft, so a keystroke evaluates only the rows that it changed. */
export const selectDraftEvaluation = createSelector(
  [
    (_state: RootState, _: NumberSeparators, figures: HoldingFigures) =>
      figures,
    (state: RootState, _: NumberSeparators, { holding }: HoldingFigures) =>
      selectDraft(state, holding.id),
    (state: RootState, separators: NumberSeparators) =>
      selectDraftContext(state, separators),
  ],
  evaluateDraft,
);

/** Cached per state. */
export const selectBulkUpdateSummary = weakMapMemoize(
  (
    state: RootState,
    separators: NumberSeparators,
    items: readonly HoldingListItem[],
  ) =>
    summarizeOutcomes(
      items
        .filter(({ figures }) => figures.holding.id in state.bulkUpdate.drafts)
        .map(({ figures }) => ({
          holdingId: figures.holding.id,
          outcome: selectDraftEvaluation(state, separators, figures).outcome,
        })),
    ),
);
