import { RADIUS, SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  amount: { marginLeft: 'auto' },
}));
