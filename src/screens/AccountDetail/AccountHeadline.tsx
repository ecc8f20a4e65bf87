import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { TintedSummary } from '../../components/TintedHeader/TintedSummary';
import { TotalAmount } from '../../components/TotalAmount/TotalAmount';
import { TrendPill } from '../../components/TrendPill/TrendPill';
import { ChangePill } from '../../components/UpdateValuesRow/ChangePill';
import { UpdateValuesRow } from '../../components/UpdateValuesRow/UpdateValuesRow';
import { ACCOUNT_TYPE_LABELS } from '../../domain/formatting/textFormatters';
import type { Account } from '../../domain/household/entities';
import { toPercent } from '../../domain/returns/annualRate';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import {
  selectAnnualRate,
  selectSummary,
} from '../../store/figures/figureSelectors';
import { SPACING } from '../../styles/tokens';

interface AccountHeadlineProps {
  account: Account;
  scope: RouteParams['AccountDetail'];
}

export function AccountHeadline({ account, scope }: AccountHeadlineProps) {
  const { formatSignedPercent } = useFormatters();
  const summary = useAppSelector(state => selectSummary(state, scope));
  const rate = useAppSelector(state => selectAnnualRate(state, scope));
  const typeLabel = ACCOUNT_TYPE_LABELS[account.type].singular;

  return (
    <TintedSummary accountType={account.type}>
      <AppText variant="row" color="headerTextSecondary">
        {account.institution
          ? `${typeLabel} · ${account.institution}`
          : typeLabel}
      </AppText>
      <TotalAmount amount={summary.total} label="Account total" />
      <UpdateValuesRow scope={scope}>
        {summary.hasInvestments ? (
          <TrendPill
            amount={summary.gain}
            caption={`gain, ${formatSignedPercent(summary.gainPercent)}`}
          />
        ) : (
          <ChangePill scope={scope} />
        )}
      </UpdateValuesRow>
      {rate !== null && (
        <AppText color="headerTextSecondary" style={styles.rate}>
          {'Yearly return '}
          <AppText variant="bodyStrong">
            {formatSignedPercent(toPercent(rate))}
          </AppText>
        </AppText>
      )}
    </TintedSummary>
  );
}

const styles = StyleSheet.create({ rate: { marginTop: SPACING.xs } });
