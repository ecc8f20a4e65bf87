import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { readInsetsParameter } from './urlParameters';

const insets = readInsetsParameter();

/** Gives `children` a phone's insets, and draws the system bars over them. */
export function SafeArea({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {createPortal(
        <>
          <div className="status-bar" style={{ height: insets.top }} />
          {insets.bottom > 0 && <div className="home-bar" />}
        </>,
        document.body,
      )}
    </SafeAreaFrameContext>
  );
}
