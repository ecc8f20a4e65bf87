import { createStylesHook } from '../../styles/useTheme';
import { RADIUS, SIZE } from '../../styles/tokens';

const INSET = 3;

export const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  touchArea: { flex: 1, minHeight: SIZE.touchTarget, padding: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.control - INSET,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: cardShadow },
}));
