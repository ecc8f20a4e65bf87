import { useState } from 'react';
import {
  previewHoldingDraft,
  type ImportPreview,
} from '../../csv/import/importPreview';
import type { ParsedHolding } from '../../csv/import/parseImportFile';
import type { HoldingChoice } from '../../csv/import/plan/importMapping';
import { readNumberField } from '../../domain/forms/fieldSchemas';
import type { AccountType } from '../../domain/household/entities';
import { fromCents, toCents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useImportContext } from './useImportContext';

/** The edits to one holding of the preview, and the plan that they give. */
export function useHoldingDraft(
  preview: ImportPreview,
  parsed: ParsedHolding,
  initialChoice: HoldingChoice,
) {
  const { region } = useServices();
  const { formatFieldNumber } = useFormatters();
  const context = useImportContext();
  const initialText =
    initialChoice.totalPaidIn === undefined
      ? ''
      : formatFieldNumber(fromCents(initialChoice.totalPaidIn), 'money');
  const [choice, setChoice] = useState(initialChoice);
  const [accountType, setAccountType] = useState<AccountType>();
  const [text, setText] = useState(initialText);

  const reading = text.trim() ? readNumberField(text, 'money', region) : null;
  const totalPaidIn = reading?.value ? toCents(reading.value) : undefined;
  const draft = { choice: { ...choice, totalPaidIn }, accountType };

  function updateChoice(patch: Partial<HoldingChoice>) {
    const next = { ...choice, ...patch };
    if (next.accountId !== choice.accountId) {
      setAccountType(undefined);
    }
    setChoice(next);
  }

  return {
    draft,
    plan: previewHoldingDraft(preview, parsed, draft, context),
    isDirty:
      choice !== initialChoice ||
      accountType !== undefined ||
      text !== initialText,
    paidIn: { text, error: reading?.error, onChangeText: setText },
    updateChoice,
    setAccountType,
  };
}
