import { createStylesHook } from '../../styles/useTheme';
import { BRAND } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initial: { color: BRAND.ink },
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  headerChip: { backgroundColor: colors.headerFill },
  chipLabel: { flexShrink: 1 },
}));
