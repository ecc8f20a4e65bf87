import { useState } from 'react';
import type { HoldingRecord } from '../RecordRow/RecordRow';
import { DeleteValuationSheet } from './DeleteValuationSheet';
import { EditCashFlowSheet } from './EditCashFlowSheet';
import { EditValuationSheet } from './EditValuationSheet';

interface RecordSheetProps {
  record: HoldingRecord;
  onClose: () => void;
}

/** Edits or deletes the record that was tapped in a list. */
export function RecordSheet({ record, onClose }: RecordSheetProps) {
  const [isDeleting, setIsDeleting] = useState(false);
  if (!('value' in record)) {
    return <EditCashFlowSheet cashFlow={record} onClose={onClose} />;
  }
  return isDeleting ? (
    <DeleteValuationSheet valuation={record} onClose={onClose} />
  ) : (
    <EditValuationSheet
      valuation={record}
      onDelete={() => setIsDeleting(true)}
      onClose={onClose}
    />
  );
}
