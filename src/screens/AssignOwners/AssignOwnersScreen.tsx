import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import { useDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import { formatCount } from '../../domain/formatting/textFormatters';
import {
  getAssignedOwnerId,
  listReassignedHoldings,
  planOwnerAssignment,
  type OwnerAssignments,
} from '../../domain/people/personEdits';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectOpenHoldingItems } from '../../store/figures/selectOpenHoldingItems';
import { commitEdit } from '../../store/household/commitEdit';
import { selectHousehold } from '../../store/selectors';
import { AssignmentRow } from './AssignmentRow';

export function AssignOwnersScreen({
  navigation,
}: ScreenProps<'AssignOwners'>) {
  const dispatch = useAppDispatch();
  const contentStyle = useScreenContentStyle();
  const household = useAppSelector(selectHousehold);
  const items = useAppSelector(state => selectOpenHoldingItems(state, {}));
  const [assignments, setAssignments] = useState<OwnerAssignments>({});
  const changeCount = listReassignedHoldings(household, assignments).length;
  const { discardSheet, allowLeaving } = useDiscardGuard(changeCount > 0);

  const handleChange = useCallback(
    (holdingId: string, ownerPersonId: string | null) =>
      setAssignments(current => ({ ...current, [holdingId]: ownerPersonId })),
    [],
  );

  async function handleSave() {
    const isSaved = await dispatch(
      commitEdit(current => planOwnerAssignment(current, assignments), {
        message: `${formatCount(changeCount, 'owner')} changed`,
        canUndo: true,
      }),
    );
    if (isSaved) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Assign owners" backButton="close" />}
      footer={
        <Button
          label={
            changeCount === 0
              ? 'Done'
              : `Save ${formatCount(changeCount, 'change')}`
          }
          onPress={handleSave}
        />
      }
      sheet={discardSheet}>
      <FlatList
        data={items}
        extraData={assignments}
        keyExtractor={({ figures }) => figures.holding.id}
        initialNumToRender={7}
        windowSize={7}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <AppText color="textSecondary">
            Tap who each holding belongs to. Joint is for what you own together.
          </AppText>
        }
        renderItem={({ item }) => (
          <AssignmentRow
            item={item}
            ownerPersonId={getAssignedOwnerId(
              item.figures.holding,
              assignments,
            )}
            onChange={handleChange}
          />
        )}
      />
    </Screen>
  );
}
