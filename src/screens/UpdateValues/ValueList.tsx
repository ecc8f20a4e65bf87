import { memo, useCallback } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { DateField } from '../../components/Field/DateField';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectBulkDate } from '../../store/bulkUpdate/bulkUpdateSelectors';
import { bulkDateChanged } from '../../store/bulkUpdate/bulkUpdateSlice';
import { useActiveRowScrolling } from './useActiveRowScrolling';
import { ValueRow } from './ValueRow';

interface ValueListProps {
  items: readonly HoldingListItem[];
}

function UpdateDateField() {
  const dispatch = useAppDispatch();
  return (
    <DateField
      label="As of"
      value={useAppSelector(selectBulkDate)}
      onChange={date => dispatch(bulkDateChanged(date))}
    />
  );
}

function getItemKey({ figures }: HoldingListItem): string {
  return figures.holding.id;
}

export const ValueList = memo(function ValueList({ items }: ValueListProps) {
  const contentStyle = useScreenContentStyle();
  const scrollingProps = useActiveRowScrolling(items);
  const renderItem = useCallback<ListRenderItem<HoldingListItem>>(
    ({ item }) => <ValueRow item={item} items={items} />,
    [items],
  );

  return (
    <FlatList
      testID="value-list"
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={UpdateDateField}
      contentContainerStyle={contentStyle}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      // Android cannot focus an input that is detached from its parent.
      removeClippedSubviews={false}
      {...scrollingProps}
    />
  );
});
