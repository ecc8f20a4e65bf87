import type { Holding } from '../household/entities';

/** A row shows at most one of these money fields. */
export type AmountField = 'tradeAmount' | 'totalPaidIn' | 'cashFlowAmount';

export type DraftField = 'priceOrValue' | 'units' | AmountField;

/** A text field, or the question about later valuations. */
export type DraftControl = DraftField | 'updatesLaterUnits';

export interface FieldAddress {
  readonly holdingId: string;
  readonly field: DraftControl;
}

/** The unsaved input for one holding. An empty text means the default. */
export interface ValueDraft extends Readonly<Record<DraftField, string>> {
  /** The holding whose row the price was typed in; null while untouched. */
  readonly priceSourceId: string | null;
  /** Repeats the current price or value in place of `priceOrValue`. */
  readonly isUnchanged: boolean;
  readonly isWithdrawal: boolean;
  /** Null until the user answers whether later valuations change too. */
  readonly updatesLaterUnits: boolean | null;
}

/** Keyed by holding id. Read it through `getDraft`. */
export type ValueDrafts = Readonly<Record<string, ValueDraft>>;

const EMPTY_DRAFT: ValueDraft = {
  priceOrValue: '',
  units: '',
  tradeAmount: '',
  totalPaidIn: '',
  cashFlowAmount: '',
  priceSourceId: null,
  isUnchanged: false,
  isWithdrawal: false,
  updatesLaterUnits: null,
};

export function getDraft(drafts: ValueDrafts, holdingId: string): ValueDraft {
  return drafts[holdingId] ?? EMPTY_DRAFT;
}

function getPriceSymbol({ mode, symbol }: Holding): string | undefined {
  return mode === 'units' ? symbol?.trim().toUpperCase() : undefined;
}

/**
 * Returns the other holdings with the symbol of `source` whose price is
 * untouched or was copied from `source`.
 */
export function findPriceRecipients(
  source: Holding,
  holdings: readonly Holding[],
  drafts: ValueDrafts,
): Holding[] {
  const symbol = getPriceSymbol(source);
  return holdings.filter(holding => {
    const { priceSourceId } = getDraft(drafts, holding.id);
    return (
      !!symbol &&
      holding.id !== source.id &&
      getPriceSymbol(holding) === symbol &&
      (priceSourceId === null || priceSourceId === source.id)
    );
  });
}
