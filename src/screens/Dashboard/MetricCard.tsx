import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Touchable } from '../../components/Touchable/Touchable';
import { SCREEN_MARGIN, SPACING, TYPOGRAPHY } from '../../styles/tokens';

const MIN_FONT_SIZE = 15;
const MAX_FONT_SIZE = TYPOGRAPHY.heading.fontSize;
const MIN_CARD_WIDTH = 132;
const CARD_PADDING = 2 * SPACING.lg;
/** The average width of a bold figure's character, relative to the font size. */
const CHARACTER_WIDTH = 0.56;

/** Shrinks `values` to fit two cards side by side, and stacks them past that. */
export function useMetricLayout(values: readonly string[]) {
  const cardWidth =
    (useSafeAreaFrame().width - 2 * SCREEN_MARGIN - SPACING.md) / 2;
  const relativeWidth =
    Math.max(...values.map(value => value.length)) * CHARACTER_WIDTH;
  const fittingSize = Math.floor((cardWidth - CARD_PADDING) / relativeWidth);
  const fontSize =
    fittingSize < MIN_FONT_SIZE
      ? MAX_FONT_SIZE
      : Math.min(MAX_FONT_SIZE, fittingSize);
  return {
    fontSize,
    minCardWidth: Math.max(
      MIN_CARD_WIDTH,
      relativeWidth * fontSize + CARD_PADDING,
    ),
  };
}

interface MetricCardProps {
  label: string;
  value: string;
  fontSize: number;
  /** Shown opposite `label`. */
  accessory: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
}

export function MetricCard({
  label,
  value,
  fontSize,
  accessory,
  accessibilityLabel,
  onPress,
}: MetricCardProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Opens Returns"
      onPress={onPress}
      style={styles.touchArea}>
      <Card style={styles.card}>
        <View style={styles.labelRow}>
          <AppText color="textSecondary">{label}</AppText>
          {accessory}
        </View>
        <AppText variant="heading" style={{ fontSize }}>
          {value}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 6 },
  labelRow: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
