export type HoldingSheetName =
  'updateValue' | 'addCashFlow' | 'close' | 'reopen' | 'delete';

export interface HoldingSheetProps {
  holdingId: string;
  /** Replaces this sheet with another. */
  onOpenSheet: (name: HoldingSheetName) => void;
  onClose: () => void;
}
