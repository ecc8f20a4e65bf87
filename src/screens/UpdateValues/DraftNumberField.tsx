import { useContext, useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import {
  NumberField,
  type NumberFieldProps,
} from '../../components/Field/NumberField';
import { getFieldKind } from '../../domain/bulkUpdate/draftFacts';
import type { DraftField } from '../../domain/bulkUpdate/valueDraft';
import { HIDDEN_AMOUNT } from '../../domain/formatting/amountFormatters';
import type { Holding } from '../../domain/household/entities';
import type { DecimalString } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectActiveField } from '../../store/bulkUpdate/bulkUpdateSelectors';
import { activeFieldChanged } from '../../store/bulkUpdate/bulkUpdateSlice';
import { ActiveInputContext } from './useActiveFieldScrolling';

// iOS adds a toolbar to the decimal pad for "next", which would repeat the footer's.
const RETURN_KEY_TYPE = Platform.OS === 'ios' ? undefined : 'next';

interface DraftNumberFieldProps extends Omit<NumberFieldProps, 'kind'> {
  holding: Holding;
  field: DraftField;
  /** Shown as the placeholder. */
  defaultNumber: DecimalString | null;
}

/** A number field that takes the focus when it becomes the active field. */
export function DraftNumberField({
  holding,
  field,
  defaultNumber,
  ...fieldProps
}: DraftNumberFieldProps) {
  const dispatch = useAppDispatch();
  const { areAmountsHidden, formatFieldNumber } = useFormatters();
  const setActiveInput = useContext(ActiveInputContext);
  const inputRef = useRef<TextInput>(null);
  const kind = getFieldKind(field, holding);
  const activation = useAppSelector(state => {
    const active = selectActiveField(state);
    return active?.holdingId === holding.id && active.field === field
      ? active
      : null;
  });

  useEffect(() => {
    if (activation) {
      inputRef.current?.focus();
      setActiveInput(inputRef.current);
      return () => setActiveInput(null);
    }
  }, [activation, setActiveInput]);

  function getPlaceholder(): string | undefined {
    if (defaultNumber === null) {
      return undefined;
    }
    return areAmountsHidden
      ? HIDDEN_AMOUNT
      : formatFieldNumber(defaultNumber, kind);
  }

  function handleFocus() {
    if (!activation) {
      dispatch(activeFieldChanged({ holdingId: holding.id, field }));
    }
  }

  return (
    <NumberField
      ref={inputRef}
      kind={kind}
      placeholder={getPlaceholder()}
      returnKeyType={RETURN_KEY_TYPE}
      submitBehavior="submit"
      onFocus={handleFocus}
      {...fieldProps}
    />
  );
}
