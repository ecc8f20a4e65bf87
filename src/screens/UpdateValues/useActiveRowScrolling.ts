import { useCallback, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import type { DraftControl } from '../../domain/bulkUpdate/valueDraft';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectActiveField,
  selectIsRowExpanded,
} from '../../store/bulkUpdate/bulkUpdateSelectors';

const RETRY_DELAY_MS = 100;

/**
 * Returns where to align the row, from 0 (top) to 1 (bottom). An expanded row
 * can be taller than the space above the keyboard, so it depends on the field.
 */
function getViewPosition(field: DraftControl, isExpanded: boolean): number {
  if (!isExpanded || field === 'units') {
    return 0.5;
  }
  return field === 'priceOrValue' ? 0 : 1;
}

/**
 * Returns the list props that keep the active field in view. Scrolling to a row
 * mounts it, and its field then takes the focus.
 */
export function useActiveRowScrolling(items: readonly HoldingListItem[]) {
  const activeField = useAppSelector(selectActiveField);
  const isExpanded = useAppSelector(
    state =>
      activeField !== null && selectIsRowExpanded(state, activeField.holdingId),
  );
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<HoldingListItem>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToActiveRow = useCallback(() => {
    const index = items.findIndex(
      ({ figures }) => figures.holding.id === activeField?.holdingId,
    );
    if (activeField && index !== -1) {
      listRef.current?.scrollToIndex({
        index,
        animated: !isMotionReduced,
        viewPosition: getViewPosition(activeField.field, isExpanded),
      });
    }
  }, [items, activeField, isExpanded, isMotionReduced]);

  useEffect(() => {
    scrollToActiveRow();
    return () => clearTimeout(retryTimerRef.current);
  }, [scrollToActiveRow]);

  /** The row has not been measured: scrolling towards it mounts more rows. */
  function handleScrollFailure(failure: {
    index: number;
    averageItemLength: number;
  }) {
    listRef.current?.scrollToOffset({
      offset: failure.index * failure.averageItemLength,
      animated: false,
    });
    clearTimeout(retryTimerRef.current);
    retryTimerRef.current = setTimeout(scrollToActiveRow, RETRY_DELAY_MS);
  }

  return {
    ref: listRef,
    // The list shrinks when the keyboard opens.
    onLayout: scrollToActiveRow,
    onScrollToIndexFailed: handleScrollFailure,
  };
}
