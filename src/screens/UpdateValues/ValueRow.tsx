import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { HoldingListSegment } from '../../components/HoldingListSegment/HoldingListSegment';
import { Icon } from '../../components/Icon/Icon';
import { OwnerChip } from '../../components/Owner/OwnerChip';
import { Touchable } from '../../components/Touchable/Touchable';
import type { HoldingListItem } from '../../domain/accounts/listOpenHoldingsByAccount';
import { describeRefusal } from '../../domain/holdings/describeRefusal';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectDraft,
  selectDraftEvaluation,
  selectIsRowBeingTyped,
  selectIsRowExpanded,
} from '../../store/bulkUpdate/bulkUpdateSelectors';
import { rowToggled } from '../../store/bulkUpdate/bulkUpdateSlice';
import {
  enterPriceOrValue,
  setUnchanged,
} from '../../store/bulkUpdate/bulkUpdateThunks';
import { DraftNumberField } from './DraftNumberField';
import { RowDetails } from './RowDetails';
import { describeRowStatus, getValueNoun, listRowNotes } from './rowTexts';
import { getFieldWidth, styles } from './styles';
import { useNextField } from './useNextField';

interface ValueRowProps {
  item: HoldingListItem;
  items: readonly HoldingListItem[];
}

export const ValueRow = memo(function ValueRow({ item, items }: ValueRowProps) {
  const { figures } = item;
  const { holding } = figures;
  const dispatch = useAppDispatch();
  const { region } = useServices();
  const formatters = useFormatters();
  const { fontScale } = useWindowDimensions();
  const handleNext = useNextField(items);
  const draft = useAppSelector(state => selectDraft(state, holding.id));
  const evaluation = useAppSelector(state =>
    selectDraftEvaluation(state, region, figures),
  );
  const isExpanded = useAppSelector(state =>
    selectIsRowExpanded(state, holding.id),
  );
  const isBeingTyped = useAppSelector(state =>
    selectIsRowBeingTyped(state, holding.id),
  );

  const { facts, outcome } = evaluation;
  const status = describeRowStatus(figures, evaluation, formatters);
  const error =
    outcome.status === 'invalid' && !isBeingTyped
      ? {
          field: outcome.field,
          message:
            typeof outcome.cause === 'string'
              ? outcome.cause
              : describeRefusal(outcome.cause, formatters.formatDate),
        }
      : null;
  const isErrorInDetails = isExpanded && error?.field !== 'priceOrValue';
  const rowError = isErrorInDetails ? undefined : error?.message;
  const notes = isBeingTyped
    ? []
    : listRowNotes(figures, draft, evaluation, formatters);
  const characterCount = Math.max(
    draft.priceOrValue.length,
    facts.currentPriceOrValue?.length ?? 0,
  );

  return (
    <HoldingListSegment item={item}>
      <View style={styles.row}>
        <View style={styles.mainLine}>
          <Touchable
            aria-expanded={isExpanded}
            aria-label={`${holding.name}, ${status.prefix}${status.text}`}
            accessibilityHint="Shows more fields"
            onPress={() => dispatch(rowToggled(holding.id))}
            style={styles.titles}>
            <View style={styles.titleLine}>
              <AppText variant="row" style={styles.shrink}>
                {holding.name}
              </AppText>
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={9}
                color="textSecondary"
              />
            </View>
            {item.isNameAmbiguous && (
              <OwnerChip ownerPersonId={holding.ownerPersonId} />
            )}
            <AppText variant="caption" color="textSecondary">
              {status.prefix}
              <AppText variant="caption" color={status.color}>
                {status.text}
              </AppText>
            </AppText>
          </Touchable>
          <View
            style={[
              styles.field,
              { width: getFieldWidth(characterCount, fontScale) },
            ]}>
            <DraftNumberField
              holding={holding}
              field="priceOrValue"
              label={`${holding.name}, new ${getValueNoun(figures)}`}
              isLabelHidden
              isCompact
              hasCurrencySymbol={false}
              leading={
                draft.isUnchanged && (
                  <Icon name="check" size={12} color="positive" />
                )
              }
              defaultNumber={facts.currentPriceOrValue}
              value={draft.priceOrValue}
              error={rowError}
              style={styles.input}
              onChangeText={text =>
                dispatch(enterPriceOrValue(items, holding, text))
              }
              onSubmitEditing={handleNext}
            />
          </View>
        </View>
        {rowError !== undefined && (
          <AppText variant="caption" color="negative">
            {rowError}
          </AppText>
        )}
        {notes.map(({ text, color }) => (
          <AppText key={text} variant="caption" color={color}>
            {text}
          </AppText>
        ))}
        {isExpanded && (
          <RowDetails
            figures={figures}
            draft={draft}
            evaluation={evaluation}
            error={error}
            onUnchangedChange={isUnchanged =>
              dispatch(setUnchanged(items, holding, isUnchanged))
            }
            onNext={handleNext}
          />
        )}
      </View>
    </HoldingListSegment>
  );
});
