import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { LoadingPage } from './LoadingPage';
import { ViewPage } from './ViewPage';

interface DeferredPageProps {
  viewId: string | undefined;
  isSelected: boolean;
}

/**
 * Renders a neighbour of the selected page in the background, and only while
 * the Dashboard has focus, so that it delays neither a swipe nor a save.
 */
export function DeferredPage({ viewId, isSelected }: DeferredPageProps) {
  const isPreloaded = useDeferredValue(useIsFocused(), false);
  return isSelected || isPreloaded ? (
    <ViewPage viewId={viewId} />
  ) : (
    <LoadingPage />
  );
}
