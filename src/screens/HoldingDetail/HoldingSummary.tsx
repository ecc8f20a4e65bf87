import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import {
  describeLoanChange,
  describeUnitCount,
} from '../../components/HoldingFields/editTexts';
import { OwnerChip } from '../../components/Owner/OwnerChip';
import { TintedSummary } from '../../components/TintedHeader/TintedSummary';
import { TotalAmount } from '../../components/TotalAmount/TotalAmount';
import { TrendPill } from '../../components/TrendPill/TrendPill';
import type { HoldingFigures } from '../../domain/figures/holdingFigures';
import type { HoldingKind } from '../../domain/figures/holdingKind';
import { getAbsoluteCents } from '../../domain/numbers/money';
import { useFormatters, type Formatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectSummary,
  selectTotalChange,
} from '../../store/figures/figureSelectors';
import { styles } from './styles';

const TOTAL_LABELS: Record<HoldingKind, string> = {
  investment: 'Value',
  cash: 'Balance',
  loan: 'Amount owed',
};

function describeTotal(
  formatters: Formatters,
  { holding, kind, latestValuation }: HoldingFigures,
): string {
  if (holding.archived && latestValuation) {
    return `Closed on ${formatters.formatDate(latestValuation.date)}`;
  }
  const { units, price } = latestValuation ?? {};
  return units && price
    ? `${describeUnitCount(formatters, units)} × ${formatters.formatPrice(price)}`
    : TOTAL_LABELS[kind];
}

interface HoldingSummaryProps {
  figures: HoldingFigures;
}

export function HoldingSummary({ figures }: HoldingSummaryProps) {
  const { holding, account, kind, value, latestValuation, isStale } = figures;
  const formatters = useFormatters();
  const scope = { holdingId: holding.id };
  const { gain, gainPercent } = useAppSelector(state =>
    selectSummary(state, scope),
  );
  const change = useAppSelector(state =>
    holding.archived ? null : selectTotalChange(state, scope),
  );
  const sinceText = change
    ? `since ${formatters.formatShortDate(change.previousDate)}`
    : '';

  return (
    <TintedSummary accountType={account.type}>
      <View style={styles.summaryRow}>
        <AppText
          variant="row"
          color="headerTextSecondary"
          style={styles.shrink}>
          {describeTotal(formatters, figures)}
        </AppText>
        <OwnerChip ownerPersonId={holding.ownerPersonId} isOnHeader />
      </View>
      <TotalAmount
        amount={getAbsoluteCents(value)}
        label={TOTAL_LABELS[kind]}
      />
      <View style={styles.summaryRow}>
        {kind === 'investment' && (
          <TrendPill
            amount={gain}
            caption={`gain, ${formatters.formatSignedPercent(gainPercent)}`}
          />
        )}
        {kind === 'cash' && change && (
          <TrendPill amount={change.amount} caption={sinceText} />
        )}
        {kind === 'loan' && change && (
          <Badge
            tone={change.amount < 0n ? 'negative' : 'positive'}
            label={`${describeLoanChange(formatters, change.amount)} ${sinceText}`}
          />
        )}
        {isStale && latestValuation && (
          <Badge
            tone="warning"
            label={`Updated ${formatters.formatAge(latestValuation.date)}`}
          />
        )}
      </View>
    </TintedSummary>
  );
}
