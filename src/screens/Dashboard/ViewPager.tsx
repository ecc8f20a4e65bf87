import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Easing } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselAnimation,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import { selectViews } from '../../store/selectors';
import { DeferredPage } from './DeferredPage';
import { usePageSelection } from './usePageSelection';
import { ViewTabs } from './ViewTabs';

const EVERYTHING_PAGE = { id: undefined, name: 'Everything' };

/** Without looping, the carousel mounts this many pages minus one on each side. */
const RENDER_WINDOW_SIZE = 2;

const PAGE_ANIMATION: CarouselAnimation = {
  type: 'timing',
  duration: 280,
  easing: Easing.out(Easing.cubic),
};

/** Leaves vertical drags to the page's scroll view. */
function configureSwipe(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-12, 12]).failOffsetY([-12, 12]);
  gesture.config.touchAction = 'pan-y';
}

interface ViewPagerProps {
  routeParams: RouteParams['Dashboard'];
}

export function ViewPager({ routeParams }: ViewPagerProps) {
  const { width } = useSafeAreaFrame();
  const views = useAppSelector(selectViews);
  const pages = useMemo(() => [EVERYTHING_PAGE, ...views], [views]);
  const carouselRef = useRef<CarouselRef>(null);
  const { selectedIndex, selectIndex, pagerKey } = usePageSelection(
    views,
    routeParams,
  );

  // Sliding to a distant page would compute every page on the way.
  function handleTabPress(index: number) {
    carouselRef.current?.scrollTo({
      index,
      animated: Math.abs(index - selectedIndex) === 1,
    });
  }

  return (
    <>
      {views.length > 0 && (
        <ViewTabs
          tabs={pages}
          selectedIndex={selectedIndex}
          onPress={handleTabPress}
        />
      )}
      <Carousel
        key={pagerKey}
        ref={carouselRef}
        data={pages}
        defaultIndex={selectedIndex}
        itemSize={width}
        renderWindowSize={RENDER_WINDOW_SIZE}
        scrollEnabled={views.length > 0}
        overscrollEnabled={false}
        animation={PAGE_ANIMATION}
        style={styles.carousel}
        onConfigurePanGesture={configureSwipe}
        onProgressChange={progress => selectIndex(Math.round(progress))}
        renderItem={({ item, index }) => (
          <DeferredPage viewId={item.id} isSelected={index === selectedIndex} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ carousel: { flex: 1 } });
