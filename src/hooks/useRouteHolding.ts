import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { HoldingFigures } from '../domain/figures/holdingFigures';
import { selectHoldingFigures } from '../store/figures/figureSelectors';
import { useAppSelector } from './useStore';

/** Returns the holding that a screen shows, and leaves once it is deleted. */
export function useRouteHolding(holdingId: string): HoldingFigures | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const figures = useAppSelector(state =>
    selectHoldingFigures(state, holdingId),
  );
  const mustLeave = isFocused && figures === undefined;

  useEffect(() => {
    if (mustLeave) {
      navigation.goBack();
    }
  }, [mustLeave, navigation]);

  return figures;
}
