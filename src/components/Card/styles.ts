import { createStylesHook } from '../../styles/useTheme';
import { RADIUS, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    boxShadow: cardShadow,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  rows: { paddingHorizontal: SPACING.lg, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
  groupLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  groupLabelText: { flexShrink: 1 },
  segment: { backgroundColor: colors.surface, paddingHorizontal: SPACING.lg },
  firstSegment: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    paddingTop: 2,
  },
  lastSegment: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: 2,
  },
}));
