import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/tokens';
import { TONE_COLORS, type Tone } from '../../styles/tones';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../AppText/AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
});
