import { memo } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Row/Row';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import {
  calculateAnnualRate,
  toPercent,
} from '../../domain/returns/annualRate';
import type { YearGrowth } from '../../domain/returns/growth';
import { useFormatters } from '../../hooks/useFormatters';
import { getSignColor } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';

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
  const texts = {
    title: isCurrentYear ? `${year} so far` : String(year),
    amount: formatSignedMoney(periodGain),
    detail: percent === null ? undefined : formatSignedPercent(percent),
  };

  return (
    <Row
      {...texts}
      amountColor={getSignColor(periodGain)}
      subtitle={
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              periodGain < 0n && styles.lossBar,
              { width: `${relativeSize * 100}%` },
            ]}
          />
        </View>
      }
    />
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  // A fixed width keeps the bars comparable beside amounts of any length.
  track: {
    width: 120,
    maxWidth: '100%',
    marginVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.chart },
  lossBar: { backgroundColor: colors.negative },
}));
