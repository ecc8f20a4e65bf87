import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useScreenContentStyle } from '../../components/Screen/ScreenScrollView';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/tokens';
import { createStylesHook, useTheme } from '../../styles/useTheme';

const CORNER = RADIUS.header;

/** The area outside a rounded bottom-left corner, one point into the body. */
const CORNER_PATH = `M0 0 A${CORNER} ${CORNER} 0 0 0 ${CORNER} ${CORNER} v1 H0 Z`;

interface PageFrameProps {
  /** Shown over the HeaderBackdrop. */
  headline: ReactNode;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A scrolling page whose opaque body gives the gradient its rounded foot. */
export function PageFrame({ headline, children, ref }: PageFrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentStyle = useScreenContentStyle();
  const corner = (
    <Svg aria-hidden width={CORNER} height={CORNER + 1}>
      <Path d={CORNER_PATH} fill={colors.background} />
    </Svg>
  );

  return (
    <ScrollView
      ref={ref}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.page}>
      <View style={styles.headline}>
        <View style={styles.leftCorner}>{corner}</View>
        <View style={styles.rightCorner}>{corner}</View>
        {headline}
      </View>
      <View style={[contentStyle, styles.body]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flexGrow: 1 },
  headline: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  leftCorner: { position: 'absolute', bottom: -1, left: 0 },
  rightCorner: {
    position: 'absolute',
    bottom: -1,
    right: 0,
    transform: [{ scaleX: -1 }],
  },
  body: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
