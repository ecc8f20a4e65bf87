import { useMemo, useRef } from 'react';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteParams } from '../../navigation/routes';
import { selectViews } from '../../store/selectors';
import { PageCarousel } from './PageCarousel';
import { usePageSelection } from './usePageSelection';
import { ViewTabs } from './ViewTabs';

const EVERYTHING_PAGE = { id: undefined, name: 'Everything' };

interface ViewPagerProps {
  routeParams: RouteParams['Dashboard'];
}

export function ViewPager({ routeParams }: ViewPagerProps) {
  const views = useAppSelector(selectViews);
  const pages = useMemo(() => [EVERYTHING_PAGE, ...views], [views]);
  const carouselRef = useRef<CarouselRef>(null);
  const { selectedIndex, selectIndex, pagerKey } = usePageSelection(
    views,
    routeParams,
  );

  // A slide would compute every page on the way, and the carousel ignores a
  // request for the page that a slide has not yet left.
  function handleTabPress(index: number) {
    carouselRef.current?.scrollTo({ index, animated: false });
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
      <PageCarousel
        key={pagerKey}
        ref={carouselRef}
        pages={pages}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
    </>
  );
}
