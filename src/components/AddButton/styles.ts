import { createStylesHook } from '../../styles/useTheme';
import { SIZE } from '../../styles/tokens';

export const useStyles = createStylesHook(({ floatingShadow }) => ({
  button: { borderRadius: SIZE.addButton / 2, boxShadow: floatingShadow },
  circle: {
    width: SIZE.addButton,
    height: SIZE.addButton,
    borderRadius: SIZE.addButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
