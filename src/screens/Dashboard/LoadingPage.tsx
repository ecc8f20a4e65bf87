import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { RADIUS, SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';
import { PageFrame } from './PageFrame';

/** The outline of a page, with no figure that could be mistaken for a real one. */
export function LoadingPage() {
  const styles = useStyles();
  return (
    <PageFrame
      headline={
        <View
          accessible
          role="progressbar"
          aria-label="Loading your figures"
          style={styles.headline}>
          <View style={[styles.bar, styles.label]} />
          <View style={[styles.bar, styles.total]} />
          <View style={[styles.bar, styles.change]} />
        </View>
      }>
      <View style={styles.metrics}>
        <Card style={styles.metric} />
        <Card style={styles.metric} />
      </View>
      <Card style={styles.chart} />
    </PageFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  headline: { height: 118, gap: SPACING.md },
  bar: { borderRadius: RADIUS.card, backgroundColor: colors.headerFill },
  label: { width: 84, height: 18 },
  total: { width: 210, height: 40 },
  change: { width: 160, height: 30 },
  metrics: { flexDirection: 'row', gap: SPACING.md },
  metric: { flex: 1, height: 86 },
  chart: { height: 268 },
}));
