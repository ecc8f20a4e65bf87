import { useState } from 'react';
import { Field } from '../../components/Field/Field';
import { MeasurementFields } from '../../components/HoldingFields/MeasurementFields';
import { SuggestedNumberField } from '../../components/HoldingFields/suggestedFields';
import { Notice } from '../../components/Notice/Notice';
import { FooterTotal } from '../../components/Screen/FooterTotal';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { getHoldingKind } from '../../domain/figures/holdingKind';
import { createNewHoldingSchema } from '../../domain/forms/holdingSchemas';
import { isTooLarge } from '../../domain/holdings/checkAmounts';
import { describeRefusal } from '../../domain/holdings/describeRefusal';
import {
  canBeCashBalance,
  getHoldingDefaults,
  planHoldingCreation,
} from '../../domain/holdings/planHolding';
import { createMeasurement } from '../../domain/holdings/records';
import { getById } from '../../domain/household/household';
import { toCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useCommitPlan, useSchemaContext } from '../../hooks/useHoldingEdit';
import { useLiveForm } from '../../hooks/useLiveForm';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/selectors';
import { CashBalanceField, NameFields, OwnerField } from './detailFields';
import { HoldingFormLayout } from './HoldingFormLayout';

const MODE_OPTIONS = [
  { value: 'units', label: 'Units × price' },
  { value: 'valued', label: 'Value', accessibilityLabel: 'Track by value' },
] as const;

interface NewHoldingFormProps {
  accountId: string;
}

export function NewHoldingForm({ accountId }: NewHoldingFormProps) {
  const { formatDate, formatMoney } = useFormatters();
  const commitPlan = useCommitPlan();
  const [account] = useState(
    useAppSelector(state => getById(selectAccounts(state), accountId)),
  );
  const defaults = getHoldingDefaults(account);
  const [mode, setMode] = useState(defaults.mode);
  const hasUnits = mode === 'units';
  const { form, validFields } = useLiveForm(
    createNewHoldingSchema(useSchemaContext(), hasUnits),
    {
      accountId,
      name: '',
      symbol: '',
      ownerPersonId: null,
      isCashBalance: defaults.isCashBalance,
      priceOrValue: '',
      units: '',
    },
  );
  const { priceOrValue, units, isCashBalance = false } = validFields;
  const hasCashSwitch = canBeCashBalance(account, mode);
  const kind = getHoldingKind(
    { isCashBalance: hasCashSwitch && isCashBalance },
    account,
  );
  const value =
    priceOrValue && units !== undefined
      ? createMeasurement(priceOrValue, units).value
      : undefined;
  const isValueTooLarge = isTooLarge(value ?? null);

  return (
    <HoldingFormLayout
      title="New holding"
      form={form}
      onSave={async values =>
        !isValueTooLarge &&
        commitPlan((household, context) =>
          planHoldingCreation(household, values, context),
        )
      }
      outcome={
        isValueTooLarge ? (
          <Notice
            tone="negative"
            message={describeRefusal({ reason: 'valueTooLarge' }, formatDate)}
          />
        ) : (
          <FooterTotal
            label={kind === 'loan' ? 'Owed today' : 'Value today'}
            amount={value ? formatMoney(toCents(value)) : '—'}
          />
        )
      }>
      <NameFields accountType={account.type} autoFocus />
      {kind !== 'loan' && (
        <Field label="Track by">
          <SegmentedControl
            label="Track by"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
        </Field>
      )}
      <MeasurementFields hasUnits={hasUnits} kind={kind} isUnitsFirst />
      <OwnerField />
      {hasCashSwitch && <CashBalanceField />}
      {kind === 'investment' && (
        <SuggestedNumberField
          name="initialContribution"
          kind="money"
          label="Paid in so far"
          hint="Gain is measured from this. It starts at today’s value."
          suggestion={value}
        />
      )}
    </HoldingFormLayout>
  );
}
