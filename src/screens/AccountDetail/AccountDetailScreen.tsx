import { AddButton } from '../../components/AddButton/AddButton';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { TintedHeader } from '../../components/TintedHeader/TintedHeader';
import { findById } from '../../domain/household/household';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectSummary } from '../../store/figures/figureSelectors';
import { selectAccounts } from '../../store/selectors';
import { AccountFooter } from './AccountFooter';
import { AccountHeadline } from './AccountHeadline';
import { EmptyAccountCard } from './EmptyAccountCard';
import { HoldingList } from './HoldingList';
import { ViewFilterNotice } from './ViewFilterNotice';

export function AccountDetailScreen({
  navigation,
  route: { params: scope },
}: ScreenProps<'AccountDetail'>) {
  const { accountId } = scope;
  const account = useAppSelector(state =>
    findById(selectAccounts(state), accountId),
  );
  const summary = useAppSelector(state => selectSummary(state, { accountId }));
  const hasVisibleHoldings = useAppSelector(
    state => selectSummary(state, scope).openHoldingCount > 0,
  );
  if (!account) {
    return null;
  }
  const isEmpty = summary.openHoldingCount === 0;

  function handleAddHolding() {
    navigation.navigate('HoldingEditor', { accountId });
  }

  return (
    <Screen
      header={
        <TintedHeader
          accountType={account.type}
          title={account.name}
          action={
            <IconButton
              icon="pen"
              label="Edit account"
              variant="header"
              onPress={() =>
                navigation.navigate('AccountEditor', { accountId })
              }
            />
          }
        />
      }
      floatingButton={
        !isEmpty && <AddButton label="Add holding" onPress={handleAddHolding} />
      }>
      <HoldingList
        scope={scope}
        isArchived={false}
        summary={<AccountHeadline account={account} scope={scope} />}
        header={
          <>
            <ViewFilterNotice
              scope={scope}
              countName="openHoldingCount"
              onShowAll={() => navigation.setParams({ viewId: undefined })}
            />
            {hasVisibleHoldings && <SectionTitle title="Holdings" />}
            {isEmpty && (
              <EmptyAccountCard
                accountType={account.type}
                hasClosedHoldings={summary.closedHoldingCount > 0}
                onAddHolding={handleAddHolding}
              />
            )}
          </>
        }
        footer={<AccountFooter account={account} scope={scope} />}
      />
    </Screen>
  );
}
