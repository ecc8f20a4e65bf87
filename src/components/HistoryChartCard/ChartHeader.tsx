import { View } from 'react-native';
import type { ChartPoint } from '../../domain/figures/chartPoints';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../AppText/AppText';
import { ColorDot } from '../ColorDot/ColorDot';
import { useStyles } from './styles';

interface ChartHeaderProps {
  /** Null when there is no dashed line. */
  baselineLabel: string | null;
  /** The point under the finger. */
  selectedPoint: ChartPoint | undefined;
}

export function ChartHeader({
  baselineLabel,
  selectedPoint,
}: ChartHeaderProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatMoney, formatDate } = useFormatters();

  return (
    <View style={[styles.header, styles.headerLayer]}>
      <AppText role="heading" variant="button">
        Over time
      </AppText>
      {baselineLabel !== null && (
        <View aria-hidden style={styles.legend}>
          <View style={styles.legendItem}>
            <ColorDot color={colors.chart} />
            <AppText variant="caption" color="textSecondary">
              Value
            </AppText>
          </View>
          <View style={styles.legendItem}>
            <View style={styles.dashes}>
              <View style={styles.dash} />
              <View style={styles.dash} />
            </View>
            <AppText variant="caption" color="textSecondary">
              {baselineLabel}
            </AppText>
          </View>
        </View>
      )}
      {selectedPoint && (
        <View style={styles.readout}>
          <View style={styles.header}>
            <AppText variant="button">
              {formatMoney(selectedPoint.total)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatDate(selectedPoint.date)}
            </AppText>
          </View>
          {baselineLabel !== null && (
            <AppText variant="caption" color="textSecondary">
              {`${baselineLabel} ${formatMoney(selectedPoint.totalExcludingGain)}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
