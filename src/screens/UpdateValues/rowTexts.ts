import {
  describeLargeChange,
  describeLoanChange,
  describeReplacement,
  describeUnitCount,
} from '../../components/HoldingFields/editTexts';
import type {
  DraftEvaluation,
  ValidOutcome,
} from '../../domain/bulkUpdate/evaluateDraft';
import type { DraftFacts } from '../../domain/bulkUpdate/draftFacts';
import type { ValueDraft } from '../../domain/bulkUpdate/valueDraft';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import { getAbsoluteCents } from '../../domain/numbers/money';
import type { Formatters } from '../../hooks/useFormatters';
import { getSignColor, type ThemeColor } from '../../styles/theme';

interface ColoredText {
  text: string;
  color: ThemeColor;
}

export function getValueNoun({ holding, kind }: HoldingFigures): string {
  if (kind === 'loan') {
    return 'amount owed';
  }
  return holding.mode === 'units' ? 'price' : 'value';
}

function describeLastValuation(
  { holding, kind, isStale, latestValuation, today }: HoldingFigures,
  { currentValuation }: DraftFacts,
  { formatAge, formatShortDate }: Formatters,
): ColoredText {
  if (!currentValuation) {
    return { text: 'No earlier value', color: 'textSecondary' };
  }
  const { date } = currentValuation;
  const valuedLabel = kind === 'loan' ? 'Owed' : 'Value';
  const label = holding.mode === 'units' ? 'price' : valuedLabel;
  if (isStale && currentValuation === latestValuation) {
    return { text: `${label} ${formatAge(date)}`, color: 'warning' };
  }
  const dateText = date === today ? 'today' : `on ${formatShortDate(date)}`;
  return { text: `${label} ${dateText}`, color: 'textSecondary' };
}

function describeChange(
  { kind }: HoldingFigures,
  { change, value }: ValidOutcome,
  formatters: Formatters,
): ColoredText {
  const { formatMoney, formatSignedMoney } = formatters;
  if (change === null) {
    return { text: formatMoney(value), color: 'textSecondary' };
  }
  if (change === 0n) {
    return { text: 'No change', color: 'positive' };
  }
  const text =
    kind === 'loan'
      ? describeLoanChange(formatters, change)
      : formatSignedMoney(change);
  return { text, color: getSignColor(change) };
}

/** The line under the name: the units, then the last value's age or the change. */
export function describeRowStatus(
  figures: HoldingFigures,
  { facts, outcome }: DraftEvaluation,
  formatters: Formatters,
): ColoredText & { unitsText: string | null } {
  const isValid = outcome.status === 'valid';
  const units = (isValid ? outcome.input.units : undefined) ?? facts.heldUnits;
  return {
    unitsText: units && `${describeUnitCount(formatters, units)} ·`,
    ...(isValid
      ? describeChange(figures, outcome, formatters)
      : describeLastValuation(figures, facts, formatters)),
  };
}

/** The hints under a valid row. None of them blocks saving. */
export function listRowNotes(
  { holding }: HoldingFigures,
  { priceSourceId }: ValueDraft,
  { facts: { currentValuation, replacedValuation }, outcome }: DraftEvaluation,
  formatters: Formatters,
): ColoredText[] {
  if (outcome.status !== 'valid') {
    return [];
  }
  const { formatMoney } = formatters;
  const { largeChange, input } = outcome;
  const isPriceCopied = priceSourceId !== holding.id;
  const notes: ColoredText[] = [];
  const addNote = (text: string, color: ThemeColor = 'textSecondary') =>
    notes.push({ text, color });

  if (isPriceCopied) {
    addNote(`Filled in from your price for ${holding.symbol}.`);
  } else if (largeChange && currentValuation) {
    addNote(
      describeLargeChange(formatters, largeChange, currentValuation),
      'warning',
    );
  }
  if (input.cashFlowAmount) {
    const label = input.cashFlowAmount > 0n ? 'paid in' : 'taken out';
    addNote(
      `Includes ${formatMoney(getAbsoluteCents(input.cashFlowAmount))} ${label}.`,
    );
  }
  if (replacedValuation) {
    addNote(describeReplacement(formatters, replacedValuation));
  }
  return notes;
}
