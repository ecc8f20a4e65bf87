import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../../styles/tokens';

export const styles = StyleSheet.create({
  introduction: { marginBottom: SPACING.md },
  // The list measures cells without their margins, so the gap is padding.
  cell: { paddingBottom: SPACING.md },
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  dragHandle: { width: SIZE.touchTarget, alignItems: 'center', paddingTop: 28 },
  body: {
    flex: 1,
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingRight: SPACING.lg,
  },
  summary: { flexDirection: 'row' },
});
