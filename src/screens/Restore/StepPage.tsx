import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';

interface StepPageProps {
  children: ReactNode;
  footer?: ReactNode;
  canGoBack?: boolean;
}

export function StepPage({
  children,
  footer,
  canGoBack = true,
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
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
