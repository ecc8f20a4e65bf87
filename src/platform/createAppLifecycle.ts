import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/Services';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'unknown' && state !== 'extension') {
          listener(state);
        }
      });
      return () => subscription.remove();
    },
  };
}
