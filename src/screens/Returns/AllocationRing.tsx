import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { AppText } from '../../components/AppText/AppText';
import { centsToNumber, type Cents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import type { AllocationSlice } from './allocationSlices';

const RING_SIZE = 190;
const SPOKEN_SLICE_COUNT = 3;
/** The label has to fit inside the ring; the rows repeat it at full scale. */
const MAX_LABEL_SCALE = 1.2;

interface AllocationRingProps {
  slices: readonly AllocationSlice[];
  assets: Cents;
}

export function AllocationRing({ slices, assets }: AllocationRingProps) {
  const { colors } = useTheme();
  const { formatCompactMoney, formatMoney, formatPercent } = useFormatters();
  const largestShares = slices
    .slice(0, SPOKEN_SLICE_COUNT)
    .map(({ name, percent }) => `${name} ${formatPercent(percent)}`)
    .join(', ');

  return (
    <View style={styles.centered}>
      <DonutChart
        accessibilityLabel={`Allocation chart. You own ${formatMoney(assets)}. Largest shares: ${largestShares}.`}
        data={slices.map(({ name, color, value }) => ({
          name,
          color,
          value: centsToNumber(value),
        }))}
        valueKey="value"
        width={RING_SIZE}
        height={RING_SIZE}
        innerRadiusRatio={0.76}
        legend={false}
        sliceSeparator={
          slices.length > 1 && { color: colors.surface, width: 2, opacity: 1 }
        }
        theme={{ background: colors.surface }}
        centerLabel={
          <>
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              You own
            </AppText>
            <AppText variant="heading" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {formatCompactMoney(centsToNumber(assets))}
            </AppText>
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
