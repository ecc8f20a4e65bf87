import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../styles/tokens';
import { TONE_COLORS, type Tone } from '../../styles/tones';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'circle-info',
  positive: 'circle-check',
  negative: 'circle-exclamation',
  warning: 'triangle-exclamation',
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Pill buttons under the text. */
  actions?: ReactNode;
}

export function Notice({
  tone = 'warning',
  title,
  message,
  icon = TONE_ICONS[tone],
  actions,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(tone === 'negative' ? (title ?? message) : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={foreground} />
      </View>
      <View style={styles.body}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText color={foreground}>{message}</AppText>
        )}
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
  },
  icon: { paddingTop: 3 },
  body: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
