import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SIZE, SPACING } from '../../styles/tokens';
import { KeyboardAwareScrollView } from '../KeyboardAwareScrollView/KeyboardAwareScrollView';
import { useStyles } from './styles';

/** The padding of a screen's content, with room for the add button and toast. */
export function useScreenContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: insets.bottom + SIZE.addButton + SPACING.xxxl,
  };
}

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Scrolls with the content, from edge to edge. Usually a TintedSummary. */
  summary?: ReactNode;
}

/** Scrolls its children with the screen margin and a gap between them. */
export function ScreenScrollView({ children, summary }: ScreenScrollViewProps) {
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAwareScrollView>
      {summary}
      <View style={[styles.content, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
