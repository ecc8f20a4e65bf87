import { useNavigationState } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

/** Wraps `store` so that notifications can be held back and sent later. */
function createPausableStore(store: Store) {
  const listeners = new Set<() => void>();
  let isPaused = false;

  return {
    ...store,
    subscribe(listener: () => void) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => !isPaused && listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setIsPaused(shouldPause: boolean) {
      isPaused = shouldPause;
      if (!isPaused) {
        listeners.forEach(listener => listener());
      }
    },
  };
}

interface ScreenStoreProviderProps {
  routeKey: string;
  children: ReactNode;
}

/**
 * Keeps a save from recomputing the figures of screens that are out of sight.
 * The screen under the top one stays current, because a back swipe reveals it.
 */
export function ScreenStoreProvider({
  routeKey,
  children,
}: ScreenStoreProviderProps) {
  const appStore = useStore();
  const [store] = useState(() => createPausableStore(appStore));
  const isOutOfSight = useNavigationState(({ routes }) =>
    routes.slice(0, -2).some(route => route.key === routeKey),
  );

  useLayoutEffect(() => store.setIsPaused(isOutOfSight), [store, isOutOfSight]);

  return <Provider store={store}>{children}</Provider>;
}
