import { FooterTotal } from '../../components/Screen/FooterTotal';
import { formatCount } from '../../domain/formatting/textFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useMatchSummary, type ViewFormProps } from './viewForm';

export function MatchTotal({ control }: ViewFormProps) {
  const { formatMoney } = useFormatters();
  const { total, openHoldingCount } = useMatchSummary(control);
  return (
    <FooterTotal
      label={
        openHoldingCount === 0
          ? 'No holdings match'
          : formatCount(openHoldingCount, 'holding matches', 'holdings match')
      }
      amount={formatMoney(total)}
    />
  );
}
