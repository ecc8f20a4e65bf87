import { createStylesHook } from '../../styles/useTheme';
import { RADIUS, SIZE, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  block: {
    flexGrow: 1,
    minHeight: SIZE.control,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.md,
  },
  pill: {
    minHeight: 36,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 14,
    gap: 6,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  subtle: { backgroundColor: colors.fill },
  destructive: { backgroundColor: colors.negative },
  text: { minHeight: SIZE.touchTarget },
  destructiveText: { minHeight: SIZE.touchTarget },
}));
