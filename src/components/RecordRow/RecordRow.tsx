import { memo } from 'react';
import type { HoldingKind } from '../../domain/figures/holdingKind';
import type { CashFlow, Valuation } from '../../domain/household/entities';
import type { HoldingHistory } from '../../domain/household/household';
import { CashFlowRow } from './CashFlowRow';
import { ValuationRow } from './ValuationRow';

export type HoldingRecord = Valuation | CashFlow;

export const RECORD_LIST_TITLES = {
  valuations: 'Value history',
  cashFlows: 'Contributions',
} satisfies Record<keyof HoldingHistory, string>;

interface RecordRowProps {
  record: HoldingRecord;
  history: HoldingHistory;
  kind: HoldingKind;
  /** Undefined for a closed holding, which is read-only. */
  onEdit?: (record: HoldingRecord) => void;
}

export const RecordRow = memo(function RecordRowView({
  record,
  history,
  kind,
  onEdit,
}: RecordRowProps) {
  const handlePress = onEdit && (() => onEdit(record));
  return 'value' in record ? (
    <ValuationRow
      valuation={record}
      history={history}
      kind={kind}
      onPress={handlePress}
    />
  ) : (
    <CashFlowRow cashFlow={record} history={history} onPress={handlePress} />
  );
});
