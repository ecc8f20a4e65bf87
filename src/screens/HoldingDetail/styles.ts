import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens';

export const styles = StyleSheet.create({
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  shrink: { flexShrink: 1 },
  buttons: { gap: SPACING.sm },
});
