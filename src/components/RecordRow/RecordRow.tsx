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
  /** The records of a closed holding are read-only. */
  isClosed: boolean;
  onEdit: (record: HoldingRecord) => void;
}

export const RecordRow = memo(function RecordRowView({
  record,
  history,
  kind,
  isClosed,
  onEdit,
}: RecordRowProps) {
  const handlePress = isClosed ? undefined : () => onEdit(record);
  return 'value' in record ? (
    <ValuationRow
      valuation={record}
      history={history}
      kind={kind}
      isClosed={isClosed}
      onPress={handlePress}
    />
  ) : (
    <CashFlowRow cashFlow={record} history={history} onPress={handlePress} />
  );
});
