import { AppText } from '../../components/AppText/AppText';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/Screen/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage/StatusMessage';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectSummary } from '../../store/figures/figureSelectors';
import { HoldingList } from './HoldingList';
import { ViewFilterNotice } from './ViewFilterNotice';

export function ClosedHoldingsScreen({
  navigation,
  route: { params: scope },
}: ScreenProps<'ClosedHoldings'>) {
  const hasClosedHoldings = useAppSelector(
    state =>
      selectSummary(state, { accountId: scope.accountId }).closedHoldingCount >
      0,
  );
  return (
    <Screen header={<ScreenHeader title="Closed holdings" />}>
      <HoldingList
        scope={scope}
        isArchived
        header={
          hasClosedHoldings ? (
            <>
              <AppText color="textSecondary">
                These still count in your gain and your history. Open one to see
                its records or to reopen it.
              </AppText>
              <ViewFilterNotice
                scope={scope}
                countName="closedHoldingCount"
                onShowAll={() => navigation.setParams({ viewId: undefined })}
              />
            </>
          ) : (
            <StatusMessage
              icon="box-archive"
              title="No closed holdings"
              message="When you close a holding of this account, it moves here."
            />
          )
        }
      />
    </Screen>
  );
}
