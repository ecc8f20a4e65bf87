import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { RowGroup } from '../../components/Card/RowGroup';
import { PickerField } from '../../components/Field/PickerField';
import { EditOutcome } from '../../components/HoldingEditSheet/EditOutcome';
import { OptionRow } from '../../components/Row/OptionRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { getHoldingKind } from '../../domain/figures/holdingKind';
import { holdingDetailsSchema } from '../../domain/forms/holdingSchemas';
import {
  canBeCashBalance,
  getCompatibleAccounts,
  planHoldingEdit,
} from '../../domain/holdings/planHolding';
import { getById } from '../../domain/household/household';
import { useCommitPlan, useHoldingSnapshot } from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import { CashBalanceField, NameFields, OwnerField } from './detailFields';
import { HoldingFormLayout } from './HoldingFormLayout';

interface EditHoldingFormProps {
  holdingId: string;
}

export function EditHoldingForm({ holdingId }: EditHoldingFormProps) {
  const commitPlan = useCommitPlan();
  const snapshot = useHoldingSnapshot(holdingId);
  const { accountId, name, symbol, ownerPersonId, isCashBalance, mode } =
    snapshot.holding;
  const { form } = useLiveForm(holdingDetailsSchema, {
    accountId,
    name,
    symbol: symbol ?? '',
    ownerPersonId,
    isCashBalance,
  });
  const [isChoosingAccount, setIsChoosingAccount] = useState(false);
  const accounts = getCompatibleAccounts(snapshot.household, accountId);
  const account = getById(accounts, form.watch('accountId'));
  const hasCashSwitch = canBeCashBalance(account, mode);
  const edited = {
    ...snapshot.holding,
    isCashBalance: form.watch('isCashBalance'),
  };

  function handleAccountFieldPress() {
    Keyboard.dismiss();
    setIsChoosingAccount(true);
  }

  function handleAccountChange(newAccountId: string) {
    form.setValue('accountId', newAccountId, { shouldDirty: true });
    setIsChoosingAccount(false);
  }

  return (
    <HoldingFormLayout
      title="Edit holding"
      form={form}
      onSave={details =>
        commitPlan(
          household => planHoldingEdit(household, holdingId, details),
          {
            message:
              account.id === accountId
                ? 'Holding saved'
                : `Moved to ${account.name}`,
            canUndo: true,
          },
        )
      }
      outcome={
        hasCashSwitch && (
          <EditOutcome
            snapshot={{ ...snapshot, kind: getHoldingKind(edited, account) }}
            result={planHoldingEdit(snapshot.household, holdingId, edited)}
          />
        )
      }
      sheet={
        isChoosingAccount && (
          <Sheet
            title="Move to account"
            onClose={() => setIsChoosingAccount(false)}>
            <RowGroup variant="plain">
              {accounts.map(option => (
                <OptionRow
                  key={option.id}
                  leading={<AccountTypeTile type={option.type} />}
                  title={option.name}
                  subtitle={option.institution}
                  isSelected={option.id === account.id}
                  onPress={() => handleAccountChange(option.id)}
                />
              ))}
            </RowGroup>
          </Sheet>
        )
      }>
      <NameFields accountType={account.type} />
      {accounts.length > 1 && (
        <PickerField
          label="Account"
          text={account.name}
          hint="Its history moves with it."
          onPress={handleAccountFieldPress}
        />
      )}
      <OwnerField />
      {hasCashSwitch && <CashBalanceField />}
    </HoldingFormLayout>
  );
}
