import { StyleSheet } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/useTheme';

/** The usual height of the top bar, the tabs and a page's total together. */
const HEADER_HEIGHT = 220;

/** Leaves room for a bounce at the top, and stays clear of one at the bottom. */
const BACKDROP_HEIGHT = '75%';

/**
 * The gradient behind the Dashboard. It never moves: each page covers all
 * but its top with an opaque body. Its colors span the header alone and then
 * stay constant, so larger text and overscroll uncover no edge.
 */
export function HeaderBackdrop() {
  const { headerGradient, scheme } = useTheme();
  const { width } = useSafeAreaFrame();
  const height = useSafeAreaInsets().top + HEADER_HEIGHT;
  const gradientId = `dashboard-${scheme}`;

  return (
    <Svg
      aria-hidden
      width="100%"
      height={BACKDROP_HEIGHT}
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={width * 0.2}
          y1={height * 1.18}
          x2={width * 0.8}
          y2={height * -0.18}>
          {headerGradient.map((color, index) => (
            <Stop
              key={color}
              offset={index / (headerGradient.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
