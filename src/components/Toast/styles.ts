import { createStylesHook } from '../../styles/useTheme';
import { BRAND } from '../../styles/theme';
import { RADIUS, SIZE, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  toast: {
    flex: 1,
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.toast,
    boxShadow: floatingShadow,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    color: BRAND.white,
  },
  undoButton: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  undoLabel: { color: BRAND.mint },
}));
