import { BRAND } from '../../styles/theme';
import { BrandGradient } from '../BrandGradient/BrandGradient';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface AddButtonProps {
  /** The accessibility label. */
  label: string;
  onPress: () => void;
}

const START = { x: 1, y: 0 };
const END = { x: 0, y: 1 };

/** The round gradient button. Pass it to Screen as `floatingButton`. */
export function AddButton({ label, onPress }: AddButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <BrandGradient
        colors={BRAND.gradient}
        start={START}
        end={END}
        style={styles.circle}>
        <Icon name="plus" size={18} customColor={BRAND.ink} />
      </BrandGradient>
    </Touchable>
  );
}
