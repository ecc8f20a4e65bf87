import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADLINE_FONT_SCALE, SPACING } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { useStyles } from './styles';

export interface ScreenHeaderProps {
  title: string;
  /** Editors use `close`; `none` is for a step that cannot be left. */
  backButton?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onBack?: () => void;
  /** One IconButton on the right. */
  action?: ReactNode;
  buttonVariant?: 'filled' | 'header';
}

export function ScreenHeader({
  title,
  backButton = 'back',
  onBack,
  action,
  buttonVariant,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isClose = backButton === 'close';

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <View style={styles.headerSlot}>
        {backButton !== 'none' && (
          <IconButton
            icon={isClose ? 'xmark' : 'chevron-left'}
            label={isClose ? 'Close' : 'Back'}
            variant={buttonVariant}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="title"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        style={styles.headerTitle}>
        {title}
      </AppText>
      <View style={styles.headerSlot}>{action}</View>
    </View>
  );
}
