import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Card } from '../../components/Card/Card';
import {
  describeGoalProgress,
  GoalProgress,
} from '../../components/GoalProgress/GoalProgress';
import { Icon } from '../../components/Icon/Icon';
import { describeRow, RowContent } from '../../components/Row/RowContent';
import { Touchable } from '../../components/Touchable/Touchable';
import type { SavedView } from '../../domain/household/entities';
import { describeViewFilter } from '../../domain/views/describeViewFilter';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectGoal, selectSummary } from '../../store/figures/figureSelectors';
import { selectAccounts, selectPeople } from '../../store/selectors';
import { styles } from './styles';

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

interface ViewCardProps {
  view: SavedView;
  canMoveUp: boolean;
  canMoveDown: boolean;
  /** Called by the screen reader's actions, which stand in for dragging. */
  onMove: (offset: -1 | 1) => void;
  onPress: () => void;
}

export function ViewCard({
  view,
  canMoveUp,
  canMoveDown,
  onMove,
  onPress,
}: ViewCardProps) {
  const startDrag = useReorderableDrag();
  const { formatMoney } = useFormatters();
  const people = useAppSelector(selectPeople);
  const accounts = useAppSelector(selectAccounts);
  const scope = { viewId: view.id };
  const { total } = useAppSelector(state => selectSummary(state, scope));
  const goal = useAppSelector(state => selectGoal(state, scope));
  const content = {
    title: view.name,
    subtitle: describeViewFilter(view, people, accounts),
    amount: formatMoney(total),
  };

  return (
    <View style={styles.cell}>
      <Card style={styles.card}>
        <Pressable
          aria-hidden
          focusable={false}
          testID="drag-handle"
          onPressIn={startDrag}
          style={styles.dragHandle}>
          <Icon name="grip-lines" size={14} color="textSecondary" />
        </Pressable>
        <Touchable
          aria-label={describeRow({
            ...content,
            detail: goal ? `Goal: ${describeGoalProgress(goal)}` : undefined,
          })}
          accessibilityActions={[
            ...(canMoveUp ? [MOVE_UP] : []),
            ...(canMoveDown ? [MOVE_DOWN] : []),
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === MOVE_UP.name ? -1 : 1)
          }
          onPress={onPress}
          onLongPress={startDrag}
          style={styles.body}>
          <View style={styles.summary}>
            <RowContent {...content} />
          </View>
          {goal && <GoalProgress goal={goal} />}
        </Touchable>
      </Card>
    </View>
  );
}
