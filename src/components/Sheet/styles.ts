import { createStylesHook } from '../../styles/useTheme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    gap: SPACING.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.xs },
  scrollView: { flexGrow: 0 },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
}));
