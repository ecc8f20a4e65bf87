import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { createTemplateFile } from '../../csv/export/createTemplateFile';
import { describeFileProblem } from '../../csv/import/describeProblems';
import type { ImportFileError } from '../../csv/import/importProblems';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { LayoutExamples } from './LayoutExamples';

interface ChooseFilePageProps {
  /** Why the last file was refused. */
  error: ImportFileError | undefined;
  onChooseFile: () => Promise<void>;
}

export function ChooseFilePage({ error, onChooseFile }: ChooseFilePageProps) {
  const { files, region } = useServices();
  const today = useAppSelector(selectToday);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const problem = error && describeFileProblem(error);
  useAnnouncement(problem?.title);

  async function handleShareTemplate() {
    setHasShareFailed(false);
    await files
      .shareFile(createTemplateFile(region, today))
      .catch(() => setHasShareFailed(true));
  }

  return (
    <Screen
      header={<ScreenHeader title="Import from CSV" />}
      footer={
        <Button
          label={problem ? 'Choose another file' : 'Choose a CSV file'}
          icon="folder-open"
          onPress={onChooseFile}
        />
      }>
      <ScreenScrollView>
        {problem ? (
          <StatusMessage
            icon="file-circle-exclamation"
            tone="negative"
            title={problem.title}
            message={problem.message}
          />
        ) : (
          <StatusMessage
            icon="file-import"
            tone="positive"
            title="Bring your history along"
            message="Save your spreadsheet as “CSV UTF-8” and choose it here. You see a preview first, and the file never leaves this phone."
          />
        )}
        <LayoutExamples />
        <Button
          label="Share a template"
          variant="secondary"
          icon="arrow-up-from-bracket"
          onPress={handleShareTemplate}
        />
        {hasShareFailed && (
          <Notice
            tone="negative"
            title="The template could not be shared"
            message="Free up some space on this phone, then try again."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
