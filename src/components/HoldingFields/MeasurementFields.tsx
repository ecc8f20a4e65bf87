import { useFormContext } from 'react-hook-form';
import type { HoldingKind } from '../../domain/figures/holdingKind';
import type { DecimalString } from '../../domain/numbers/money';
import type { Formatters } from '../../hooks/useFormatters';
import { Columns } from '../Columns/Columns';
import { FormNumberField } from '../Field/formFields';

interface MeasurementValues {
  priceOrValue: string;
  units: string;
}

/** Returns the text of the fields for stored amounts. */
export function toMeasurementValues(
  { formatFieldNumber }: Formatters,
  priceOrValue: DecimalString | null | undefined,
  units: DecimalString | null,
): MeasurementValues {
  return {
    priceOrValue: priceOrValue
      ? formatFieldNumber(priceOrValue, units === null ? 'money' : 'price')
      : '',
    units: units === null ? '' : formatFieldNumber(units, 'units'),
  };
}

interface MeasurementFieldsProps {
  hasUnits: boolean;
  kind: HoldingKind;
  isUnitsFirst?: boolean;
  /** Applies to the price or value. */
  autoFocus?: boolean;
}

/** Price and units, or the one value field. */
export function MeasurementFields({
  hasUnits,
  kind,
  isUnitsFirst = false,
  autoFocus,
}: MeasurementFieldsProps) {
  const { control, setFocus } = useFormContext<MeasurementValues>();
  const valueLabel = kind === 'loan' ? 'Amount owed' : 'Value';
  const priceOrValueField = (
    <FormNumberField
      control={control}
      name="priceOrValue"
      label={hasUnits ? 'Price' : valueLabel}
      kind={hasUnits ? 'price' : 'money'}
      autoFocus={autoFocus}
    />
  );
  if (!hasUnits) {
    return priceOrValueField;
  }
  const unitsField = (
    <FormNumberField
      control={control}
      name="units"
      label="Units"
      kind="units"
      returnKeyType={isUnitsFirst ? 'next' : 'done'}
      onSubmitEditing={
        isUnitsFirst ? () => setFocus('priceOrValue') : undefined
      }
    />
  );
  return (
    <Columns>
      {isUnitsFirst ? unitsField : priceOrValueField}
      {isUnitsFirst ? priceOrValueField : unitsField}
    </Columns>
  );
}
