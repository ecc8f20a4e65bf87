import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { CardSegment } from '../../components/Card/CardSegment';
import { GroupLabel } from '../../components/Card/GroupLabel';
import { IconButton } from '../../components/IconButton/IconButton';
import { FooterTotal } from '../../components/Screen/FooterTotal';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import { useDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import {
  applyHoldingDraft,
  type HoldingDraft,
  type ImportDecisions,
} from '../../csv/import/importPreview';
import type { ParsedHolding } from '../../csv/import/parseImportFile';
import { isChangeSetEmpty } from '../../domain/household/changeSet';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectPeople } from '../../store/selectors';
import { FileSummary } from './FileSummary';
import { FormatQuestions } from './FormatQuestions';
import { HoldingChoiceSheet } from './HoldingChoiceSheet';
import { HoldingPlanRow } from './HoldingPlanRow';
import { PreviewNotices } from './PreviewNotices';
import { ProblemsCard, ProblemsSheet } from './RowProblems';
import { useStyles } from './styles';
import type { PreviewStep } from './useImportFlow';

interface PreviewPageProps {
  step: PreviewStep;
  onRevise: (decisions: ImportDecisions) => void;
  onImport: () => Promise<void>;
  onChooseFile: () => Promise<void>;
}

export function PreviewPage({
  step: { preview, pendingDecisions, isEdited = false },
  onRevise,
  onImport,
  onChooseFile,
}: PreviewPageProps) {
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  const { formatMoney } = useFormatters();
  const { discardSheet } = useDiscardGuard(isEdited);
  const storedPeople = useAppSelector(selectPeople);
  const [openSheet, setOpenSheet] = useState<ParsedHolding | 'problems'>();
  const { file, plan } = preview;
  const { answers, mapping } = pendingDecisions ?? preview;
  const people = [...storedPeople, ...mapping.newPeople];
  const handleClose = () => setOpenSheet(undefined);

  function handleDraftDone(parsed: ParsedHolding, draft: HoldingDraft) {
    onRevise({ answers, mapping: applyHoldingDraft(mapping, parsed, draft) });
    handleClose();
  }

  function renderSheet() {
    if (openSheet === 'problems') {
      return <ProblemsSheet problems={plan.problems} onClose={handleClose} />;
    }
    const choice = openSheet && mapping.choices.get(openSheet.source.key);
    return (
      choice && (
        <HoldingChoiceSheet
          preview={{ ...preview, mapping }}
          parsed={openSheet}
          initialChoice={choice}
          people={people}
          onDone={draft => handleDraftDone(openSheet, draft)}
          onClose={handleClose}
        />
      )
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Import preview"
          backButton="close"
          action={
            !isEdited && (
              <IconButton
                icon="folder-open"
                label="Choose another file"
                onPress={onChooseFile}
              />
            )
          }
        />
      }
      footer={
        <>
          <FooterTotal
            label="Total after import"
            amount={formatMoney(plan.summary.total)}
          />
          <Button
            label="Import"
            isBusy={pendingDecisions !== undefined}
            isDisabled={isChangeSetEmpty(plan.changes)}
            onPress={onImport}
          />
        </>
      }
      sheet={discardSheet ?? renderSheet()}>
      <FlatList
        data={plan.holdings}
        keyExtractor={({ parsed }) => parsed.source.key}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <FileSummary fileName={file.fileName} summary={plan.summary} />
            <FormatQuestions
              file={file}
              answers={answers}
              onChange={next => onRevise({ answers: next, mapping })}
            />
            <ProblemsCard
              problems={plan.problems}
              onShowAll={() => setOpenSheet('problems')}
            />
            <PreviewNotices preview={preview} />
            {plan.holdings.length > 0 && (
              <GroupLabel label="Holdings" value="Tap one to change it" />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === plan.holdings.length - 1}>
            <HoldingPlanRow
              plan={item}
              people={people}
              onPress={() => setOpenSheet(item.parsed)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
