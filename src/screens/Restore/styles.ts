import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/tokens';

export const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  headings: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  name: { flex: 1 },
  count: { width: '29%', textAlign: 'right' },
});
