import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Sends Android's back button to `onBack` instead of the covered screens. */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
