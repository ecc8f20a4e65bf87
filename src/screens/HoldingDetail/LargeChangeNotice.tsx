import { useEffect, useState } from 'react';
import { describeLargeChange } from '../../components/HoldingFields/editTexts';
import { Notice } from '../../components/Notice/Notice';
import { detectLargeChange } from '../../domain/holdings/planValueUpdate';
import type { Valuation } from '../../domain/household/entities';
import type { Cents } from '../../domain/numbers/money';
import { useFormatters } from '../../hooks/useFormatters';

const TYPING_PAUSE_MS = 600;

interface LargeChangeNoticeProps {
  previous: Valuation | undefined;
  /** Undefined while a field is invalid. */
  newValue: Cents | undefined;
}

/** Warns about a likely typing error. It does not block saving. */
export function LargeChangeNotice({
  previous,
  newValue,
}: LargeChangeNoticeProps) {
  const formatters = useFormatters();
  const change =
    newValue === undefined ? null : detectLargeChange(previous, newValue);
  const [settledChange, setSettledChange] = useState<typeof change>(null);

  // The first digits of any number are less than half of it, so wait for a pause.
  useEffect(() => {
    if (change === settledChange) {
      return;
    }
    const timer = setTimeout(() => setSettledChange(change), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [change, settledChange, newValue]);

  if (!previous || !change || change !== settledChange) {
    return null;
  }
  return <Notice message={describeLargeChange(formatters, change, previous)} />;
}
