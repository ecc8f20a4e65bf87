import { RADIUS, SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  headingRow: { flexDirection: 'row', backgroundColor: colors.positiveTint },
  tableRow: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tableCell: { flex: 1, padding: SPACING.sm },
  listHeader: { gap: SPACING.lg },
  fileRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  count: { flexGrow: 1 },
  question: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  inlineAction: { alignSelf: 'flex-start' },
}));
