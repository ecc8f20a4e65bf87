import { useState } from 'react';
import { createExportFile } from '../../csv/export/createExportFile';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectHousehold,
  selectSettings,
  selectToday,
} from '../../store/selectors';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { Sheet } from '../Sheet/Sheet';
import { StatusMessage } from '../StatusMessage/StatusMessage';

interface CsvExportSheetProps {
  onClose: () => void;
}

/** Reads the store, so it works while the database cannot be written. */
export function CsvExportSheet({ onClose }: CsvExportSheetProps) {
  const { files, region } = useServices();
  const household = useAppSelector(selectHousehold);
  const today = useAppSelector(selectToday);
  const { baseCurrency } = useAppSelector(selectSettings);
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function handleExport() {
    setHasFailed(false);
    setProgress(0);
    const file = await createExportFile(household, {
      region,
      baseCurrency,
      today,
      onProgress: setProgress,
    });
    setProgress(1);
    const result = await files
      .shareFile(file)
      // A full disk takes no temporary file, but text can still be shared.
      .catch(() => files.shareText(file.content))
      .catch(() => 'failed' as const);
    setProgress(null);
    if (result === 'failed') {
      setHasFailed(true);
    } else if (result !== 'cancelled') {
      onClose();
    }
  }

  if (household.holdings.length === 0) {
    return (
      <Sheet title="Export to CSV" onClose={onClose}>
        <StatusMessage
          icon="file-csv"
          title="Nothing to export yet"
          message="Add an account and a holding, and their values can be exported from here."
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Export to CSV"
      isBusy={progress !== null}
      onClose={onClose}
      footer={
        <Button
          label="Export"
          icon="arrow-up-from-bracket"
          onPress={handleExport}
        />
      }>
      <AppText color="textSecondary">
        One row for every value, contribution and withdrawal, closed holdings
        included. Open it in a spreadsheet, or import it into Kinworth again.
      </AppText>
      <Notice
        icon="lock-open"
        title="This file is not encrypted"
        message="Anyone who gets it can read your names and amounts."
      />
      {hasFailed && (
        <Notice
          tone="negative"
          title="The export could not be shared"
          message="Free up some space on this phone, then try again."
        />
      )}
      {progress !== null && (
        <ProgressBar label="Preparing the file" fraction={progress} />
      )}
    </Sheet>
  );
}
