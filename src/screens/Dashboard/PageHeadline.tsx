import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { TotalAmount } from '../../components/TotalAmount/TotalAmount';
import { Touchable } from '../../components/Touchable/Touchable';
import { ChangePill } from '../../components/UpdateValuesRow/ChangePill';
import { UpdateValuesRow } from '../../components/UpdateValuesRow/UpdateValuesRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSummary } from '../../store/figures/figureSelectors';
import { updatePreferences } from '../../store/preferences/preferenceThunks';
import { SIZE, SPACING } from '../../styles/tokens';

export function PageHeadline({ viewId }: { viewId: string | undefined }) {
  const dispatch = useAppDispatch();
  const { areAmountsHidden } = useFormatters();
  const summary = useAppSelector(state => selectSummary(state, { viewId }));
  const label = summary.hasLoans ? 'Net worth' : 'Total value';

  return (
    <>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="row" color="headerTextSecondary">
          {label}
        </AppText>
        <Touchable
          aria-label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
          onPress={() =>
            dispatch(updatePreferences({ areAmountsHidden: !areAmountsHidden }))
          }
          style={styles.eyeButton}>
          <Icon
            name={areAmountsHidden ? 'eye-slash' : 'eye'}
            size={14}
            color="headerTextSecondary"
          />
        </Touchable>
      </View>
      <TotalAmount amount={summary.total} label={label} />
      <UpdateValuesRow scope={{ viewId }}>
        <ChangePill scope={{ viewId }} />
      </UpdateValuesRow>
    </>
  );
}

const styles = StyleSheet.create({
  // The margin lets the touch target overlap the space around the label.
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.md,
    zIndex: 1,
  },
  eyeButton: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACING.xs,
  },
});
