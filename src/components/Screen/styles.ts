import { createStylesHook } from '../../styles/useTheme';
import { SCREEN_MARGIN, SIZE, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  headerTitle: { flex: 1 },
  headerSlot: { width: SIZE.touchTarget, height: SIZE.touchTarget },
  content: { flexGrow: 1, gap: SPACING.lg },
  floatingBar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.lg,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
