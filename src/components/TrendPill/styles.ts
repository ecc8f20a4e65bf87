import { createStylesHook } from '../../styles/useTheme';
import { RADIUS, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
