import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { TimeRangeControl } from '../../components/TimeRangeControl/TimeRangeControl';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import {
  selectScopeView,
  selectSummary,
} from '../../store/figures/figureSelectors';
import { SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { EmptyReturns } from './EmptyReturns';
import { ReturnsList } from './ReturnsList';

export function ReturnsScreen({ route }: ScreenProps<'Returns'>) {
  const scope = route.params;
  const view = useAppSelector(state => selectScopeView(state, scope));
  const hasValuations = useAppSelector(
    state => selectSummary(state, scope).latestValuationDate !== null,
  );

  return (
    <Screen
      header={
        <ScreenHeader title={`Returns · ${view?.name ?? 'Everything'}`} />
      }>
      {hasValuations ? (
        <>
          <View style={styles.rangeBar}>
            <TimeRangeControl />
          </View>
          <ReturnsList scope={scope} />
        </>
      ) : (
        <EmptyReturns viewId={view?.id} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rangeBar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
