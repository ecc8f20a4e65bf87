import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../components/Card/RowGroup';
import { NoCashFlowsCard } from '../../components/RecordRow/NoCashFlowsCard';
import {
  RECORD_LIST_TITLES,
  RecordRow,
  type HoldingRecord,
} from '../../components/RecordRow/RecordRow';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import {
  getHistory,
  type HoldingHistory,
} from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useStore';
import { selectHousehold } from '../../store/selectors';

const RECENT_RECORD_COUNT = 3;

interface RecentRecordsProps {
  figures: HoldingFigures;
  recordType: keyof HoldingHistory;
  onEdit: (record: HoldingRecord) => void;
}

export function RecentRecords({
  figures: { holding, kind },
  recordType,
  onEdit,
}: RecentRecordsProps) {
  const navigation = useNavigation();
  const history = useAppSelector(state =>
    getHistory(selectHousehold(state), holding.id),
  );
  const records = history[recordType];
  const title = RECORD_LIST_TITLES[recordType];
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: `See all, ${title}`,
    onPress: () =>
      navigation.navigate('HoldingRecords', {
        holdingId: holding.id,
        recordType,
      }),
  };

  return (
    <>
      <SectionTitle
        title={title}
        action={records.length > RECENT_RECORD_COUNT ? seeAllAction : undefined}
      />
      {records.length === 0 ? (
        <NoCashFlowsCard />
      ) : (
        <RowGroup>
          {records
            .slice(-RECENT_RECORD_COUNT)
            .reverse()
            .map(record => (
              <RecordRow
                key={record.id}
                record={record}
                history={history}
                kind={kind}
                isClosed={holding.archived}
                onEdit={onEdit}
              />
            ))}
        </RowGroup>
      )}
    </>
  );
}
