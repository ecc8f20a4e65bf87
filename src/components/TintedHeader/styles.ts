import type { AccountType } from '../../domain/household/entities';
import { ACCOUNT_TYPE_TINTS, applyOpacity } from '../../styles/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { createStylesHook, useTheme } from '../../styles/useTheme';

export function useTintStyle(accountType: AccountType) {
  const opacity = useTheme().scheme === 'dark' ? 0.24 : 0.22;
  return {
    backgroundColor: applyOpacity(ACCOUNT_TYPE_TINTS[accountType], opacity),
  };
}

export const useStyles = createStylesHook(() => ({
  container: { marginBottom: SPACING.sm },
  // Fills the gap that opens above the summary when iOS bounces the scroll view.
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    height: 600,
  },
  summary: {
    gap: 2,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', right: -SPACING.lg, top: SPACING.sm },
}));
