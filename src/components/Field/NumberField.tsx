import { useState } from 'react';
import { HIDDEN_AMOUNT } from '../../domain/formatting/amountFormatters';
import { readNumberField } from '../../domain/forms/fieldSchemas';
import type { NumberKind } from '../../domain/limits';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText/AppText';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  kind: NumberKind;
  value: string;
  onChangeText: (text: string) => void;
  hasCurrencySymbol?: boolean;
}

/**
 * On blur, shows the number as it was read. With Hide amounts on, its text is
 * visible only while it has focus.
 */
export function NumberField({
  kind,
  value,
  onChangeText,
  hasCurrencySymbol = kind !== 'units',
  onFocus,
  onBlur,
  ...fieldProps
}: NumberFieldProps) {
  const { region } = useServices();
  const {
    areAmountsHidden,
    currencySymbol,
    isCurrencySymbolFirst,
    formatFieldNumber,
  } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const isMasked = areAmountsHidden && !isFocused && value !== '';
  const symbol = hasCurrencySymbol && (
    <AppText aria-hidden variant="input" color="textSecondary">
      {currencySymbol}
    </AppText>
  );

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    const number = readNumberField(value, kind, region).value;
    const formattedText =
      number === undefined ? value : formatFieldNumber(number, kind);
    if (formattedText !== value) {
      onChangeText(formattedText);
    }
    onBlur?.();
  }

  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      autoCorrect={false}
      value={isMasked ? HIDDEN_AMOUNT : value}
      leading={isCurrencySymbolFirst && symbol}
      trailing={!isCurrencySymbolFirst && symbol}
      onChangeText={onChangeText}
      onFocus={handleFocus}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}
