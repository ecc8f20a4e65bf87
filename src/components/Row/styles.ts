import { createStylesHook } from '../../styles/useTheme';
import { BRAND } from '../../styles/theme';
import { RADIUS, SIZE, SPACING } from '../../styles/tokens';

export const THUMB_TRAVEL = 20;

export const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  icon: { width: 22, alignItems: 'center' },
  // A figure that would squeeze the title moves to its own line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figures: {
    marginLeft: 'auto',
    flexShrink: 1,
    alignItems: 'flex-end',
    gap: 2,
  },
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.switchTrackOn },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.white,
    boxShadow: cardShadow,
  },
  mark: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: RADIUS.pill },
  checkbox: { borderRadius: 6 },
  selectedMark: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
}));
