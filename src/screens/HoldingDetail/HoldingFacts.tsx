import { RowGroup } from '../../components/Card/RowGroup';
import { Row } from '../../components/Row/Row';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import { toPercent } from '../../domain/returns/annualRate';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectAnnualRate } from '../../store/figures/figureSelectors';
import { getSignColor } from '../../styles/theme';

interface HoldingFactsProps {
  figures: HoldingFigures;
}

export function HoldingFacts({
  figures: { holding, account, kind, netContribution },
}: HoldingFactsProps) {
  const { formatMoney, formatSignedPercent } = useFormatters();
  const annualRate = useAppSelector(state =>
    selectAnnualRate(state, { holdingId: holding.id }),
  );
  return (
    <RowGroup>
      {annualRate !== null && (
        <Row
          title="Yearly return"
          subtitle="Over all time"
          amount={formatSignedPercent(toPercent(annualRate))}
          amountColor={getSignColor(annualRate)}
        />
      )}
      {kind === 'investment' && !holding.archived && (
        <Row
          title="Paid in"
          subtitle="After withdrawals"
          amount={formatMoney(netContribution)}
        />
      )}
      <Row title="Account" value={account.name} />
      {holding.symbol !== null && <Row title="Symbol" value={holding.symbol} />}
    </RowGroup>
  );
}
