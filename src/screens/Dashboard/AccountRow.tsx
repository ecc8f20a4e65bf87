import { useNavigation } from '@react-navigation/native';
import { AccountTypeTile } from '../../components/AccountTypeTile/AccountTypeTile';
import { Row } from '../../components/Row/Row';
import { describeRow } from '../../components/Row/RowContent';
import { StaleMarker } from '../../components/StaleMarker/StaleMarker';
import type { AccountSummary } from '../../domain/figures/accountGroups';
import { formatCount } from '../../domain/formatting/textFormatters';
import { useFormatters, type Formatters } from '../../hooks/useFormatters';
import { getSignColor } from '../../styles/theme';

function describeHoldings(
  summary: AccountSummary,
  { formatAge, formatRecentDate }: Formatters,
): string {
  const { openHoldingCount, closedHoldingCount, latestValuationDate } = summary;
  const noun = summary.account.type === 'loan' ? 'loan' : 'holding';
  if (summary.staleSince !== null) {
    return `Updated ${formatAge(summary.staleSince)}`;
  }
  if (openHoldingCount === 0) {
    return closedHoldingCount === 0
      ? `No ${noun}s yet`
      : formatCount(closedHoldingCount, `closed ${noun}`);
  }
  const count = formatCount(openHoldingCount, noun);
  return latestValuationDate === null
    ? count
    : `${count} · ${formatRecentDate(latestValuationDate)}`;
}

interface AccountRowProps {
  summary: AccountSummary;
  viewId: string | undefined;
}

export function AccountRow({ summary, viewId }: AccountRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { account, total, gainPercent, staleSince } = summary;
  const texts = {
    title: account.name,
    subtitle: describeHoldings(summary, formatters),
    amount: formatters.formatMoney(total),
    detail:
      gainPercent === null
        ? undefined
        : formatters.formatSignedPercent(gainPercent),
  };

  return (
    <Row
      {...texts}
      leading={<AccountTypeTile type={account.type} />}
      subtitle={
        staleSince === null ? (
          texts.subtitle
        ) : (
          <StaleMarker label={texts.subtitle} />
        )
      }
      detailColor={getSignColor(gainPercent ?? 0)}
      accessibilityLabel={describeRow(texts)}
      onPress={() =>
        navigation.navigate('AccountDetail', { accountId: account.id, viewId })
      }
    />
  );
}
