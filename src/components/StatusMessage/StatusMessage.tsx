import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import type { Tone } from '../../styles/tones';
import { AppText } from '../AppText/AppText';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';

interface StatusMessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the round icon. */
  illustration?: ReactNode;
  /** Buttons or a progress bar under the text. */
  children?: ReactNode;
}

/** A centred empty, busy, success or error state. Put it in a Card or on a page. */
export function StatusMessage({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: StatusMessageProps) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration ??
          (icon && (
            <IconTile icon={icon} tone={tone} size={64} shape="circle" />
          ))}
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  picture: { alignItems: 'center', marginBottom: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
