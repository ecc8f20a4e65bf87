import { StyleSheet } from 'react-native';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/tokens';

export const styles = StyleSheet.create({
  hero: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xxl,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  headline: { marginTop: SPACING.lg },
  points: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.lg,
  },
  compactPoints: { gap: 0, paddingVertical: SPACING.xs },
  form: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  startButton: { marginTop: SPACING.sm },
});
