import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { RowGroup } from '../../components/Card/RowGroup';
import { Row } from '../../components/Row/Row';
import type { Account } from '../../domain/household/entities';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import { selectSummary } from '../../store/figures/figureSelectors';

interface AccountFooterProps {
  account: Account;
  scope: RouteParams['AccountDetail'];
}

/** The cards under the holdings: closed holdings and the note. */
export function AccountFooter({ account, scope }: AccountFooterProps) {
  const navigation = useNavigation();
  const summary = useAppSelector(state => selectSummary(state, scope));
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
