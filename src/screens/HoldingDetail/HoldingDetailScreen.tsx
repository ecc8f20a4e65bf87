import { useState, type ComponentType } from 'react';
import { IconButton } from '../../components/IconButton/IconButton';
import type { HoldingRecord } from '../../components/RecordRow/RecordRow';
import { RecordSheet } from '../../components/RecordSheet/RecordSheet';
import { Screen } from '../../components/Screen/Screen';
import { TintedHeader } from '../../components/TintedHeader/TintedHeader';
import { useRouteHolding } from '../../hooks/useRouteHolding';
import type { ScreenProps } from '../../navigation/routes';
import { AddCashFlowSheet } from './AddCashFlowSheet';
import { CloseHoldingSheet } from './CloseHoldingSheet';
import { DeleteHoldingSheet } from './DeleteHoldingSheet';
import { HoldingContent } from './HoldingContent';
import type { HoldingSheetName, HoldingSheetProps } from './holdingSheets';
import { ReopenHoldingSheet } from './ReopenHoldingSheet';
import { UpdateValueSheet } from './UpdateValueSheet';

const SHEETS: Record<HoldingSheetName, ComponentType<HoldingSheetProps>> = {
  updateValue: UpdateValueSheet,
  addCashFlow: AddCashFlowSheet,
  close: CloseHoldingSheet,
  reopen: ReopenHoldingSheet,
  delete: DeleteHoldingSheet,
};

export function HoldingDetailScreen({
  navigation,
  route,
}: ScreenProps<'HoldingDetail'>) {
  const { holdingId } = route.params;
  const figures = useRouteHolding(holdingId);
  const [sheetName, setSheetName] = useState<HoldingSheetName | null>(null);
  const [editedRecord, setEditedRecord] = useState<HoldingRecord | null>(null);

  if (!figures) {
    return null;
  }
  const { holding, account } = figures;
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <Screen
      header={
        <TintedHeader
          title={holding.name}
          accountType={account.type}
          action={
            !holding.archived && (
              <IconButton
                icon="pen"
                label="Edit holding"
                variant="header"
                onPress={() =>
                  navigation.navigate('HoldingEditor', {
                    accountId: account.id,
                    holdingId,
                  })
                }
              />
            )
          }
        />
      }
      sheet={
        OpenSheet ? (
          <OpenSheet
            holdingId={holdingId}
            onOpenSheet={setSheetName}
            onClose={() => setSheetName(null)}
          />
        ) : (
          editedRecord && (
            <RecordSheet
              record={editedRecord}
              onClose={() => setEditedRecord(null)}
            />
          )
        )
      }>
      <HoldingContent
        figures={figures}
        onOpenSheet={setSheetName}
        onEditRecord={setEditedRecord}
      />
    </Screen>
  );
}
