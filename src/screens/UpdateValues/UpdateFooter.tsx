import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { FooterTotal } from '../../components/Screen/FooterTotal';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { formatCount } from '../../domain/formatting/textFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectActiveField,
  selectBulkUpdateSummary,
  selectDraftEvaluation,
} from '../../store/bulkUpdate/bulkUpdateSelectors';
import { setUnchanged } from '../../store/bulkUpdate/bulkUpdateThunks';
import { getSignColor } from '../../styles/theme';
import { styles } from './styles';
import { useNextField } from './useNextField';

interface UpdateFooterProps {
  items: readonly HoldingListItem[];
  onSave: () => Promise<void>;
}

/** While a field is active, it also holds Next: iOS's decimal pad has no such key. */
export function UpdateFooter({ items, onSave }: UpdateFooterProps) {
  const dispatch = useAppDispatch();
  const { region } = useServices();
  const { formatSignedMoney } = useFormatters();
  const handleNext = useNextField(items);
  const { change, filledCount } = useAppSelector(state =>
    selectBulkUpdateSummary(state, region, items),
  );
  const activeField = useAppSelector(selectActiveField);
  const activeFigures = items.find(
    ({ figures }) => figures.holding.id === activeField?.holdingId,
  )?.figures;
  const canConfirmUnchanged = useAppSelector(
    state =>
      activeFigures !== undefined &&
      activeField?.field === 'priceOrValue' &&
      selectDraftEvaluation(state, region, activeFigures).facts
        .currentPriceOrValue !== null,
  );
  const amount = formatSignedMoney(change);

  return (
    <>
      {activeFigures ? (
        <View style={styles.toolbar}>
          <View
            accessible
            aria-label={`Change, ${amount}`}
            style={styles.toolbarAmount}>
            <AppText variant="caption" color="textSecondary">
              Change
            </AppText>
            <AppText variant="amount" color={getSignColor(change)}>
              {amount}
            </AppText>
          </View>
          <View style={styles.toolbarButtons}>
            <Button
              label="Unchanged"
              variant="subtle"
              shape="pill"
              isDisabled={!canConfirmUnchanged}
              onPress={() => {
                dispatch(setUnchanged(items, activeFigures.holding, true));
                handleNext();
              }}
            />
            <Button
              label="Next"
              variant="subtle"
              shape="pill"
              icon="arrow-down"
              onPress={handleNext}
            />
          </View>
        </View>
      ) : (
        <FooterTotal
          label="Change"
          amount={amount}
          amountColor={getSignColor(change)}
        />
      )}
      <Button
        label={
          filledCount === 0
            ? 'Save values'
            : `Save ${formatCount(filledCount, 'value')}`
        }
        isDisabled={filledCount === 0}
        onPress={onSave}
      />
    </>
  );
}
