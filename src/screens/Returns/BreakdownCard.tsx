import { RowGroup } from '../../components/Card/RowGroup';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectSummary, type Scope } from '../../store/figures/figureSelectors';
import {
  selectPeriod,
  selectPeriodBreakdown,
} from '../../store/figures/returnsSelectors';
import { getSignColor } from '../../styles/theme';
import { FigureRow } from './FigureRow';

/** The steps from the total at the start of the period to today's. */
export function BreakdownCard({ scope }: { scope: Scope }) {
  const { formatDate, formatMoney, formatSignedMoney } = useFormatters();
  const summary = useAppSelector(state => selectSummary(state, scope));
  const period = useAppSelector(state => selectPeriod(state, scope));
  const breakdown = useAppSelector(state =>
    selectPeriodBreakdown(state, scope),
  );

  return (
    <RowGroup>
      <FigureRow
        title={formatDate(period.start)}
        figure={formatMoney(breakdown.startTotal)}
        explanation="The total when this period began."
      />
      {breakdown.newHoldingValue !== 0n && (
        <FigureRow
          title="New holdings"
          figure={formatSignedMoney(breakdown.newHoldingValue)}
          explanation="The first value of each investment you added."
        />
      )}
      {summary.hasInvestments && (
        <FigureRow
          title={breakdown.netContribution < 0n ? 'Taken out' : 'Paid in'}
          figure={formatSignedMoney(breakdown.netContribution)}
          explanation="Further contributions, minus withdrawals."
        />
      )}
      {summary.hasCash && (
        <FigureRow
          title="Cash"
          figure={formatSignedMoney(breakdown.cashChange)}
          explanation="How your everyday cash changed."
        />
      )}
      {summary.hasLoans && (
        <FigureRow
          title="Loans"
          figure={formatSignedMoney(breakdown.loanChange)}
          explanation="What you repaid, minus what you borrowed."
        />
      )}
      {summary.hasInvestments && (
        <FigureRow
          title="Growth"
          figure={formatSignedMoney(breakdown.periodGain)}
          figureColor={getSignColor(breakdown.periodGain)}
          explanation="What your investments earned or lost."
        />
      )}
      <FigureRow
        isEmphasized
        title="Today"
        figure={formatMoney(breakdown.endTotal)}
        explanation="The lines above add up to this."
      />
    </RowGroup>
  );
}
