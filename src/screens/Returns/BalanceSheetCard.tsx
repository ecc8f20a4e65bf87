import { RowGroup } from '../../components/Card/RowGroup';
import type { BalanceSheet } from '../../domain/returns/allocation';
import { useFormatters } from '../../hooks/useFormatters';
import { FigureRow } from './FigureRow';

export function BalanceSheetCard({ balance }: { balance: BalanceSheet }) {
  const { formatMoney } = useFormatters();
  return (
    <RowGroup>
      <FigureRow
        title="You own"
        figure={formatMoney(balance.assets)}
        explanation="Your investments and everyday cash."
      />
      <FigureRow
        title="You owe"
        figure={formatMoney(-balance.liabilities)}
        explanation="What is left to repay on your loans."
      />
      <FigureRow
        isEmphasized
        title="Net worth"
        figure={formatMoney(balance.netWorth)}
        explanation="What you own, minus what you owe."
      />
    </RowGroup>
  );
}
