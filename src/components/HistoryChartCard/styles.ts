import { SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';

/** The padding that chart-kit leaves around a plot without axis labels. */
export const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };
export const PLOT_HEIGHT = 120;
export const VALUE_AXIS_WIDTH = 50;
export const DATE_LABEL_WIDTH = 54;

const AXIS_LABEL_HEIGHT = 16;

export const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  // Covers the header instead of replacing it, so the plot never moves under the finger.
  readout: {
    position: 'absolute',
    top: -SPACING.sm,
    left: 0,
    right: 0,
    minHeight: '100%',
    backgroundColor: colors.surface,
  },
  headerLayer: { zIndex: 1 },
  legend: { flexDirection: 'row', gap: SPACING.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: {
    width: 5,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.chartSecondary,
  },
  plot: { height: PLOT_HEIGHT, marginTop: SPACING.xs },
  canvas: {
    position: 'absolute',
    top: -PLOT_INSETS.top,
    left: -PLOT_INSETS.left,
    pointerEvents: 'none',
  },
  valueAxis: {
    position: 'absolute',
    top: -AXIS_LABEL_HEIGHT / 2,
    bottom: -AXIS_LABEL_HEIGHT / 2,
    right: 0,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  dateAxis: { height: AXIS_LABEL_HEIGHT, marginTop: SPACING.sm },
  axisLabel: { fontSize: 11, lineHeight: AXIS_LABEL_HEIGHT },
  dateLabel: { position: 'absolute', width: DATE_LABEL_WIDTH },
}));
