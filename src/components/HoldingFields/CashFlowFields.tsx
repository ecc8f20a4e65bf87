import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import {
  FormDateField,
  FormNumberField,
  FormTextField,
} from '../Field/formFields';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';
import { CASH_FLOW_DIRECTIONS } from './editTexts';

interface CashFlowValues {
  direction: 'in' | 'out';
  amount: string;
  date: string;
  note: string;
}

interface CashFlowFieldsProps {
  hasDirection?: boolean;
  autoFocus?: boolean;
  amountHint?: string;
  /** Shown under the amount: what happens to the value. */
  children?: ReactNode;
}

export function CashFlowFields({
  hasDirection = true,
  autoFocus,
  amountHint,
  children,
}: CashFlowFieldsProps) {
  const { control } = useFormContext<CashFlowValues>();
  const { field: direction } = useController({ control, name: 'direction' });
  return (
    <>
      {hasDirection && (
        <SegmentedControl
          label="Direction"
          options={CASH_FLOW_DIRECTIONS}
          value={direction.value}
          onChange={direction.onChange}
        />
      )}
      <FormNumberField
        control={control}
        name="amount"
        label="Amount"
        kind="money"
        hint={amountHint}
        autoFocus={autoFocus}
      />
      {children}
      <FormDateField control={control} name="date" label="Date" />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        isOptional
        returnKeyType="done"
      />
    </>
  );
}
