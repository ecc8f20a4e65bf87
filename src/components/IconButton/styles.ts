import { createStylesHook } from '../../styles/useTheme';
import { RADIUS, SIZE } from '../../styles/tokens';

export const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.fill },
  header: { backgroundColor: colors.headerFill },
  plain: {},
}));
