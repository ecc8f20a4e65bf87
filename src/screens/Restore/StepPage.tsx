import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { styles } from './styles';

interface StepPageProps {
  children: ReactNode;
  footer?: ReactNode;
  canGoBack?: boolean;
  /** For a step that is only a message. */
  isCentered?: boolean;
}

export function StepPage({
  children,
  footer,
  canGoBack = true,
  isCentered = false,
}: StepPageProps) {
  return (
    <Screen
      header={
        <ScreenHeader
          title="Restore"
          backButton={canGoBack ? 'back' : 'none'}
        />
      }
      footer={footer}>
      <ScreenScrollView>
        {isCentered ? (
          <View style={styles.centered}>{children}</View>
        ) : (
          children
        )}
      </ScreenScrollView>
    </Screen>
  );
}
