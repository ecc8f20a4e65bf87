import { createContext, useCallback, useEffect, useRef } from 'react';
import type { FlatList, TextInput, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveField } from '../../store/bulkUpdate/bulkUpdateSelectors';

const RETRY_DELAY_MS = 100;

/** A field passes its input while it is active and mounted, and then null. */
export const ActiveInputContext = createContext<
  (input: TextInput | null) => void
>(() => {});

/**
 * Keeps the active field in the middle of the list. A mounted input is measured,
 * because the list's cached offsets lag behind rows that change height. For an
 * unmounted one, the list scrolls towards its row until that mounts.
 */
export function useActiveFieldScrolling(items: readonly HoldingListItem[]) {
  const activeField = useAppSelector(selectActiveField);
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlatList<HoldingListItem>>(null);
  const viewportRef = useRef<View>(null);
  const headerRef = useRef<View>(null);
  const inputRef = useRef<TextInput | null>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const centerActiveInput = useCallback(() => {
    const viewport = viewportRef.current;
    viewport?.measure((_x, _y, _width, viewportHeight) =>
      // The header marks the top of the content at any scroll position.
      headerRef.current?.measureLayout(viewport, (_headerLeft, contentTop) =>
        inputRef.current?.measureLayout(viewport, (_left, top, __, height) =>
          listRef.current?.scrollToOffset({
            offset: Math.max(
              0,
              top - contentTop - (viewportHeight - height) / 2,
            ),
            animated: isAnimated,
          }),
        ),
      ),
    );
  }, [isAnimated]);

  const setActiveInput = useCallback(
    (input: TextInput | null) => {
      inputRef.current = input;
      if (input) {
        centerActiveInput();
      }
    },
    [centerActiveInput],
  );

  const scrollToUnmountedRow = useCallback(() => {
    const index = items.findIndex(
      ({ figures }) => figures.holding.id === activeField?.holdingId,
    );
    if (index !== -1 && !inputRef.current) {
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 1,
        animated: false,
      });
    }
  }, [items, activeField]);

  useEffect(() => {
    scrollToUnmountedRow();
    return () => clearTimeout(retryTimerRef.current);
  }, [scrollToUnmountedRow]);

  /** The row has never been measured: scrolling towards it mounts more rows. */
  function handleScrollFailure(failure: {
    index: number;
    averageItemLength: number;
  }) {
    listRef.current?.scrollToOffset({
      offset: failure.index * failure.averageItemLength,
      animated: false,
    });
    retryTimerRef.current = setTimeout(scrollToUnmountedRow, RETRY_DELAY_MS);
  }

  return {
    listRef,
    viewportRef,
    headerRef,
    setActiveInput,
    centerActiveInput,
    handleScrollFailure,
  };
}
