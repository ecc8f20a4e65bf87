import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { CardSegment } from '../../components/Card/CardSegment';
import { GroupLabel } from '../../components/Card/GroupLabel';
import { NoCashFlowsCard } from '../../components/RecordRow/NoCashFlowsCard';
import {
  RECORD_LIST_TITLES,
  RecordRow,
  type HoldingRecord,
} from '../../components/RecordRow/RecordRow';
import { RecordSheet } from '../../components/RecordSheet/RecordSheet';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import { formatCount } from '../../domain/formatting/textFormatters';
import { getHistory } from '../../domain/household/household';
import { useRouteHolding } from '../../hooks/useRouteHolding';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectHousehold } from '../../store/selectors';

const RECORD_NAMES = { valuations: 'value', cashFlows: 'record' };

/** Every valuation or every cash flow of one holding, newest first. */
export function HoldingRecordsScreen({ route }: ScreenProps<'HoldingRecords'>) {
  const { holdingId, recordType } = route.params;
  const contentStyle = useScreenContentStyle();
  const figures = useRouteHolding(holdingId);
  const history = useAppSelector(state =>
    getHistory(selectHousehold(state), holdingId),
  );
  const records = useMemo(
    () => [...history[recordType]].reverse(),
    [history, recordType],
  );
  const [editedRecord, setEditedRecord] = useState<HoldingRecord | null>(null);

  if (!figures) {
    return null;
  }
  const { holding, kind } = figures;

  return (
    <Screen
      header={<ScreenHeader title={RECORD_LIST_TITLES[recordType]} />}
      sheet={
        editedRecord && (
          <RecordSheet
            record={editedRecord}
            onClose={() => setEditedRecord(null)}
          />
        )
      }>
      <FlatList
        data={records}
        keyExtractor={record => record.id}
        initialNumToRender={12}
        windowSize={7}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <GroupLabel
            label={holding.name}
            value={formatCount(records.length, RECORD_NAMES[recordType])}
          />
        }
        ListEmptyComponent={NoCashFlowsCard}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === records.length - 1}>
            <RecordRow
              record={item}
              history={history}
              kind={kind}
              isClosed={holding.archived}
              onEdit={setEditedRecord}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
