import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  lockPage: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  lockMessage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
}));
