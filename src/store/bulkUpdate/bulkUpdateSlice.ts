import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  getDraft,
  type FieldAddress,
  type ValueDraft,
  type ValueDrafts,
} from '../../domain/bulkUpdate/valueDraft';
import type { CalendarDate } from '../../domain/dates/calendarDate';

/**
 * The unsaved input of Update values. It is kept outside the rows because the
 * list unmounts them, and so that each row subscribes to its own draft alone.
 */
interface BulkUpdateState {
  /** Null means today. */
  date: CalendarDate | null;
  drafts: ValueDrafts;
  expandedIds: Record<string, boolean>;
  /** The field that the keyboard edits. */
  activeField: FieldAddress | null;
  /** After a refused Save, the active row shows its errors too. */
  isSaveRefused: boolean;
}

const initialState: BulkUpdateState = {
  date: null,
  drafts: {},
  expandedIds: {},
  activeField: null,
  isSaveRefused: false,
};

const bulkUpdateSlice = createSlice({
  name: 'bulkUpdate',
  initialState,
  reducers: {
    bulkDateChanged(state, { payload }: PayloadAction<CalendarDate>) {
      state.date = payload;
    },
    draftsChanged(
      state,
      {
        payload,
      }: PayloadAction<{ holdingIds: string[]; patch: Partial<ValueDraft> }>,
    ) {
      for (const id of payload.holdingIds) {
        state.drafts[id] = { ...getDraft(state.drafts, id), ...payload.patch };
      }
    },
    rowToggled(state, { payload }: PayloadAction<string>) {
      state.expandedIds[payload] = !state.expandedIds[payload];
    },
    activeFieldChanged(state, { payload }: PayloadAction<FieldAddress | null>) {
      if (state.activeField?.holdingId !== payload?.holdingId) {
        state.isSaveRefused = false;
      }
      state.activeField = payload;
    },
    saveRefused(state, { payload }: PayloadAction<FieldAddress>) {
      state.activeField = payload;
      state.isSaveRefused = true;
      if (payload.field !== 'priceOrValue') {
        state.expandedIds[payload.holdingId] = true;
      }
    },
    bulkUpdateReset: () => initialState,
  },
});

export const {
  bulkDateChanged,
  draftsChanged,
  rowToggled,
  activeFieldChanged,
  saveRefused,
  bulkUpdateReset,
} = bulkUpdateSlice.actions;

export const bulkUpdateReducer = bulkUpdateSlice.reducer;
