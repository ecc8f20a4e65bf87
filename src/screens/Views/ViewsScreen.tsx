import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { AddButton } from '../../components/AddButton/AddButton';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import {
  ScreenScrollView,
  useScreenContentStyle,
} from '../../components/Screen/ScreenScrollView';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import type { SavedView } from '../../domain/household/entities';
import { planViewMove } from '../../domain/views/viewEdits';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { commitEdit } from '../../store/household/commitEdit';
import { selectViews } from '../../store/selectors';
import { styles } from './styles';
import { ViewCard } from './ViewCard';

export function ViewsScreen({ navigation }: ScreenProps<'Views'>) {
  const dispatch = useAppDispatch();
  const contentStyle = useScreenContentStyle();
  const savedViews = useAppSelector(selectViews);
  // Shown while a move is written, so that the dropped card does not jump back.
  const [pendingViews, setPendingViews] = useState<SavedView[] | null>(null);
  const views = useMemo(
    () => pendingViews ?? [...savedViews],
    [pendingViews, savedViews],
  );
  // Taps and the horizontal back gesture must not activate the drag.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);
  const openEditor = (viewId?: string) =>
    navigation.navigate('ViewEditor', { viewId });

  async function handleReorder({ from, to }: ReorderableListReorderEvent) {
    const view = views[from];
    if (!view) {
      return;
    }
    setPendingViews(reorderItems(views, from, to));
    const isSaved = await dispatch(
      commitEdit(household =>
        planViewMove(household, { viewId: view.id, toIndex: to }),
      ),
    );
    setPendingViews(null);
    if (isSaved) {
      AccessibilityInfo.announceForAccessibility(
        `${view.name} is now view ${to + 1} of ${views.length}`,
      );
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Views" />}
      floatingButton={
        views.length > 0 && <AddButton label="Add view" onPress={openEditor} />
      }>
      {views.length === 0 ? (
        <ScreenScrollView>
          <Card>
            <StatusMessage
              icon="layer-group"
              title="A page for each person or goal"
              message="A view filters the whole dashboard to the people and accounts you choose. Give it a target to follow your progress.">
              <Button label="Add view" onPress={openEditor} />
            </StatusMessage>
          </Card>
        </ScreenScrollView>
      ) : (
        <ReorderableList
          data={views}
          keyExtractor={view => view.id}
          panGesture={panGesture}
          contentContainerStyle={contentStyle}
          onReorder={handleReorder}
          ListHeaderComponent={
            <AppText color="textSecondary" style={styles.introduction}>
              Each view is a page of your dashboard.
              {views.length > 1 && ' Drag to change their order.'}
            </AppText>
          }
          renderItem={({ item, index }) => (
            <ViewCard
              view={item}
              canMoveUp={index > 0}
              canMoveDown={index < views.length - 1}
              onMove={offset =>
                handleReorder({ from: index, to: index + offset })
              }
              onPress={() => openEditor(item.id)}
            />
          )}
        />
      )}
    </Screen>
  );
}
