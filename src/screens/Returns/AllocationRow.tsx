import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/ColorDot/ColorDot';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../styles/tokens';
import type { AllocationSlice } from './allocationSlices';
import { FigureLine } from './FigureLine';

export function AllocationRow({ slice }: { slice: AllocationSlice }) {
  const { formatMoney, formatPercent } = useFormatters();
  const percent = formatPercent(slice.percent);
  const value = formatMoney(slice.value);
  return (
    <View
      accessible
      aria-label={`${slice.name}, ${percent}, ${value}`}
      style={styles.row}>
      <ColorDot color={slice.color} />
      <View style={styles.text}>
        <FigureLine title={slice.name} note={percent} figure={value} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  text: { flex: 1 },
});
