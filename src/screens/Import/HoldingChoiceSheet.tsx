import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { PickerField } from '../../components/Field/PickerField';
import { SwitchRow } from '../../components/Row/SwitchRow';
import { FooterTotal } from '../../components/Screen/FooterTotal';
import { Sheet } from '../../components/Sheet/Sheet';
import type {
  HoldingDraft,
  ImportPreview,
} from '../../csv/import/importPreview';
import type { ParsedHolding } from '../../csv/import/parseImportFile';
import type { HoldingChoice } from '../../csv/import/plan/importMapping';
import { calculateSummary } from '../../domain/figures/summary';
import type { Person } from '../../domain/household/entities';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectHoldings } from '../../store/selectors';
import { getSignColor } from '../../styles/theme';
import { NewHoldingFields } from './NewHoldingFields';
import { PaidInField } from './PaidInField';
import { AccountList, NEW_HOLDING, StoredHoldingList } from './TargetLists';
import { useHoldingDraft } from './useHoldingDraft';

interface HoldingChoiceSheetProps {
  preview: ImportPreview;
  parsed: ParsedHolding;
  initialChoice: HoldingChoice;
  people: readonly Person[];
  onDone: (draft: HoldingDraft) => void;
  onClose: () => void;
}

export function HoldingChoiceSheet({
  preview,
  parsed,
  initialChoice,
  people,
  onDone,
  onClose,
}: HoldingChoiceSheetProps) {
  const { formatMoney, formatSignedMoney } = useFormatters();
  const { draft, plan, isDirty, paidIn, updateChoice, setAccountType } =
    useHoldingDraft(preview, parsed, initialChoice);
  const [openList, setOpenList] = useState<'holdings' | 'accounts'>();
  const hasStoredHoldings = useAppSelector(selectHoldings).length > 0;
  const { choice } = draft;
  const { holding, account, isNew } = plan.target;
  const { total, gain, hasInvestments } = calculateSummary([plan.figures]);
  const question = choice.isIncluded ? plan.paidInQuestion : undefined;

  function handleSelect(patch: Partial<HoldingChoice>) {
    updateChoice(patch);
    setOpenList(undefined);
  }

  if (openList) {
    const List = openList === 'holdings' ? StoredHoldingList : AccountList;
    return (
      <Sheet
        key={openList}
        title={openList === 'holdings' ? 'Add to' : 'Account'}
        hasOwnList
        onClose={() => setOpenList(undefined)}>
        <List
          mapping={preview.mapping}
          choice={choice}
          onSelect={handleSelect}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={parsed.source.name}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {choice.isIncluded && (
            <FooterTotal
              label={hasInvestments ? `Gain on ${formatMoney(total)}` : 'Value'}
              amount={
                hasInvestments ? formatSignedMoney(gain) : formatMoney(total)
              }
              amountColor={hasInvestments ? getSignColor(gain) : undefined}
            />
          )}
          <Button
            label="Done"
            isDisabled={!!question && paidIn.error !== undefined}
            onPress={() => (isDirty ? onDone(draft) : onClose())}
          />
        </>
      }>
      <SwitchRow
        title="Import this holding"
        isOn={choice.isIncluded}
        onChange={isIncluded => updateChoice({ isIncluded })}
      />
      {question && <PaidInField question={question} {...paidIn} />}
      {choice.isIncluded && hasStoredHoldings && (
        <PickerField
          label="Add to"
          text={isNew ? NEW_HOLDING : `${holding.name} in ${account.name}`}
          onPress={() => setOpenList('holdings')}
        />
      )}
      {choice.isIncluded && isNew && (
        <NewHoldingFields
          target={plan.target}
          isAccountNew={preview.mapping.newAccounts.has(account.id)}
          people={people}
          onChange={updateChoice}
          onAccountTypeChange={setAccountType}
          onChooseAccount={() => setOpenList('accounts')}
        />
      )}
    </Sheet>
  );
}
