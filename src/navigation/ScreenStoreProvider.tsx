import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { Provider, useStore } from 'react-redux';

/** Shorter than the time it takes to start a back swipe after a save. */
const COVERED_SCREEN_DELAY_MS = 300;

/**
 * Notifies a covered screen of store changes after a delay, or when it gains
 * focus, so that its figures are not recomputed while a save is being shown.
 */
export function ScreenStoreProvider({ children }: PropsWithChildren) {
  const appStore = useStore();
  const navigation = useNavigation();

  const screenStore = useMemo(() => {
    function subscribe(listener: () => void) {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function handleChange() {
        clearTimeout(timer);
        if (navigation.isFocused()) {
          listener();
        } else {
          timer = setTimeout(listener, COVERED_SCREEN_DELAY_MS);
        }
      }

      const unsubscribeFromStore = appStore.subscribe(handleChange);
      const unsubscribeFromFocus = navigation.addListener(
        'focus',
        handleChange,
      );
      return () => {
        clearTimeout(timer);
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    }
    return { ...appStore, subscribe };
  }, [appStore, navigation]);

  return <Provider store={screenStore}>{children}</Provider>;
}
