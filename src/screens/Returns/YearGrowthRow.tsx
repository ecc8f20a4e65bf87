import { memo } from 'react';
import { View } from 'react-native';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import {
  calculateAnnualRate,
  toPercent,
} from '../../domain/returns/annualRate';
import type { YearGrowth } from '../../domain/returns/growth';
import { useFormatters } from '../../hooks/useFormatters';
import { getSignColor } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';
import { FigureLine } from './FigureLine';

interface YearGrowthRowProps {
  growth: YearGrowth;
  holdings: readonly HoldingFigures[];
  isCurrentYear: boolean;
}

export const YearGrowthRow = memo(function YearGrowthRowContent({
  growth: { year, period, periodGain, relativeSize },
  holdings,
  isCurrentYear,
}: YearGrowthRowProps) {
  const styles = useStyles();
  const { formatSignedMoney, formatSignedPercent } = useFormatters();
  // Solved here, so that collapsed years cost no time.
  const percent = toPercent(calculateAnnualRate(holdings, period));
  const title = isCurrentYear ? `${year} so far` : String(year);
  const note = percent === null ? undefined : formatSignedPercent(percent);
  const figure = formatSignedMoney(periodGain);

  return (
    <View
      accessible
      aria-label={[title, figure, note].filter(Boolean).join(', ')}
      style={styles.row}>
      <FigureLine
        title={title}
        note={note}
        figure={figure}
        figureColor={getSignColor(periodGain)}
      />
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            periodGain < 0n && styles.lossBar,
            { width: `${relativeSize * 100}%` },
          ]}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.chart },
  lossBar: { backgroundColor: colors.negative },
}));
