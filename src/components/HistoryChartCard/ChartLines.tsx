import { memo } from 'react';
import { View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../styles/useTheme';
import { PLOT_HEIGHT, PLOT_INSETS, useStyles } from './styles';

type PlotRow = { day: number; total: number; baseline: number };

interface ChartLinesProps {
  rows: PlotRow[];
  valueTicks: readonly number[];
  plotWidth: number;
  hasBaseline: boolean;
  /** Null marks the last row, without a crosshair. */
  selectedIndex: number | null;
}

const formatEmptyLabel = () => '';

function PointMarker({ x, y }: { x: number; y: number }) {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={10} fill={colors.chart} opacity={0.16} />
      <Circle
        cx={x}
        cy={y}
        r={4.5}
        fill={colors.surface}
        stroke={colors.chart}
        strokeWidth={2.5}
      />
    </>
  );
}

/**
 * Draws the grid, the lines and the marker. The library's labels are off: it
 * has no right-hand axis, and it labels dates only at data points.
 */
function ChartLinesContent({
  rows,
  valueTicks,
  plotWidth,
  hasBaseline,
  selectedIndex,
}: ChartLinesProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const baselineSeries: LineChartSeries<PlotRow> = {
    yKey: 'baseline',
    color: colors.chartSecondary,
    strokeWidth: 1.5,
    strokeDasharray: [4, 4],
  };
  const totalSeries: LineChartSeries<PlotRow> = {
    yKey: 'total',
    color: colors.chart,
    strokeWidth: 2.5,
    area: true,
    areaFill: { fromOpacity: 0.24, toOpacity: 0.01 },
  };

  return (
    <View aria-hidden style={styles.canvas}>
      <LineChart
        data={rows}
        xKey="day"
        series={hasBaseline ? [baselineSeries, totalSeries] : [totalSeries]}
        width={PLOT_INSETS.left + plotWidth + PLOT_INSETS.right}
        height={PLOT_INSETS.top + PLOT_HEIGHT + PLOT_INSETS.bottom}
        theme={{ background: 'transparent', plotBackground: 'transparent' }}
        curve="monotone"
        yDomain={[Math.min(...valueTicks), Math.max(...valueTicks)]}
        referenceLines={valueTicks.map(y => ({ y, color: colors.border }))}
        selectedIndex={selectedIndex ?? rows.length - 1}
        crosshair={selectedIndex !== null && { color: colors.textSecondary }}
        renderActiveDot={({ seriesKey, x, y }) =>
          seriesKey === totalSeries.yKey && <PointMarker x={x} y={y} />
        }
        showDots={false}
        legend={false}
        tooltip={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatXLabel={formatEmptyLabel}
        formatYLabel={formatEmptyLabel}
        accessibilityLabel=""
      />
    </View>
  );
}

export const ChartLines = memo(ChartLinesContent);
