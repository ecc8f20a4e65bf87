import { StyleSheet, View } from 'react-native';
import type { Goal } from '../../domain/figures/goal';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Badge } from '../Badge/Badge';
import { ProgressBar } from '../ProgressBar/ProgressBar';

export function describeGoalProgress({ isReached, percent }: Goal): string {
  return isReached ? 'Reached' : `${percent}%`;
}

/** A slim goal bar with its percentage, or "Reached", beside it. */
export function GoalProgress({ goal }: { goal: Goal }) {
  const text = describeGoalProgress(goal);
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label="Goal" fraction={goal.percent / 100} height={6} />
      </View>
      {goal.isReached ? (
        <Badge label={text} tone="positive" />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
