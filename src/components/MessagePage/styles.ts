import { createStylesHook } from '../../styles/useTheme';
import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.xxl, paddingHorizontal: SCREEN_MARGIN },
  message: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  actions: { gap: SPACING.sm },
}));
