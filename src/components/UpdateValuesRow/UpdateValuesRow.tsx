import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import { selectSummary } from '../../store/figures/figureSelectors';
import { SIZE, SPACING } from '../../styles/tokens';
import { Button } from '../Button/Button';

const LARGE_FONT_SCALE = 1.3;

interface UpdateValuesRowProps {
  scope: RouteParams['UpdateValues'];
  /** A TrendPill or a ChangePill. */
  children: ReactNode;
}

/** The row under a total. It has an Update button while a holding is open. */
export function UpdateValuesRow({ scope, children }: UpdateValuesRowProps) {
  const navigation = useNavigation();
  const isTextLarge = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const { openHoldingCount, closedHoldingCount } = useAppSelector(state =>
    selectSummary(state, scope),
  );
  if (openHoldingCount + closedHoldingCount === 0) {
    return null;
  }
  return (
    <View style={[styles.row, isTextLarge && styles.wrappingRow]}>
      {children}
      {openHoldingCount > 0 && (
        <Button
          label="Update"
          accessibilityLabel="Update values"
          icon="pen"
          shape="pill"
          onPress={() => navigation.navigate('UpdateValues', scope)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  wrappingRow: { flexWrap: 'wrap' },
  button: { marginLeft: 'auto' },
});
