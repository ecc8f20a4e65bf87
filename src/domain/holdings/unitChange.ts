import type { CalendarDate } from '../dates/calendarDate';
import type { Valuation } from '../household/entities';
import type { HoldingHistory } from '../household/household';
import {
  ExactDecimal,
  multiplyUnitsByPrice,
  type Cents,
  type DecimalString,
} from '../numbers/money';
import {
  createMeasurement,
  getCashFlowsOn,
  getValuationsAfter,
  toCashFlowAmount,
} from './records';

export interface UnitChange {
  readonly oldUnits: DecimalString;
  readonly newUnits: DecimalString;
  /** The size of the change, above 0. */
  readonly unitCount: DecimalString;
  readonly isIncrease: boolean;
}

/** The question whether valuations after a unit change need it too. */
export interface LaterUnitsQuestion {
  readonly change: UnitChange;
  readonly valuations: readonly Valuation[];
  readonly nextValuation: Valuation;
  /** Null when the records do not show whether they include the change. */
  readonly suggestedAnswer: boolean | null;
}

/** Returns null when the counts are equal or either is unknown. */
export function getUnitChange(
  oldUnits: DecimalString | null | undefined,
  newUnits: DecimalString | null | undefined,
): UnitChange | null {
  if (!oldUnits || !newUnits) {
    return null;
  }
  const difference = new ExactDecimal(newUnits).minus(oldUnits);
  if (difference.isZero()) {
    return null;
  }
  return {
    oldUnits,
    newUnits,
    unitCount: difference.abs().toFixed(),
    isIncrease: difference.isPositive(),
  };
}

export function applyUnitChange(
  units: DecimalString,
  { unitCount, isIncrease }: Pick<UnitChange, 'unitCount' | 'isIncrease'>,
): DecimalString {
  const count = new ExactDecimal(units);
  return (
    isIncrease ? count.plus(unitCount) : count.minus(unitCount)
  ).toFixed();
}

/**
 * Returns difference × price, negative for a sale. Both values are rounded
 * before the subtraction, so that rounding never shows as gain.
 */
export function calculateTradeAmount(
  { oldUnits, newUnits }: UnitChange,
  price: DecimalString,
): Cents {
  return (
    multiplyUnitsByPrice(newUnits, price) -
    multiplyUnitsByPrice(oldUnits, price)
  );
}

function suggestAnswer(
  history: HoldingHistory,
  { date, units }: Valuation,
  { oldUnits, newUnits }: UnitChange,
): boolean | null {
  if (!getUnitChange(units, oldUnits)) {
    return true;
  }
  // With a cash flow, the new count can come from a second trade of equal size.
  const includesChange =
    !getUnitChange(units, newUnits) &&
    getCashFlowsOn(history, date).length === 0;
  return includesChange ? false : null;
}

export function getLaterUnitsQuestion(
  history: HoldingHistory,
  date: CalendarDate,
  change: UnitChange | null,
): LaterUnitsQuestion | null {
  const valuations = getValuationsAfter(history, date).filter(
    ({ units }) => units !== null,
  );
  const [nextValuation] = valuations;
  if (!change || !nextValuation) {
    return null;
  }
  const suggestedAnswer = suggestAnswer(history, nextValuation, change);
  return { change, valuations, nextValuation, suggestedAnswer };
}

/** Returns the later valuations to save. No `answer` means the suggested one. */
export function updateLaterUnits(
  question: LaterUnitsQuestion | null,
  answer: boolean | undefined,
): Valuation[] {
  if (!question || !(answer ?? question.suggestedAnswer)) {
    return [];
  }
  return question.valuations.map(valuation => ({
    ...valuation,
    ...createMeasurement(
      valuation.price ?? '0',
      applyUnitChange(valuation.units ?? '0', question.change),
    ),
  }));
}

/** True when the user must choose, because no answer can be suggested. */
export function isAnswerMissing(
  question: LaterUnitsQuestion | null,
  answer: boolean | undefined,
): boolean {
  return question?.suggestedAnswer === null && answer === undefined;
}

/** Gives a typed amount the sign of its trade. Undefined selects the default. */
export function toTradeAmount(
  trade: UnitChange | null,
  magnitude: DecimalString | undefined,
): Cents | undefined {
  return trade && magnitude
    ? toCashFlowAmount(magnitude, trade.isIncrease)
    : undefined;
}
