import { createStylesHook } from '../../styles/useTheme';
import { SIZE, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    padding: SPACING.xs,
    borderRadius: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  highlighted: { backgroundColor: colors.primary },
  month: { fontSize: 11, lineHeight: 14 },
}));
