import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectSummary,
  selectTotalChange,
  type Scope,
} from '../../store/figures/figureSelectors';
import { AppText } from '../AppText/AppText';
import { TrendPill } from '../TrendPill/TrendPill';

/** The change since the previous valuation date, or else the only such date. */
export function ChangePill({ scope }: { scope: Scope }) {
  const { formatShortDate } = useFormatters();
  const change = useAppSelector(state => selectTotalChange(state, scope));
  const latestDate = useAppSelector(
    state => selectSummary(state, scope).latestValuationDate,
  );
  if (change) {
    return (
      <TrendPill
        amount={change.amount}
        caption={`since ${formatShortDate(change.previousDate)}`}
      />
    );
  }
  return (
    latestDate !== null && (
      <AppText color="headerTextSecondary">{`As of ${formatShortDate(latestDate)}`}</AppText>
    )
  );
}
