import { RADIUS, SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  swatchCell: { width: '25%', alignItems: 'center' },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
