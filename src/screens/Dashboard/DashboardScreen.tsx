import { Screen } from '../../components/Screen/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectLoadStatus } from '../../store/selectors';
import { HeaderBackdrop } from './HeaderBackdrop';
import { LoadingPage } from './LoadingPage';
import { TopBar } from './TopBar';
import { ViewPager } from './ViewPager';

export function DashboardScreen({ route }: ScreenProps<'Dashboard'>) {
  const isReady = useAppSelector(state => selectLoadStatus(state) === 'ready');
  return (
    <Screen>
      <HeaderBackdrop />
      <TopBar isDisabled={!isReady} />
      {isReady ? <ViewPager routeParams={route.params} /> : <LoadingPage />}
    </Screen>
  );
}
