import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { CsvExportSheet } from '../../components/CsvExportSheet/CsvExportSheet';
import { MessagePage } from '../../components/MessagePage/MessagePage';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppDispatch } from '../../hooks/useStore';
import { writeFailureAnswered } from '../../store/session/sessionSlice';

const TITLE = 'Your change was not saved';

/** Covers the app after a failed write. The form underneath keeps its input. */
export function WriteFailureScreen() {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);
  const handleBack = useCallback(
    () => dispatch(writeFailureAnswered('cancel')),
    [dispatch],
  );
  useBackButton(handleBack);
  useAnnouncement(TITLE);

  return (
    <>
      <View
        aria-hidden={isExporting}
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        <MessagePage
          actions={
            <>
              <Button
                label="Retry"
                icon="rotate-right"
                onPress={() => dispatch(writeFailureAnswered('retry'))}
              />
              <Button
                label="Export to CSV"
                variant="secondary"
                onPress={() => setIsExporting(true)}
              />
              <Button
                label="Go back without saving"
                variant="text"
                onPress={handleBack}
              />
            </>
          }>
          <StatusMessage
            icon="database"
            tone="negative"
            title={TITLE}
            message="Kinworth could not write to this phone’s storage, which may be full. Free some space and retry. Your earlier data and what you typed are unchanged."
          />
        </MessagePage>
      </View>
      {isExporting && <CsvExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}
