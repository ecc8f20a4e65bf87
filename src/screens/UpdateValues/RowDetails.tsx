import { View } from 'react-native';
import { AnswerField } from '../../components/HoldingFields/AnswerField';
import {
  CASH_FLOW_DIRECTIONS,
  describeLaterUnitsQuestion,
  describeTradeField,
} from '../../components/HoldingFields/editTexts';
import { SwitchRow } from '../../components/Row/SwitchRow';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import type { DraftEvaluation } from '../../domain/bulkUpdate/evaluateDraft';
import type {
  DraftControl,
  DraftField,
  ValueDraft,
} from '../../domain/bulkUpdate/valueDraft';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import { fromCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../hooks/useStore';
import { draftsChanged } from '../../store/bulkUpdate/bulkUpdateSlice';
import { DraftNumberField } from './DraftNumberField';
import { getValueNoun } from './rowTexts';
import { styles } from './styles';

interface RowDetailsProps {
  figures: HoldingFigures;
  draft: ValueDraft;
  evaluation: DraftEvaluation;
  error: { field: DraftControl; message: string } | null;
  onUnchangedChange: (isUnchanged: boolean) => void;
  onNext: () => void;
}

/** The fields of an expanded row. */
export function RowDetails({
  figures,
  draft,
  evaluation: { facts, outcome },
  error,
  onUnchangedChange,
  onNext,
}: RowDetailsProps) {
  const { holding } = figures;
  const { fields, trade, earlierHistory, laterUnitsQuestion } = facts;
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const defaultTradeAmount =
    outcome.status === 'valid' ? outcome.defaultTradeAmount : null;

  function changeDraft(patch: Partial<ValueDraft>) {
    dispatch(draftsChanged({ holdingIds: [holding.id], patch }));
  }

  function getError(control: DraftControl) {
    return error?.field === control ? error.message : undefined;
  }

  function bindField(field: DraftField) {
    return {
      holding,
      field,
      value: draft[field],
      error: getError(field),
      onChangeText: (text: string) => changeDraft({ [field]: text }),
      onSubmitEditing: onNext,
    };
  }

  return (
    <View style={styles.details}>
      <SwitchRow
        title={`The ${getValueNoun(figures)} is unchanged`}
        isOn={draft.isUnchanged}
        isDisabled={facts.currentPriceOrValue === null && !draft.isUnchanged}
        onChange={onUnchangedChange}
      />
      {fields.includes('units') && (
        <DraftNumberField
          label="Units"
          defaultNumber={facts.heldUnits}
          {...bindField('units')}
        />
      )}
      {trade && fields.includes('tradeAmount') && (
        <DraftNumberField
          {...describeTradeField(formatters, trade)}
          defaultNumber={
            defaultTradeAmount === null ? null : fromCents(defaultTradeAmount)
          }
          {...bindField('tradeAmount')}
        />
      )}
      {laterUnitsQuestion && (
        <AnswerField
          {...describeLaterUnitsQuestion(formatters, laterUnitsQuestion)}
          value={draft.updatesLaterUnits ?? laterUnitsQuestion.suggestedAnswer}
          error={getError('updatesLaterUnits')}
          onChange={updatesLaterUnits => changeDraft({ updatesLaterUnits })}
        />
      )}
      {earlierHistory && fields.includes('totalPaidIn') && (
        <DraftNumberField
          label={`Total paid in by ${formatters.formatDate(earlierHistory.endDate)}`}
          hint="Leave the total as it is to keep today’s gain."
          defaultNumber={fromCents(earlierHistory.totalPaidIn)}
          {...bindField('totalPaidIn')}
        />
      )}
      {fields.includes('cashFlowAmount') && (
        <>
          <SegmentedControl
            label="Direction"
            options={CASH_FLOW_DIRECTIONS}
            value={draft.isWithdrawal ? 'out' : 'in'}
            onChange={value => changeDraft({ isWithdrawal: value === 'out' })}
          />
          <DraftNumberField
            label={draft.isWithdrawal ? 'Amount taken out' : 'Amount paid in'}
            isOptional
            hint={
              holding.mode === 'units'
                ? 'With the same units, this is a fee or a paid-out dividend.'
                : 'The value above already includes it.'
            }
            defaultNumber={null}
            {...bindField('cashFlowAmount')}
          />
        </>
      )}
    </View>
  );
}
