import { Card } from '../../components/Card/Card';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { ScreenScrollView } from '../../components/Screen/ScreenScrollView';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import type { ScreenProps } from '../../navigation/routes';
import { ChooseFilePage } from './ChooseFilePage';
import { PreviewPage } from './PreviewPage';
import { useImportFlow, type PreviewStep } from './useImportFlow';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { step, chooseFile, revise, save } = useImportFlow();

  async function handleImport(previewStep: PreviewStep) {
    if ((await save(previewStep)) && navigation.isFocused()) {
      navigation.popTo('Dashboard');
    }
  }

  if (step.name === 'preview') {
    return (
      <PreviewPage
        step={step}
        onRevise={decisions => revise(step.preview, decisions)}
        onImport={() => handleImport(step)}
        onChooseFile={chooseFile}
      />
    );
  }
  if (step.name === 'start' || step.name === 'refused') {
    return (
      <ChooseFilePage
        error={step.name === 'refused' ? step.error : undefined}
        onChooseFile={chooseFile}
      />
    );
  }

  const title = step.name === 'reading' ? 'Reading your file' : 'Importing';
  return (
    <Screen header={<ScreenHeader title="Import from CSV" />}>
      <ScreenScrollView>
        <Card>
          <StatusMessage
            icon="file-csv"
            tone="positive"
            title={title}
            message={step.fileName}>
            <ProgressBar
              label={title}
              fraction={step.progress > 0 ? step.progress : undefined}
            />
          </StatusMessage>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
