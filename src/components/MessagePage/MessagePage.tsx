import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../styles/tokens';
import { useStyles } from './styles';

interface MessagePageProps {
  /** Usually a StatusMessage. */
  children: ReactNode;
  actions: ReactNode;
}

/** A full page with a centred message. Unlike Screen, it needs no navigator. */
export function MessagePage({ children, actions }: MessagePageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.page}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + SPACING.lg,
          paddingBottom: insets.bottom + SPACING.lg,
        },
      ]}>
      <View style={styles.message}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </ScrollView>
  );
}
