import { memo, useCallback } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { DateField } from '../../components/Field/DateField';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectBulkDate } from '../../store/bulkUpdate/bulkUpdateSelectors';
import { bulkDateChanged } from '../../store/bulkUpdate/bulkUpdateSlice';
import { styles } from './styles';
import {
  ActiveInputContext,
  useActiveFieldScrolling,
} from './useActiveFieldScrolling';
import { ValueRow } from './ValueRow';

interface ValueListProps {
  items: readonly HoldingListItem[];
}

function getItemKey({ figures }: HoldingListItem): string {
  return figures.holding.id;
}

export const ValueList = memo(function ValueListContent({
  items,
}: ValueListProps) {
  const dispatch = useAppDispatch();
  const date = useAppSelector(selectBulkDate);
  const contentStyle = useScreenContentStyle();
  const scrolling = useActiveFieldScrolling(items);
  const renderItem = useCallback<ListRenderItem<HoldingListItem>>(
    ({ item }) => <ValueRow item={item} items={items} />,
    [items],
  );

  return (
    <View
      ref={scrolling.viewportRef}
      collapsable={false}
      // The viewport shrinks when the keyboard opens.
      onLayout={scrolling.centerActiveInput}
      style={styles.viewport}>
      <ActiveInputContext value={scrolling.setActiveInput}>
        <FlatList
          ref={scrolling.listRef}
          testID="value-list"
          data={items}
          keyExtractor={getItemKey}
          renderItem={renderItem}
          ListHeaderComponent={
            <View ref={scrolling.headerRef} collapsable={false}>
              <DateField
                label="As of"
                value={date}
                onChange={newDate => dispatch(bulkDateChanged(newDate))}
              />
            </View>
          }
          contentContainerStyle={contentStyle}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          // Android cannot focus an input that is detached from its parent.
          removeClippedSubviews={false}
          onScrollToIndexFailed={scrolling.handleScrollFailure}
        />
      </ActiveInputContext>
    </View>
  );
});
