import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { toDayNumber } from '../../domain/dates/calendarDate';
import type { ChartPoint } from '../../domain/figures/chartPoints';
import { centsToNumber } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { DateAxisLabels, ValueAxisLabels } from './AxisLabels';
import {
  calculateValueTicks,
  findNearestDateIndex,
  type DateRange,
} from './chartAxes';
import { ChartLines } from './ChartLines';
import { useStyles, VALUE_AXIS_WIDTH } from './styles';

/** A finger that moves sooner is swiping or scrolling. */
const SCRUB_DELAY_MS = 250;

interface ChartPlotProps {
  points: readonly ChartPoint[];
  range: DateRange;
  hasBaseline: boolean;
  /** The accessibility label. */
  label: string;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

export function ChartPlot({
  points,
  range,
  hasBaseline,
  label,
  selectedIndex,
  onSelect,
}: ChartPlotProps) {
  const styles = useStyles();
  const { areAmountsHidden } = useFormatters();
  const contentWidth =
    useSafeAreaFrame().width - 2 * (SCREEN_MARGIN + SPACING.lg);
  const plotWidth =
    contentWidth - (areAmountsHidden ? SPACING.xs : VALUE_AXIS_WIDTH);

  const rows = useMemo(
    () =>
      points.map(point => ({
        day: toDayNumber(point.date),
        total: centsToNumber(point.total),
        baseline: centsToNumber(point.totalExcludingGain),
      })),
    [points],
  );
  const valueTicks = useMemo(
    () =>
      calculateValueTicks(
        rows.flatMap(({ total, baseline }) =>
          hasBaseline ? [total, baseline] : [total],
        ),
      ),
    [rows, hasBaseline],
  );

  function selectPointAt({ x }: { x: number }) {
    const dates = points.map(({ date }) => date);
    onSelect(findNearestDateIndex(dates, range, x / plotWidth));
  }

  const scrubGesture = Gesture.Pan()
    .withTestId('chart-scrub')
    .activateAfterLongPress(SCRUB_DELAY_MS)
    .runOnJS(true)
    .onStart(selectPointAt)
    .onUpdate(selectPointAt)
    .onFinalize(() => onSelect(null));

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View accessible role="img" aria-label={label} collapsable={false}>
        <View style={styles.plot}>
          <ChartLines
            rows={rows}
            valueTicks={valueTicks}
            plotWidth={plotWidth}
            hasBaseline={hasBaseline}
            selectedIndex={selectedIndex}
          />
          {!areAmountsHidden && <ValueAxisLabels ticks={valueTicks} />}
        </View>
        <DateAxisLabels range={range} plotWidth={plotWidth} />
      </View>
    </GestureDetector>
  );
}
