import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND } from '../../styles/theme';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={BRAND.ink} />
      <Path
        d="M10 22 24 10.5 38 22"
        fill="none"
        stroke={BRAND.mint}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect
        x={13.5}
        y={30}
        width={5.5}
        height={8}
        rx={2}
        fill={BRAND.lavender}
      />
      <Rect x={21.25} y={26} width={5.5} height={12} rx={2} fill={BRAND.sky} />
      <Rect x={29} y={23} width={5.5} height={15} rx={2} fill={BRAND.lime} />
    </Svg>
  );
}
