import { AccountTypePicker } from '../../components/AccountTypePicker/AccountTypePicker';
import { PickerField } from '../../components/Field/PickerField';
import { OwnerPicker } from '../../components/Owner/OwnerPicker';
import { SwitchRow } from '../../components/Row/SwitchRow';
import type { HoldingTarget } from '../../csv/import/plan/holdingTarget';
import type { HoldingChoice } from '../../csv/import/plan/importMapping';
import { canBeCashBalance } from '../../domain/holdings/planHolding';
import {
  ACCOUNT_TYPES,
  type AccountType,
  type Person,
} from '../../domain/household/entities';

interface NewHoldingFieldsProps {
  target: HoldingTarget;
  isAccountNew: boolean;
  people: readonly Person[];
  onChange: (patch: Partial<HoldingChoice>) => void;
  onAccountTypeChange: (type: AccountType) => void;
  onChooseAccount: () => void;
}

export function NewHoldingFields({
  target: { holding, account },
  isAccountNew,
  people,
  onChange,
  onAccountTypeChange,
  onChooseAccount,
}: NewHoldingFieldsProps) {
  return (
    <>
      <OwnerPicker
        people={people}
        value={holding.ownerPersonId}
        onChange={ownerPersonId => onChange({ ownerPersonId })}
      />
      <PickerField
        label="Account"
        text={isAccountNew ? `${account.name} (new)` : account.name}
        onPress={onChooseAccount}
      />
      {isAccountNew && (
        <AccountTypePicker
          value={account.type}
          allowedTypes={ACCOUNT_TYPES}
          onChange={onAccountTypeChange}
        />
      )}
      {canBeCashBalance(account, holding.mode) && (
        <SwitchRow
          title="Everyday cash: changes are money in or out, not gain"
          isOn={holding.isCashBalance}
          onChange={isCashBalance => onChange({ isCashBalance })}
        />
      )}
    </>
  );
}
