import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { HistoryChartCard } from '../../components/HistoryChartCard/HistoryChartCard';
import { Notice } from '../../components/Notice/Notice';
import type { HoldingRecord } from '../../components/RecordRow/RecordRow';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import { HoldingFacts } from './HoldingFacts';
import type { HoldingSheetName } from './holdingSheets';
import { HoldingSummary } from './HoldingSummary';
import { RecentRecords } from './RecentRecords';
import { styles } from './styles';

interface HoldingContentProps {
  figures: HoldingFigures;
  onOpenSheet: (name: HoldingSheetName) => void;
  onEditRecord: (record: HoldingRecord) => void;
}

/** Memoised, so that opening a sheet does not render the chart again. */
export const HoldingContent = memo(function HoldingContentView({
  figures,
  onOpenSheet,
  onEditRecord,
}: HoldingContentProps) {
  const { id, archived } = figures.holding;
  const isInvestment = figures.kind === 'investment';

  return (
    // The key scrolls to the top after closing, where the result is shown.
    <ScreenScrollView
      key={String(archived)}
      summary={<HoldingSummary figures={figures} />}>
      {archived ? (
        <Notice
          tone="neutral"
          icon="box-archive"
          title="This holding is closed"
          message="It stays in your history, and can’t be changed until you reopen it."
          actions={
            <Button
              label="Reopen holding"
              shape="pill"
              onPress={() => onOpenSheet('reopen')}
            />
          }
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            label="Update value"
            onPress={() => onOpenSheet('updateValue')}
          />
          {isInvestment && (
            <Button
              label="Add contribution/withdrawal"
              variant="secondary"
              onPress={() => onOpenSheet('addCashFlow')}
            />
          )}
        </View>
      )}
      <HistoryChartCard
        scope={{ holdingId: id }}
        showsAmountOwed={figures.kind === 'loan'}
      />
      <HoldingFacts figures={figures} />
      <RecentRecords
        figures={figures}
        recordType="valuations"
        onEdit={onEditRecord}
      />
      {isInvestment && (
        <RecentRecords
          figures={figures}
          recordType="cashFlows"
          onEdit={onEditRecord}
        />
      )}
      <View style={styles.buttons}>
        {!archived && (
          <Button
            label="Close holding"
            variant="secondary"
            onPress={() => onOpenSheet('close')}
          />
        )}
        <Button
          label="Delete holding"
          variant="destructiveText"
          onPress={() => onOpenSheet('delete')}
        />
      </View>
    </ScreenScrollView>
  );
});
