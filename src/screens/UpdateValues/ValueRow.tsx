import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { HoldingListSegment } from '../../components/HoldingListSegment/HoldingListSegment';
import { Icon } from '../../components/Icon/Icon';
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
import {
  enterPriceOrValue,
  setUnchanged,
} from '../../store/bulkUpdate/bulkUpdateThunks';
import { DraftNumberField } from './DraftNumberField';
import { RowDetails } from './RowDetails';
import { getValueNoun, listRowNotes } from './rowTexts';
import { RowTitle } from './RowTitle';
import { getFieldWidth, styles } from './styles';
import { useNextField } from './useNextField';

interface ValueRowProps {
  item: HoldingListItem;
  items: readonly HoldingListItem[];
}

export const ValueRow = memo(function ValueRowContent({
  item,
  items,
}: ValueRowProps) {
  const { figures } = item;
  const { holding } = figures;
  const dispatch = useAppDispatch();
  const { region } = useServices();
  const formatters = useFormatters();
  const windowSize = useWindowDimensions();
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
          <RowTitle
            item={item}
            evaluation={evaluation}
            isExpanded={isExpanded}
          />
          <View
            style={[
              styles.field,
              { width: getFieldWidth(characterCount, windowSize) },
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
              style={[
                styles.input,
                draft.priceOrValue !== '' && styles.filledInput,
              ]}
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
