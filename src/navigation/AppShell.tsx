import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary/ErrorBoundary';
import { useAppRuntime } from '../hooks/useAppRuntime';
import { useAppSelector } from '../hooks/useStore';
import { LaunchCover } from '../screens/Lock/LaunchCover';
import { LockScreen } from '../screens/Lock/LockScreen';
import { WriteFailureScreen } from '../screens/StorageFailure/WriteFailureScreen';
import { selectLoadStatus } from '../store/selectors';
import { RootNavigator } from './RootNavigator';

/** Stacks the navigator, the storage error and the app lock, bottom to top. */
export function AppShell() {
  useAppRuntime();
  const isOpening = useAppSelector(selectLoadStatus) === 'opening';
  const hasWriteFailure = useAppSelector(
    state => state.session.hasWriteFailure,
  );
  const lockStatus = useAppSelector(state => state.lock.status);
  // Covering the app while it is away keeps figures out of the first frame
  // after its return, before the lock has been decided.
  const isAway = useAppSelector(state => state.lock.backgroundedAt !== null);
  const isLocked = lockStatus !== 'unlocked';
  const isBlocked = isLocked || hasWriteFailure;

  useEffect(() => {
    if (isBlocked) {
      Keyboard.dismiss();
    }
  }, [isBlocked]);

  if (isOpening) {
    return <LaunchCover />;
  }
  return (
    <>
      {lockStatus !== 'lockedAtLaunch' && (
        <View
          aria-hidden={isBlocked}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </View>
      )}
      {hasWriteFailure && (
        <View
          aria-hidden={isLocked}
          collapsable={false}
          style={StyleSheet.absoluteFill}>
          <WriteFailureScreen />
        </View>
      )}
      {isLocked && <LockScreen />}
      {isAway && !isLocked && <LaunchCover />}
    </>
  );
}
