import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../styles/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. Without it, the bar shows activity of unknown length. */
  fraction?: number;
  /** The accessibility label. */
  label: string;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  height = 10,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={
        fraction === undefined ? undefined : Math.round(fraction * 100)
      }>
      <Bar
        progress={fraction}
        indeterminate={fraction === undefined}
        animated={!isMotionReduced}
        useNativeDriver
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors.chart}
        unfilledColor={colors.fill}
      />
    </View>
  );
}
