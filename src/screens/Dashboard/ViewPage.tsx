import { memo, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { BackupNotice } from '../../components/BackupNotice/BackupNotice';
import { HistoryChartCard } from '../../components/HistoryChartCard/HistoryChartCard';
import { findNewEmptyAccount } from '../../domain/accounts/findNewEmptyAccount';
import { useAppSelector } from '../../hooks/useStore';
import { selectScopeHoldings } from '../../store/figures/figureSelectors';
import {
  selectAccounts,
  selectHousehold,
  selectToday,
} from '../../store/selectors';
import { AccountList } from './AccountList';
import { EmptyHousehold } from './EmptyHousehold';
import { EmptyViewCard } from './EmptyViewCard';
import { GoalCard } from './GoalCard';
import { NewAccountCard } from './NewAccountCard';
import { PageFrame } from './PageFrame';
import { PageHeadline } from './PageHeadline';
import { ReturnCards } from './ReturnCards';

interface ViewPageProps {
  /** Undefined for Everything. */
  viewId: string | undefined;
}

function ViewPageContent({ viewId }: ViewPageProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasAccounts = useAppSelector(state => selectAccounts(state).length > 0);
  const hasHoldings = useAppSelector(
    state => selectScopeHoldings(state, { viewId }).length > 0,
  );
  const newAccount = useAppSelector(state =>
    findNewEmptyAccount(selectHousehold(state), selectToday(state)),
  );
  const newAccountId = newAccount?.id;
  const isEverything = viewId === undefined;

  useEffect(() => {
    if (newAccountId !== undefined) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [newAccountId]);

  return (
    <PageFrame ref={scrollViewRef} headline={<PageHeadline viewId={viewId} />}>
      {newAccount && <NewAccountCard account={newAccount} />}
      {isEverything && <BackupNotice />}
      {isEverything && !hasAccounts && <EmptyHousehold />}
      {hasHoldings && <ReturnCards viewId={viewId} />}
      <GoalCard viewId={viewId} />
      {!isEverything && !hasHoldings && <EmptyViewCard viewId={viewId} />}
      <HistoryChartCard scope={{ viewId }} />
      <AccountList viewId={viewId} />
    </PageFrame>
  );
}

export const ViewPage = memo(ViewPageContent);
