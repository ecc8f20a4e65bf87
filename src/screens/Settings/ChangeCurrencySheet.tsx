import { useState } from 'react';
import { RowGroup } from '../../components/Card/RowGroup';
import { CurrencySheet } from '../../components/CurrencySheet/CurrencySheet';
import { Row } from '../../components/Row/Row';
import { ConfirmationSheet } from '../../components/Sheet/ConfirmationSheet';
import { createAmountFormatters } from '../../domain/formatting/amountFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSummary } from '../../store/figures/figureSelectors';
import { selectSettings } from '../../store/selectors';
import { changeBaseCurrency } from '../../store/settings/updateSettings';

/** The currency list, then the confirmation of the choice. */
export function ChangeCurrencySheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { region } = useServices();
  const { formatMoney, areAmountsHidden } = useFormatters();
  const { baseCurrency } = useAppSelector(selectSettings);
  const total = useAppSelector(state => selectSummary(state, {}).total);
  const [newCurrency, setNewCurrency] = useState<string | null>(null);

  if (newCurrency === null) {
    return (
      <CurrencySheet
        selectedCode={baseCurrency}
        onSelect={code =>
          code === baseCurrency ? onClose() : setNewCurrency(code)
        }
        onClose={onClose}
      />
    );
  }

  const handleConfirm = async () => {
    if (await dispatch(changeBaseCurrency(newCurrency))) {
      onClose();
    }
  };

  return (
    <ConfirmationSheet
      title={`Show amounts in ${newCurrency}?`}
      message="Only the label changes. Nothing is converted, so every number stays as you entered it."
      confirmLabel="Change"
      onConfirm={handleConfirm}
      onClose={onClose}>
      <RowGroup variant="plain">
        <Row title="Your total now" amount={formatMoney(total)} />
        <Row
          title="After the change"
          amount={createAmountFormatters(
            region,
            newCurrency,
            areAmountsHidden,
          ).formatMoney(total)}
        />
      </RowGroup>
    </ConfirmationSheet>
  );
}
