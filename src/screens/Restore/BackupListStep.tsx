import { FlatList, type ListRenderItemInfo } from 'react-native';
import { Badge } from '../../components/Badge/Badge';
import { Button } from '../../components/Button/Button';
import { CardSegment } from '../../components/Card/CardSegment';
import { GroupLabel } from '../../components/Card/GroupLabel';
import { IconTile } from '../../components/IconTile/IconTile';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { formatByteCount } from '../../domain/formatting/formatByteCount';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { RemoteBackup } from '../../services/BackupStore';
import { StepPage } from './StepPage';

interface BackupListStepProps {
  /** Newest first. */
  backups: readonly RemoteBackup[];
  onSelect: (backup: RemoteBackup) => void;
  onSelectFile: () => void;
}

export function BackupListStep({
  backups,
  onSelect,
  onSelectFile,
}: BackupListStepProps) {
  const { region } = useServices();
  const { formatTimestamp } = useFormatters();
  const contentStyle = useScreenContentStyle();

  function renderBackup({ item, index }: ListRenderItemInfo<RemoteBackup>) {
    const isLatest = index === 0;
    const time = formatTimestamp(item.modifiedAt);
    const size = formatByteCount(item.byteCount, region.decimalSeparator);
    return (
      <CardSegment isFirst={isLatest} isLast={index === backups.length - 1}>
        <Row
          leading={
            <IconTile icon="lock" tone={isLatest ? 'positive' : 'neutral'} />
          }
          title={time}
          subtitle={size}
          trailing={isLatest && <Badge label="Latest" tone="positive" />}
          accessibilityLabel={`${time}, ${size}${isLatest ? ', latest' : ''}`}
          hasChevron
          onPress={() => onSelect(item)}
        />
      </CardSegment>
    );
  }

  if (backups.length === 0) {
    return (
      <StepPage
        isCentered
        footer={<Button label="Restore from a file" onPress={onSelectFile} />}>
        <StatusMessage
          icon="google-drive"
          title="No backups in this Drive"
          message="Go back and check that you chose the same Google account as on your other phone."
        />
      </StepPage>
    );
  }
  return (
    <Screen header={<ScreenHeader title="Restore" />}>
      <FlatList
        data={backups}
        keyExtractor={backup => backup.id}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<GroupLabel label="Backups in Google Drive" />}
        renderItem={renderBackup}
      />
    </Screen>
  );
}
