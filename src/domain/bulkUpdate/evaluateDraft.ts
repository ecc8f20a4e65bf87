import type { HoldingFigures } from '../figures/holdingFigures';
import { getSignedValue } from '../figures/timeline';
import { readNumberField } from '../forms/fieldSchemas';
import {
  detectLargeChange,
  planValueUpdate,
  type ValueUpdateInput,
} from '../holdings/planValueUpdate';
import { createMeasurement, toCashFlowAmount } from '../holdings/records';
import { isRefusal, type Refusal } from '../holdings/refusal';
import { calculateTradeAmount, toTradeAmount } from '../holdings/unitChange';
import {
  getAbsoluteCents,
  toCents,
  type Cents,
  type DecimalString,
} from '../numbers/money';
import {
  getDraftFacts,
  getFieldKind,
  type DraftContext,
  type DraftFacts,
} from './draftFacts';
import type { DraftControl, DraftField, ValueDraft } from './valueDraft';

interface InvalidOutcome {
  readonly status: 'invalid';
  readonly field: DraftControl;
  /** A message for users, or the refusal of the edit rule. */
  readonly cause: string | Refusal;
}

export interface ValidOutcome {
  readonly status: 'valid';
  readonly input: ValueUpdateInput;
  readonly value: Cents;
  /** The effect on the total of that date; null before the first valuation. */
  readonly change: Cents | null;
  readonly largeChange: ReturnType<typeof detectLargeChange>;
  /** The size of the cash flow that an empty `tradeAmount` saves. */
  readonly defaultTradeAmount: Cents | null;
}

export type DraftOutcome = { status: 'empty' } | InvalidOutcome | ValidOutcome;

export interface DraftEvaluation {
  readonly facts: DraftFacts;
  readonly outcome: DraftOutcome;
}

type DraftNumbers = Partial<Record<DraftField, DecimalString>>;

function createInvalidOutcome(
  field: DraftControl,
  cause: string | Refusal,
): InvalidOutcome {
  return { status: 'invalid', field, cause };
}

function getCashFlowAmount(
  { tradeAmount, cashFlowAmount }: DraftNumbers,
  draft: ValueDraft,
  { trade }: DraftFacts,
): Cents | undefined {
  return cashFlowAmount === undefined
    ? toTradeAmount(trade, tradeAmount)
    : toCashFlowAmount(cashFlowAmount, !draft.isWithdrawal);
}

function evaluateInput(
  { kind }: HoldingFigures,
  input: ValueUpdateInput,
  { currentValuation, heldUnits, trade }: DraftFacts,
  { household, today }: DraftContext,
): DraftOutcome {
  // The planned rows are discarded, so they need no ids or timestamps.
  const result = planValueUpdate(household, input, {
    today,
    now: '',
    generateId: () => '',
  });
  if (isRefusal(result)) {
    const field = result.reason === 'negativeUnits' ? 'units' : 'priceOrValue';
    return createInvalidOutcome(field, result);
  }
  const { priceOrValue, units } = input;
  const measurement = createMeasurement(priceOrValue, units ?? heldUnits);
  const value = toCents(measurement.value);
  return {
    status: 'valid',
    input,
    value,
    change: currentValuation
      ? getSignedValue(measurement, kind) -
        getSignedValue(currentValuation, kind)
      : null,
    largeChange: detectLargeChange(currentValuation, value),
    defaultTradeAmount:
      trade && getAbsoluteCents(calculateTradeAmount(trade, priceOrValue)),
  };
}

function getOutcome(
  figures: HoldingFigures,
  draft: ValueDraft,
  facts: DraftFacts,
  context: DraftContext,
): DraftOutcome {
  const { holding } = figures;
  const filledFields = facts.fields.filter(field => draft[field].trim() !== '');
  if (filledFields.length === 0 && !draft.isUnchanged) {
    return { status: 'empty' };
  }

  const numbers: DraftNumbers = {};
  for (const field of filledFields) {
    const kind = getFieldKind(field, holding);
    const reading = readNumberField(draft[field], kind, context.separators);
    if (reading.error !== undefined) {
      return createInvalidOutcome(field, reading.error);
    }
    numbers[field] = reading.value;
  }

  const priceOrValue = draft.isUnchanged
    ? facts.currentPriceOrValue
    : numbers.priceOrValue;
  if (!priceOrValue) {
    const noun = holding.mode === 'units' ? 'price' : 'value';
    return createInvalidOutcome(
      'priceOrValue',
      facts.currentPriceOrValue === null
        ? `Enter the ${noun} on this date.`
        : `Enter the ${noun} too, or mark it as unchanged.`,
    );
  }

  const updatesLaterUnits =
    draft.updatesLaterUnits ?? facts.laterUnitsQuestion?.suggestedAnswer;
  if (updatesLaterUnits === null) {
    return createInvalidOutcome(
      'updatesLaterUnits',
      'Choose whether the later values change too.',
    );
  }

  const input = {
    holdingId: holding.id,
    date: context.date,
    priceOrValue,
    units: numbers.units,
    cashFlowAmount: getCashFlowAmount(numbers, draft, facts),
    totalPaidIn:
      numbers.totalPaidIn === undefined
        ? undefined
        : toCents(numbers.totalPaidIn),
    updatesLaterUnits,
  };
  return evaluateInput(figures, input, facts, context);
}

/** Reads one row's texts into the input of `planValueUpdate`, or its first error. */
export function evaluateDraft(
  figures: HoldingFigures,
  draft: ValueDraft,
  context: DraftContext,
): DraftEvaluation {
  const facts = getDraftFacts(figures, draft, context);
  return { facts, outcome: getOutcome(figures, draft, facts, context) };
}
