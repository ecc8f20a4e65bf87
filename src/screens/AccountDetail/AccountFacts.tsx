import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { RowGroup } from '../../components/Card/RowGroup';
import { Row } from '../../components/Row/Row';
import type { Account } from '../../domain/household/entities';
import { toPercent } from '../../domain/returns/annualRate';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import {
  selectAnnualRate,
  selectSummary,
} from '../../store/figures/figureSelectors';

interface AccountFactsProps {
  account: Account;
  scope: RouteParams['AccountDetail'];
}

/** The cards under the holdings: closed holdings, returns and the note. */
export function AccountFacts({ account, scope }: AccountFactsProps) {
  const navigation = useNavigation();
  const { formatMoney, formatSignedPercent } = useFormatters();
  const summary = useAppSelector(state => selectSummary(state, scope));
  const rate = useAppSelector(state => selectAnnualRate(state, scope));
  // The row stays when the view hides them all, so that they can be reached.
  const totalClosedCount = useAppSelector(
    state => selectSummary(state, { accountId: account.id }).closedHoldingCount,
  );

  return (
    <>
      {totalClosedCount > 0 && (
        <RowGroup>
          <Row
            title="Closed holdings"
            value={
              summary.closedHoldingCount === totalClosedCount
                ? `${totalClosedCount}`
                : `${summary.closedHoldingCount} of ${totalClosedCount}`
            }
            hasChevron
            onPress={() => navigation.navigate('ClosedHoldings', scope)}
          />
        </RowGroup>
      )}
      {summary.hasInvestments && (
        <RowGroup>
          <Row title="Paid in" amount={formatMoney(summary.netContribution)} />
          {rate !== null && (
            <Row
              title="Yearly return"
              amount={formatSignedPercent(toPercent(rate))}
            />
          )}
        </RowGroup>
      )}
      {account.note !== null && (
        <Card>
          <AppText role="heading" variant="label" color="textSecondary">
            Note
          </AppText>
          <AppText selectable>{account.note}</AppText>
        </Card>
      )}
    </>
  );
}
