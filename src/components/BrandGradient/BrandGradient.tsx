import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { useTheme } from '../../styles/useTheme';

const START = { x: 0.1, y: 1 };
const END = { x: 0.9, y: 0 };

/** The header gradient, rising from bottom left to top right. */
export function BrandGradient(props: Partial<LinearGradientProps>) {
  const { headerGradient } = useTheme();
  return (
    <LinearGradient
      colors={headerGradient}
      start={START}
      end={END}
      {...props}
    />
  );
}
