import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { Touchable } from '../../components/Touchable/Touchable';
import { RADIUS, SCREEN_MARGIN, SIZE, SPACING } from '../../styles/tokens';
import { createStylesHook } from '../../styles/useTheme';

interface ViewTabsProps {
  tabs: readonly { id: string | undefined; name: string }[];
  selectedIndex: number;
  onPress: (index: number) => void;
}

export function ViewTabs({ tabs, selectedIndex, onPress }: ViewTabsProps) {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle>>({});
  const selectedLayout = layouts[selectedIndex];

  useEffect(() => {
    if (selectedLayout) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, selectedLayout.x - (width - selectedLayout.width) / 2),
        animated: !isMotionReduced,
      });
    }
  }, [selectedLayout, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}>
      {tabs.map(({ id, name }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={`${index}:${id}`}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts(previous => ({ ...previous, [index]: layout }))
            }
            onPress={() => onPress(index)}
            style={styles.touchArea}>
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimaryAccent' : 'text'}>
                {name}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xs,
  },
  touchArea: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  tab: {
    minWidth: SIZE.touchTarget,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerFill,
  },
  selectedTab: { backgroundColor: colors.primary },
}));
