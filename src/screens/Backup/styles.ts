import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../../styles/tokens';

export const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1 },
  // As tall as the button that it replaces, so the rows below do not move.
  progress: {
    minHeight: SIZE.control,
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
