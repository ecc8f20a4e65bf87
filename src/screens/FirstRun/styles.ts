import { StyleSheet } from 'react-native';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/tokens';

export const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xxxl,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  headline: { marginTop: SPACING.lg },
  points: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.lg,
  },
  form: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  startButton: { marginTop: SPACING.sm },
});
