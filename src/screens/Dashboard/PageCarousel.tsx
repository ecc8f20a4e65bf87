import { useCallback, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DeferredPage } from './DeferredPage';

/** Without looping, the carousel mounts this many pages minus one on each side. */
const RENDER_WINDOW_SIZE = 2;
/** The distance that tells a swipe from a vertical scroll. */
const DIRECTION_THRESHOLD = 12;
/** In points per second. */
const MIN_FLICK_VELOCITY = 100;
const PAGE_ANIMATION = {
  type: 'timing',
  duration: 280,
  easing: Easing.out(Easing.cubic),
} as const;

interface PageCarouselProps {
  pages: { id: string | undefined }[];
  /** Positions the carousel when it mounts, and follows `onSelect` after that. */
  selectedIndex: number;
  /** Called while the carousel moves, with the page that is most in sight. */
  onSelect: (index: number) => void;
  ref: Ref<CarouselRef>;
}

export function PageCarousel({
  pages,
  selectedIndex,
  onSelect,
  ref,
}: PageCarouselProps) {
  const { width } = useSafeAreaFrame();
  const offset = useSharedValue(-selectedIndex * width);

  const configureSwipe = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture.config.touchAction = 'pan-y';
      gesture
        .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
        .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
        // The carousel undoes a drag that ends at rest, however far it went.
        .onEnd(({ velocityX }) => {
          'worklet';
          if (Math.abs(velocityX) < MIN_FLICK_VELOCITY) {
            const nearestOffset = Math.round(offset.get() / width) * width;
            offset.set(withTiming(nearestOffset, PAGE_ANIMATION));
          }
        });
    },
    [offset, width],
  );

  return (
    <Carousel
      ref={ref}
      data={pages}
      defaultIndex={selectedIndex}
      itemSize={width}
      renderWindowSize={RENDER_WINDOW_SIZE}
      scrollEnabled={pages.length > 1}
      overscrollEnabled={false}
      scrollOffsetValue={offset}
      animation={PAGE_ANIMATION}
      style={styles.carousel}
      onConfigurePanGesture={configureSwipe}
      onProgressChange={progress => onSelect(Math.round(progress))}
      renderItem={({ item, index }) => (
        <DeferredPage viewId={item.id} isSelected={index === selectedIndex} />
      )}
    />
  );
}

const styles = StyleSheet.create({ carousel: { flex: 1 } });
