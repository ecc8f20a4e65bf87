import { RowGroup } from '../../components/Card/RowGroup';
import { getAbsoluteCents, type Cents } from '../../domain/numbers/money';
import { toPercent } from '../../domain/returns/annualRate';
import { useFormatters, type Formatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectSummary, type Scope } from '../../store/figures/figureSelectors';
import {
  selectOpeningGain,
  selectPeriodAnnualRate,
} from '../../store/figures/returnsSelectors';
import { getSignColor } from '../../styles/theme';
import { FigureRow } from './FigureRow';

const RATE_EXPLANATION =
  'The steady yearly interest that would give the same growth, counting when you paid in and took out.';
const MISSING_RATE_EXPLANATION =
  'Shown when this period covers a full year of investing and a rate can be worked out.';

function explainGain(openingGain: Cents, { formatMoney }: Formatters): string {
  const definition =
    'What your investments are worth, minus all you paid in, plus all you took out. The Dashboard’s percentage compares it with all you paid in.';
  if (openingGain === 0n) {
    return definition;
  }
  const difference = formatMoney(getAbsoluteCents(openingGain));
  return openingGain > 0n
    ? `${definition} The gain is ${difference} more than all-time growth, because it includes what they earned before their first value here.`
    : `${definition} The gain is ${difference} less than all-time growth, because it includes what they lost before their first value here.`;
}

export function PerformanceCard({ scope }: { scope: Scope }) {
  const formatters = useFormatters();
  const { gain } = useAppSelector(state => selectSummary(state, scope));
  const openingGain = useAppSelector(state => selectOpeningGain(state, scope));
  const rate = useAppSelector(state => selectPeriodAnnualRate(state, scope));

  return (
    <RowGroup>
      <FigureRow
        isEmphasized
        title="Yearly return"
        figure={formatters.formatSignedPercent(toPercent(rate))}
        figureColor={getSignColor(rate ?? 0)}
        explanation={
          rate === null ? MISSING_RATE_EXPLANATION : RATE_EXPLANATION
        }
      />
      <FigureRow
        title="Gain, all time"
        figure={formatters.formatSignedMoney(gain)}
        figureColor={getSignColor(gain)}
        explanation={explainGain(openingGain, formatters)}
      />
    </RowGroup>
  );
}
