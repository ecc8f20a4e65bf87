import { useController, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { RowGroup } from '../../components/Card/RowGroup';
import { FormTextField } from '../../components/Field/formFields';
import { OwnerPicker } from '../../components/Owner/OwnerPicker';
import { SwitchRow } from '../../components/Row/SwitchRow';
import type { holdingDetailsSchema } from '../../domain/forms/holdingSchemas';
import type { AccountType } from '../../domain/household/entities';

type DetailValues = z.input<typeof holdingDetailsSchema>;

const EXAMPLE_NAMES: Record<AccountType, string> = {
  broker: 'World equity fund',
  bank: 'Balance',
  pension: 'Balanced plan',
  deposit: '2-year deposit',
  property: 'House',
  loan: 'Home loan',
  other: 'Gold coins',
};

interface NameFieldsProps {
  accountType: AccountType;
  autoFocus?: boolean;
}

export function NameFields({ accountType, autoFocus }: NameFieldsProps) {
  const { control, setFocus } = useFormContext<DetailValues>();
  const hasSymbol = accountType !== 'loan';
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={`For example ${EXAMPLE_NAMES[accountType]}`}
        autoFocus={autoFocus}
        returnKeyType={hasSymbol ? 'next' : 'done'}
        onSubmitEditing={hasSymbol ? () => setFocus('symbol') : undefined}
      />
      {hasSymbol && (
        <FormTextField
          control={control}
          name="symbol"
          label="Symbol"
          isOptional
          placeholder="For example VWRL"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}

export function OwnerField() {
  const { field } = useController<DetailValues, 'ownerPersonId'>({
    name: 'ownerPersonId',
  });
  return <OwnerPicker value={field.value} onChange={field.onChange} />;
}

export function CashBalanceField() {
  const { field } = useController<DetailValues, 'isCashBalance'>({
    name: 'isCashBalance',
  });
  return (
    <RowGroup>
      <SwitchRow
        title="Everyday cash: changes are money in or out, not gain"
        isOn={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
