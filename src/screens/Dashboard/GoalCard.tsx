import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import type { Goal } from '../../domain/figures/goal';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectGoal } from '../../store/figures/figureSelectors';
import { SPACING } from '../../styles/tokens';

function GoalRemainder({ goal }: { goal: Goal }) {
  const { formatMoney, formatMonthAndYear } = useFormatters();
  const { remainingAmount, monthlyAmount, targetDate, isOverdue } = goal;
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {`${formatMoney(remainingAmount)} to go`}
      </AppText>
      {isOverdue && (
        <AppText variant="captionStrong" color="warning">
          Target date passed
        </AppText>
      )}
      {monthlyAmount !== null && targetDate !== null && (
        <AppText variant="caption" color="textSecondary">
          <AppText variant="captionStrong">
            {`${formatMoney(monthlyAmount)} a month`}
          </AppText>
          {` until ${formatMonthAndYear(targetDate)}`}
        </AppText>
      )}
    </View>
  );
}

/** Renders nothing for a view without a target. */
export function GoalCard({ viewId }: { viewId: string | undefined }) {
  const { formatMoney } = useFormatters();
  const goal = useAppSelector(state => selectGoal(state, { viewId }));
  if (!goal) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="button">
          {`Goal · ${formatMoney(goal.targetAmount)}`}
        </AppText>
        {goal.isReached ? (
          <Badge label="Reached" tone="positive" />
        ) : (
          <AppText variant="heading">{`${goal.percent}%`}</AppText>
        )}
      </View>
      <ProgressBar label="Goal" fraction={goal.percent / 100} />
      {!goal.isReached && <GoalRemainder goal={goal} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
