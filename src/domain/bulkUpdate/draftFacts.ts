import type { CalendarDate } from '../dates/calendarDate';
import type { HoldingFigures } from '../figures/holdingFigures';
import { readNumberField } from '../forms/fieldSchemas';
import {
  getValueUpdateFacts,
  type ValueUpdateFacts,
} from '../holdings/planValueUpdate';
import type { Holding } from '../household/entities';
import type { Household } from '../household/household';
import type { NumberKind } from '../limits';
import type { DecimalString } from '../numbers/money';
import type { NumberSeparators } from '../numbers/parseNumber';
import type { AmountField, DraftField, ValueDraft } from './valueDraft';

/** What every row of one bulk update shares. */
export interface DraftContext {
  readonly household: Household;
  readonly date: CalendarDate;
  readonly today: CalendarDate;
  readonly separators: NumberSeparators;
}

export interface DraftFacts extends ValueUpdateFacts {
  /** Null before the first valuation, and for imported history without a price. */
  readonly currentPriceOrValue: DecimalString | null;
  /** The fields that apply, in focus order. Text in any other is ignored. */
  readonly fields: readonly DraftField[];
}

export function getFieldKind(field: DraftField, holding: Holding): NumberKind {
  if (field === 'units') {
    return 'units';
  }
  return field === 'priceOrValue' && holding.mode === 'units'
    ? 'price'
    : 'money';
}

function getAmountField(facts: ValueUpdateFacts): AmountField {
  if (facts.earlierHistory) {
    return 'totalPaidIn';
  }
  return facts.trade ? 'tradeAmount' : 'cashFlowAmount';
}

export function getDraftFacts(
  { holding, kind }: HoldingFigures,
  draft: ValueDraft,
  { household, date, separators }: DraftContext,
): DraftFacts {
  const facts = getValueUpdateFacts(household, {
    holdingId: holding.id,
    date,
    units: readNumberField(draft.units, 'units', separators).value,
  });
  const hasUnits = holding.mode === 'units';
  const fields: DraftField[] = ['priceOrValue'];
  if (hasUnits) {
    fields.push('units');
  }
  if (kind === 'investment') {
    fields.push(getAmountField(facts));
  }
  return {
    ...facts,
    currentPriceOrValue:
      facts.currentValuation?.[hasUnits ? 'price' : 'value'] ?? null,
    fields,
  };
}
